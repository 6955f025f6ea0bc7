import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { translateMessage } from '@/i18n/translate';
import { type Appearance, usePreferences } from '@/services/preferences';
import { ChipGroup } from '@/ui/Chip';
import { IconCircle } from '@/ui/Icon';
import { Row, RowGroup, SwitchRow } from '@/ui/Row';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

/** This device's reminders, sound and appearance. */
export function PreferenceRows() {
  const navigation = useNavigation();
  const { appearance, isSoundEnabled } = usePreferences();
  return (
    <RowGroup>
      <Row
        leading={<IconCircle icon={Bell} tint="yellow" />}
        title={translateMessage('reminders.title')}
        onPress={() => navigation.navigate('Reminders')}
      />
      <SwitchRow
        leading={<IconCircle icon={Volume2} tint="green" />}
        title={translateMessage('settings.sound')}
        value={isSoundEnabled}
        onChange={(value) => usePreferences.setState({ isSoundEnabled: value })}
      />
      <ChipGroup
        layout="stretch"
        label={translateMessage('settings.appearance')}
        options={APPEARANCES.map((value) => ({
          value,
          label: translateMessage(`settings.appearance.${value}`),
        }))}
        value={appearance}
        onChange={(value) => usePreferences.setState({ appearance: value })}
      />
    </RowGroup>
  );
}
