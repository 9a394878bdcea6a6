import { DAY_MS, type Prefecture } from '@rokuscope/shared';
import { useQuery, type InfiniteData } from '@tanstack/react-query';
import {
  listNearbyHalls,
  searchHalls,
  searchStations,
  type Hall,
  type HallList,
  type HallMarker,
  type Station,
} from '@/api/generated/client';
import { queryClient } from '@/api/query-client';
import { usePagedList, type PagedListState } from '@/hooks/use-paged-list';
import { useRecords } from '@/hooks/use-records';
import { markerPageCollection, syncMarkerPages } from '@/stores/halls/hall-markers';
import { filterHalls, type HallFilter } from '@/utils/halls/filter-halls';
import { removeDuplicateHalls } from '@/utils/halls/hall-reference';

const HALL_LIST_KEY = ['halls', 'list'];
const MAX_LIST_AGE_MS = 60_000;

/** Returns the halls of every list in the query cache. */
export function getVisitedHalls(): Hall[] {
  const lists = queryClient.getQueriesData<InfiniteData<HallList>>({ queryKey: HALL_LIST_KEY });
  return removeDuplicateHalls(lists.flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []));
}

function fetchPage(
  { query, prefecture, origin, modelId }: HallFilter,
  cursor: string | undefined,
): Promise<HallList> {
  const params = { q: query || undefined, prefecture, modelId, cursor };
  return origin ? listNearbyHalls({ ...params, lat: origin.lat, lng: origin.lng }) : searchHalls(params);
}

/**
 * Without a `filter`, the list stays in its loading state. A new position or query has no cache entry, so when
 * the server is unreachable it is answered from the halls of earlier lists.
 */
export function useHallList(filter: HallFilter | undefined): PagedListState<Hall> {
  const list = usePagedList<Hall>({
    queryKey: [...HALL_LIST_KEY, filter],
    fetchPage: async (cursor) => (filter ? fetchPage(filter, cursor) : { items: [], nextCursor: null }),
    maxAgeMs: MAX_LIST_AGE_MS,
  });
  if (!filter) return { ...list, items: undefined, isPaused: false };
  if (list.items || filter.modelId || (!list.isPaused && !list.error)) return list;

  const visitedHalls = filterHalls(getVisitedHalls(), filter);
  return visitedHalls.length > 0 ? { ...list, items: visitedHalls } : list;
}

/** Stations only add to the hall results, so a failure returns none. */
export function useStations(query: string, prefecture: Prefecture | undefined): Station[] {
  const { data } = useQuery({
    queryKey: ['stations', query, prefecture],
    queryFn: () => searchStations({ q: query, prefecture }),
    staleTime: DAY_MS,
    enabled: query !== '',
  });
  return data?.items ?? [];
}

/** Returns the hall positions downloaded so far. While a new version is downloading, a hall can occur twice. */
export function useHallMarkers(): HallMarker[] {
  const pages = useRecords(markerPageCollection);
  useQuery({
    queryKey: ['halls', 'markers'],
    queryFn: ({ signal }) => syncMarkerPages(signal),
    staleTime: pages.length > 0 ? DAY_MS : 0,
  });
  return pages.flatMap(({ items }) => items);
}
