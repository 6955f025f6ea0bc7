import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconTiles } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';

const MIN_HEIGHT_FOR_TILES = 600;

/** Leaves out the tiles where they would push the first field behind the keyboard. */
export function FormIntroduction({
  icons,
  message,
}: ComponentProps<typeof IconTiles> & { message: string }) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View className="gap-3 py-2">
      {height / fontScale >= MIN_HEIGHT_FOR_TILES && (
        <View className="items-center">
          <IconTiles icons={icons} />
        </View>
      )}
      <Text tone="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
