import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from './query-client';

type PagedData<Item> = InfiniteData<{ items: Item[] }>;

function listPageItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

/** Returns the items of every cached list under `queryKey`. */
export function listCachedItems<Item>(queryKey: QueryKey): Item[] {
  return queryClient.getQueriesData<PagedData<Item>>({ queryKey }).flatMap(([, data]) => listPageItems(data));
}

/** Replaces each matching item in every cached list under `queryKey`. A null replacement removes the item. */
export function replaceCachedItems<Item>(
  queryKey: QueryKey,
  isMatch: (item: Item) => boolean,
  getReplacement: (item: Item) => Item | null,
): void {
  const replaceItems = (items: Item[]): Item[] =>
    items.map((item) => (isMatch(item) ? getReplacement(item) : item)).filter((item) => item !== null);

  for (const [listKey, data] of queryClient.getQueriesData<PagedData<Item>>({ queryKey })) {
    if (!data || !listPageItems(data).some(isMatch)) continue;
    const pages = data.pages.map((page) => ({ ...page, items: replaceItems(page.items) }));
    // Preserves dataUpdatedAt, so a stale list is still refetched when it is next shown.
    const updatedAt = queryClient.getQueryState(listKey)?.dataUpdatedAt;
    queryClient.setQueryData(listKey, { ...data, pages }, { updatedAt });
  }
}
