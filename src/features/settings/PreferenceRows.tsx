import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';

import { translateMessage } from '@/i18n/translate';
import { type Appearance, usePreferences } from '@/services/preferences';
import { ChipGroup } from '@/ui/Chip';
import { IconCircle } from '@/ui/Icon';
import { RowGroup, SwitchRow } from '@/ui/Row';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

/** This device's sound and appearance, below the rows in `children`. */
export function PreferenceRows({ children }: { children: ReactNode }) {
  const { appearance, isSoundEnabled } = usePreferences();
  return (
    <RowGroup>
      {children}
      <SwitchRow
        leading={<IconCircle icon={Volume2} tint="green" />}
        title={translateMessage('settings.sound')}
        value={isSoundEnabled}
        onChange={(value) => usePreferences.setState({ isSoundEnabled: value })}
      />
      <ChipGroup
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
