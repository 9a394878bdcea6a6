import { DAY_MS, type Prefecture } from '@rokuscope/shared';
import { useQuery } from '@tanstack/react-query';
import { searchStations, type Station } from '@/api/generated/client';

/** Returns an empty array while loading and after a failure, because hall search works without stations. */
export function useStations(query: string, prefecture: Prefecture | undefined): Station[] {
  const { data } = useQuery({
    queryKey: ['stations', query, prefecture],
    queryFn: () => searchStations({ q: query, prefecture }),
    staleTime: DAY_MS,
    enabled: query !== '',
  });
  return data?.items ?? [];
}
