import { DAY_MS } from '@rokuscope/shared';
import { useQuery } from '@tanstack/react-query';
import { listHallMarkers, type HallMarker } from '@/api/generated/client';

/** Returns the position of every hall, or none until they have loaded. */
export function useHallMarkers(): HallMarker[] {
  const { data } = useQuery({
    queryKey: ['halls', 'markers'],
    queryFn: () => listHallMarkers(),
    staleTime: DAY_MS,
  });
  return data?.items ?? [];
}
