import { DAY_MS } from '@rokuscope/shared';
import { useQuery } from '@tanstack/react-query';
import type { HallMarker } from '@/api/generated/client';
import { markerPageCollection, syncMarkerPages } from '@/stores/halls/hall-markers';
import { useRecords } from '@/hooks/use-records';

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
