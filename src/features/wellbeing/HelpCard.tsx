import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { View } from 'react-native';

import { useFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { getHelpContacts } from './helplines';

const MAX_FONT_SCALE = 1.4;
const NO_BREAK_SPACE = '\u00a0';

/** Opens the Help screen. `isCompact` drops the second line. */
export function HelpCard({ isCompact }: { isCompact?: boolean }) {
  const navigation = useNavigation();
  const { country } = useFamily();
  const [helpline] = getHelpContacts(country).helplines;
  return (
    <Touchable
      className="flex-row items-center gap-3 rounded-card bg-tint-blue px-4 py-3"
      onPress={() => navigation.navigate('Help', { country })}
    >
      <Icon icon={LifeBuoy} size={26} />
      <View className="flex-1">
        <Text variant="rowTitle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {translateMessage('help.card')}
        </Text>
        {!isCompact && (
          <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {helpline
              ? translateMessage('help.cardHelpline', {
                  name: helpline.name,
                  number: helpline.number.replace(/ /g, NO_BREAK_SPACE),
                })
              : translateMessage('help.cardFallback')}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={20} />
    </Touchable>
  );
}
