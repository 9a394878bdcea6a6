import {
  hashKey,
  infiniteQueryOptions,
  noop,
  onlineManager,
  useInfiniteQuery,
  useIsRestoring,
  useQueryClient,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useErrorToast } from './use-error-message';

type PagedListOptions<Item> = {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<{ items: Item[]; nextCursor: string | null }>;
  /** A cached list older than this is refreshed when it is shown. */
  maxAgeMs?: number;
  gcTime?: number;
  meta?: QueryMeta;
  isEnabled?: boolean;
};

export type PagedListState<Item> = {
  items: Item[] | undefined;
  error: Error | null;
  isPaused: boolean;
  isRefreshing: boolean;
  isLoadingMore: boolean;
  hasLoadMoreFailed: boolean;
  refreshList: () => Promise<void>;
  loadMore: () => void;
};

/**
 * A list with cursor pagination. A refresh replaces all loaded pages with the first page. It runs only on
 * refreshList, or on mount or a `queryKey` change after `maxAgeMs`, so the list does not reset while it is being
 * read.
 */
export function usePagedList<Item>({
  queryKey,
  fetchPage,
  maxAgeMs = 0,
  gcTime = Infinity,
  meta,
  isEnabled = true,
}: PagedListOptions<Item>): PagedListState<Item> {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const showError = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const queryHash = hashKey(queryKey);
  const options = infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: Infinity,
    gcTime,
    meta,
  });
  const query = useInfiniteQuery({ ...options, enabled: isEnabled });

  function fetchFirstPage(staleTime: number): Promise<unknown> {
    return queryClient.infiniteQuery({ ...options, pages: 1, staleTime });
  }

  // The rejection is ignored, because `query.error` reports the same failure.
  const refreshIfStale = useEffectEvent(() => void fetchFirstPage(maxAgeMs).catch(noop));
  useEffect(() => {
    if (isEnabled && !isRestoring) refreshIfStale();
  }, [queryHash, isEnabled, isRestoring]);

  async function refreshList(): Promise<void> {
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    await queryClient.cancelQueries({ queryKey, exact: true });
    await fetchFirstPage(0).catch(showError);
    setIsRefreshing(false);
  }

  return {
    items: query.data?.pages.flatMap(({ items }) => items),
    error: query.error,
    isPaused: query.isPaused,
    isRefreshing,
    isLoadingMore: query.isFetchingNextPage,
    hasLoadMoreFailed: query.isFetchNextPageError,
    refreshList,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
