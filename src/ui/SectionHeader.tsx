import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pt-1">
      <Text variant="heading" role="heading" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
