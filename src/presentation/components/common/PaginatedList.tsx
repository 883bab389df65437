import { FlashList } from '@shopify/flash-list';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Page } from '../../../data/cache/queryOptions';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sizes, spacing, useTheme } from '../../theme';
import { Button } from './Button';
import { QueryView } from './QueryView';
import { useContentBottomPadding } from './Screen';

const CELL_PADDING = spacing.md / 2;

export type PaginatedQuery<Item> = UseInfiniteQueryResult<
  InfiniteData<Page<Item>>
>;

interface PaginatedListProps<Item> {
  query: PaginatedQuery<Item>;
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem(item: Item): ReactElement;
  emptyView: ReactElement;
  /** Scrolls with the list and spans the screen's full width. */
  header?: ReactElement;
  columnCount?: number;
  /** Replaces the refetch of `query`, for a header that has data of its own. */
  onRefresh?(): Promise<unknown>;
  onScroll?(offset: number): void;
}

export function PaginatedList<Item extends { id: string | number }>({
  query,
  renderItem,
  emptyView,
  header,
  columnCount = 1,
  onRefresh = query.refetch,
  onScroll,
}: PaginatedListProps<Item>) {
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items),
    [query.data],
  );

  return (
    <QueryView query={query}>
      {() => (
        <FlashList
          data={items}
          numColumns={columnCount}
          keyExtractor={item => String(item.id)}
          renderItem={({ item }) => (
            <View style={styles.cell}>{renderItem(item)}</View>
          )}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={emptyView}
          ListFooterComponent={<NextPageStatus query={query} />}
          onEndReached={() => loadNextPage(query)}
          onScroll={event => onScroll?.(event.nativeEvent.contentOffset.y)}
          refreshControl={refreshControl}
          // The default keeps the scroll offset and so hides a new first row.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        />
      )}
    </QueryView>
  );
}

export function loadNextPage<Item>(query: PaginatedQuery<Item>): void {
  if (query.hasNextPage && !query.isFetchingNextPage) {
    void query.fetchNextPage();
  }
}

export function NextPageStatus<Item>({
  query,
}: {
  query: PaginatedQuery<Item>;
}) {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.primaryText} style={styles.cell} />;
  }
  return (
    query.isFetchNextPageError && (
      <Button
        label="Load more"
        variant="link"
        onPress={query.fetchNextPage}
        requiresConnection
      />
    )
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
  content: { paddingHorizontal: sizes.screenMargin - CELL_PADDING },
  header: { marginHorizontal: CELL_PADDING - sizes.screenMargin },
});
