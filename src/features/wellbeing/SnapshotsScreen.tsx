import { useChildName } from '@/features/shared/children';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { useSnapshots } from './queries';
import { SnapshotCard } from './SnapshotCard';
import { SnapshotsEmptyState } from './SnapshotsEmptyState';

export function SnapshotsScreen({ route }: ScreenProps<'Snapshots'>) {
  const snapshotsQuery = useSnapshots(route.params.childId);
  const name = useChildName(route.params.childId);
  return (
    <Screen title={translateMessage('snapshots.earlier')} overline={name}>
      <QueryBoundary query={snapshotsQuery} fallback={<Skeleton heights={[240, 240]} />}>
        {({ items }) =>
          items.length === 0 ? (
            <SnapshotsEmptyState />
          ) : (
            <>
              <Text variant="secondary">{translateMessage('snapshots.disclaimer')}</Text>
              {items.map((snapshot) => (
                <SnapshotCard key={snapshot.id} snapshot={snapshot} />
              ))}
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
