import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

interface PhotoPlaceholderProps {
  icon?: LucideIcon;
  message?: string;
  minHeight?: number;
}

/** Takes the place of a photo that cannot be shown. By default, one that awaits approval. */
export function PhotoPlaceholder({
  icon = Clock,
  message = translateMessage('media.pending'),
  minHeight = 112,
}: PhotoPlaceholderProps) {
  return (
    <View
      className="items-center justify-center gap-1.5 rounded-field border border-dashed border-input-border p-2"
      style={{ minHeight }}
    >
      <Icon icon={icon} color="textSecondary" />
      <Text variant="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
