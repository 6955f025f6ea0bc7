import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { RowSlot } from '@/ui/Row';
import { LIST_CONTENT_STYLE } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'masonry' | 'numColumns' | 'contentContainerStyle'
> {
  query: {
    hasNextPage: boolean;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
  };
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  /** "rows" joins the items into one card; "cards" leaves a gap between them. */
  layout?: 'rows' | 'cards';
  header?: ReactNode;
  emptyState?: ReactElement;
}

/** A virtualized list over `useApiPages`, for a Screen with `isScrollable={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  layout = 'rows',
  header,
  emptyState,
  ...listProps
}: PagedListProps<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      contentContainerStyle={LIST_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) =>
        layout === 'rows' ? (
          <RowSlot isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </RowSlot>
        ) : (
          <View className="pb-3">{renderItem(item)}</View>
        )
      }
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <View className="pt-3">
          {query.isFetchingNextPage ? (
            <Skeleton heights={[72]} />
          ) : (
            query.isFetchNextPageError && (
              <Button
                variant="outline"
                label={translateMessage('common.retry')}
                onPress={() => void query.fetchNextPage()}
              />
            )
          )}
        </View>
      }
      {...listProps}
    />
  );
}
