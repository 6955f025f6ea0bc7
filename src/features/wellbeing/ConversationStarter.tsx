import { View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { Text } from '@/ui/Text';

/** Words that a parent could say, after a bold label. */
export function ConversationStarter({ label, text }: { label: string; text: string }) {
  return (
    <View className="rounded-field bg-tint-blue px-4 py-3">
      <Text>
        <Text variant="label">{label}</Text> {translateMessage('alerts.excerpt', { text })}
      </Text>
    </View>
  );
}
