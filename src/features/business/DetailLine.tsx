import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/Text';

export function DetailLine({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row items-center justify-between gap-4">
      <Text tone="secondary">{label}</Text>
      {typeof children === 'string' ? (
        <Text variant="label" className="flex-1 text-right">
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}
