import { DAY_MS, type Prefecture } from '@rokuscope/shared';
import { useQuery } from '@tanstack/react-query';
import { searchStations, type Station } from '@/api/generated/client';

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
