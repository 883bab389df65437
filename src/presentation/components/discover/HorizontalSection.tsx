import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { loadNextPage, type PaginatedQuery, Typography } from '../common';

interface HorizontalSectionProps<Item> {
  title: string;
  query: PaginatedQuery<Item>;
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactElement;
}

/** A titled, paginated row. It renders nothing until it has an item. */
export function HorizontalSection<Item>({
  title,
  query,
  getItemKey,
  renderItem,
}: HorizontalSectionProps<Item>) {
  const items = query.data?.pages.flatMap(page => page.items) ?? [];
  if (items.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeading title={title} />
      <FlatList
        horizontal
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item }) => renderItem(item)}
        onEndReached={() => loadNextPage(query)}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      />
    </View>
  );
}

export function SectionHeading({ title }: { title: string }) {
  return (
    <Typography variant="heading" role="heading" style={styles.heading}>
      {title}
    </Typography>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingBottom: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
  },
  row: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
});
