import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { listNearbyHalls, searchHalls, type Hall, type HallList } from '@/api/generated/client';
import { queryClient } from '@/api/query-client';
import { filterHalls, type HallFilter } from '@/utils/halls/filter-halls';
import { removeDuplicateHalls } from '@/utils/halls/hall-reference';

const HALL_LIST_KEY = ['halls', 'list'];

export type HallListState = {
  /** Undefined while loading, and after a failure with nothing to show. */
  halls: Hall[] | undefined;
  /** The server is unreachable, so `halls` may be incomplete. */
  hasFailed: boolean;
  error: Error | null;
  hasNextPage: boolean;
  fetchNextPage: () => void;
  refetch: () => Promise<unknown>;
};

/** Returns the halls of every list in the query cache. */
export function getVisitedHalls(): Hall[] {
  const lists = queryClient.getQueriesData<InfiniteData<HallList>>({ queryKey: HALL_LIST_KEY });
  return removeDuplicateHalls(lists.flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []));
}

function fetchPage({ query, prefecture, origin }: HallFilter, cursor: string | undefined): Promise<HallList> {
  const params = { q: query || undefined, cursor };
  return origin
    ? listNearbyHalls({ ...params, lat: origin.lat, lng: origin.lng })
    : searchHalls({ ...params, prefecture });
}

/** A new position or query has no cache entry, so offline it is answered from the halls of earlier lists. */
export function useHallList(filter: HallFilter, isEnabled = true): HallListState {
  const { data, error, isPaused, isFetching, isPlaceholderData, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [...HALL_LIST_KEY, filter],
      queryFn: ({ pageParam }) => fetchPage(filter, pageParam),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor,
      placeholderData: keepPreviousData,
      enabled: isEnabled,
    });
  const hasFailed = isPaused || error !== null;

  function getHalls(): Hall[] | undefined {
    if (!isEnabled) return undefined;
    if (hasFailed && (!data || isPlaceholderData)) {
      const visitedHalls = filterHalls(getVisitedHalls(), filter);
      return visitedHalls.length > 0 ? visitedHalls : undefined;
    }
    return data && removeDuplicateHalls(data.pages.flatMap((page) => page.items));
  }

  return {
    halls: getHalls(),
    hasFailed,
    error,
    hasNextPage,
    fetchNextPage() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
    refetch,
  };
}
