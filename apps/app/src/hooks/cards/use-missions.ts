import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listMissions, type Mission, type MissionList } from '@/api/generated/client';
import { queryClient } from '@/api/query-client';

const QUERY_KEY = ['missions'];

export function refreshMissions(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

export function markMissionSoldOut(missionId: string): void {
  queryClient.setQueryData<MissionList>(
    QUERY_KEY,
    (list) =>
      list && {
        ...list,
        items: list.items.map((mission) =>
          mission.id === missionId ? { ...mission, stockLeft: 0 } : mission,
        ),
      },
  );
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
    staleTime: 0,
    select: ({ items }) => items.filter((mission) => !hallId || !mission.hallId || mission.hallId === hallId),
  });
}
