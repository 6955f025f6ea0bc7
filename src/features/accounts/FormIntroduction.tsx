import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { IconTiles } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';

export function FormIntroduction({
  icons,
  message,
}: ComponentProps<typeof IconTiles> & { message: string }) {
  return (
    <View className="items-center gap-3 py-3">
      <IconTiles icons={icons} />
      <Text tone="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
