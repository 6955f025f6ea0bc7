import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { type Tint, tintClassNames } from '@/ui/tints';

export function ParentNote({ note, tint }: { note: string; tint: Tint }) {
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-field px-4 py-3 ${tintClassNames[tint]}`}
    >
      <Icon icon={MessageCircle} size={18} />
      <Text className="flex-1">{translateMessage('chores.quotedNote', { note })}</Text>
    </View>
  );
}
