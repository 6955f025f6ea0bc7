import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFamilyCipher } from '@/auth/familyCipher';
import { PagedList } from '@/features/shared/PagedList';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { useWriteRestriction, WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { useOfflineQueue } from '@/offline/OfflineQueueProvider';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { MemoryJarIllustration } from '@/ui/illustrations/MemoryJarIllustration';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

import { mergeMemories } from './memory';
import { MemoryCard } from './MemoryCard';
import { MemoryJarHeader } from './MemoryJarHeader';
import { MemorySheet } from './MemorySheet';
import { MissingKeyCard } from './MissingKeyCard';
import { useMemoryPages } from './queries';
import { useMemorySelection } from './useMemorySelection';

const MIN_COLUMN_WIDTH = 150;
const MAX_COLUMN_COUNT = 3;
// Each tile adds half of the gap to the gutter. The bottom padding clears the Add button.
const GRID_STYLE = { paddingHorizontal: 14, paddingBottom: 72 };
const ADD_BUTTON_STYLE = { boxShadow: '0 6px 16px rgba(10, 8, 6, 0.28)' };

export function MemoryJarScreen() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { isLocked } = useFamilyCipher();
  const canAdd = useWriteRestriction({ worksOffline: true }) === null && !isLocked;
  const { items: queuedItems } = useOfflineQueue();
  const query = useMemoryPages();
  const pages = query.data?.pages;
  const { memories, totalCount } = useMemo(
    () =>
      mergeMemories(
        queuedItems,
        pages?.flatMap(({ items }) => items) ?? [],
        pages?.[0]?.totalCount ?? 0,
      ),
    [queuedItems, pages],
  );
  const selection = useMemorySelection(memories, query.hasNextPage);
  const columnCount = Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(fontScale * 0.8, 1)));
  const isEmpty = pages !== undefined && memories.length === 0;
  const openForm = () => navigation.navigate('NewMemory');

  return (
    <Screen isScrollable={false}>
      <PagedList
        masonry
        layout="cards"
        numColumns={Math.min(Math.max(columnCount, 1), MAX_COLUMN_COUNT)}
        contentContainerStyle={GRID_STYLE}
        query={query}
        items={memories}
        renderItem={(memory) => (
          <View className="px-1.5">
            <MemoryCard memory={memory} onPress={() => selection.selectMemory(memory)} />
          </View>
        )}
        header={
          <View className="gap-3 px-1.5">
            <MemoryJarHeader
              totalCount={totalCount}
              isPicking={selection.isPicking}
              onPick={isLocked ? undefined : selection.pickRandomMemory}
            />
            {isLocked && <MissingKeyCard />}
            {/* Queued entries are listed below even if no page has loaded. */}
            <QueryBoundary query={query} fallback={<GridSkeleton />}>
              {() => isEmpty && <EmptyJar onAdd={isLocked ? undefined : openForm} />}
            </QueryBoundary>
          </View>
        }
      />
      {canAdd && !isEmpty && (
        <View className="absolute bottom-4 right-5 rounded-full" style={ADD_BUTTON_STYLE}>
          <Button
            icon={Plus}
            label={translateMessage('memories.add')}
            accessibilityLabel={translateMessage('memories.addLabel')}
            onPress={openForm}
          />
        </View>
      )}
      {selection.selectedMemory && (
        <MemorySheet
          memory={selection.selectedMemory}
          isPicking={selection.isPicking}
          onPickAnother={
            selection.isRandom && totalCount > 1 ? selection.pickRandomMemory : undefined
          }
          onClose={selection.clearSelection}
        />
      )}
    </Screen>
  );
}

function GridSkeleton() {
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <Skeleton heights={[156, 132, 132]} />
      </View>
      <View aria-hidden className="flex-1">
        <Skeleton heights={[250, 132]} />
      </View>
    </View>
  );
}

function EmptyJar({ onAdd }: { onAdd?: () => void }) {
  return (
    <EmptyState
      illustration={<MemoryJarIllustration size={150} />}
      title={translateMessage('memories.empty.title')}
      message={translateMessage('memories.empty.message')}
      action={
        onAdd && (
          <WriteButton
            worksOffline
            icon={Plus}
            label={translateMessage('memories.addLabel')}
            onPress={onAdd}
          />
        )
      }
    />
  );
}
