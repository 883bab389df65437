import { type InfiniteData, replaceEqualDeep } from '@tanstack/react-query';

import type { Page } from './queryOptions';

type PagedData = InfiniteData<Page<{ id: string }>>;

/**
 * A `structuralSharing` function that keeps the reference of each unchanged item.
 * The default matches items by index, so a new first item would re-render every memoized row.
 */
export function shareItemsById(oldData: unknown, newData: unknown): unknown {
  if (replaceEqualDeep(oldData, newData) === oldData) {
    return oldData;
  }
  // TanStack Query types both arguments as unknown.
  const [oldPaged, newPaged] = [oldData, newData] as [
    PagedData | undefined,
    PagedData,
  ];
  const oldItemById = new Map(
    oldPaged?.pages.flatMap(page => page.items).map(item => [item.id, item]),
  );
  const pages = newPaged.pages.map(page => ({
    ...page,
    items: page.items.map(item =>
      replaceEqualDeep(oldItemById.get(item.id), item),
    ),
  }));
  return { ...newPaged, pages };
}
