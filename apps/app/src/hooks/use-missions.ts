import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listMissions, type Mission } from '@/api/generated/client';
import { queryClient } from '@/api/query-client';

const QUERY_KEY = ['missions'];

export function refreshMissions(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

/** Posts and other members' claims change missions while another screen is shown. */
function refreshOnFocus(): void {
  void queryClient.invalidateQueries({ queryKey: QUERY_KEY }, { cancelRefetch: false });
}

/** With `hallId`, returns only the missions that an event at that hall advances. */
export function useMissions(hallId?: string): UseQueryResult<Mission[]> {
  useFocusEffect(refreshOnFocus);
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => listMissions(),
    select: ({ items }) => items.filter((mission) => !hallId || !mission.hallId || mission.hallId === hallId),
  });
}
