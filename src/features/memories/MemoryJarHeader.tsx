import Sparkles from 'lucide-react-native/icons/sparkles';
import { useWindowDimensions, View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { MemoryJarIllustration } from '@/ui/illustrations/MemoryJarIllustration';
import { Text } from '@/ui/Text';
import { useIsTextLarge } from '@/ui/useIsTextLarge';

const NARROW_WIDTH = 360;

interface MemoryJarHeaderProps {
  totalCount: number;
  isPicking: boolean;
  /** Absent while the entries cannot be read. */
  onPick?: () => void;
}

export function MemoryJarHeader({ totalCount, isPicking, onPick }: MemoryJarHeaderProps) {
  const { width } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const hasEntries = totalCount > 0;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 items-start">
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.2}>
          {translateMessage('memories.title')}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.4}>
          {hasEntries
            ? translateMessage('memories.count', { count: totalCount })
            : translateMessage('memories.tagline')}
        </Text>
        {hasEntries && onPick && (
          <Button
            variant="outline"
            size="medium"
            icon={Sparkles}
            label={translateMessage('memories.pick')}
            isLoading={isPicking}
            className="mt-3 max-w-full"
            onPress={onPick}
          />
        )}
      </View>
      {hasEntries && !isTextLarge && (
        <MemoryJarIllustration size={width < NARROW_WIDTH ? 78 : 132} />
      )}
    </View>
  );
}
