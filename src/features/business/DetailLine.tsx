import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/Text';

/** A label and its value. A value that does not fit beside the label moves below it. */
export function DetailLine({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4">
      <Text tone="secondary">{label}</Text>
      {typeof children === 'string' ? (
        <Text variant="label" className="shrink">
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}
