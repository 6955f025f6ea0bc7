import { View } from 'react-native';

import { RowGroup } from './Row';
import { SkeletonFrame } from './Skeleton';

/** The placeholder for a list of rows that is loading. */
export function RowSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonFrame>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="min-h-12 flex-row items-center gap-3">
            <View className="h-11 w-11 rounded-full bg-border" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-3/5 rounded-full bg-border" />
              <View className="h-3 w-2/5 rounded-full bg-border" />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonFrame>
  );
}
