import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="flex-row items-center justify-between gap-3 pt-1">
      <Text variant="heading" role="heading" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
