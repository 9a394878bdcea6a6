import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getErrorResponse } from '@/api/api-error';
import {
  claimMissionReward,
  listMissions,
  type Mission,
  type MissionList,
  type OwnedPack,
} from '@/api/generated/client';
import { queryClient } from '@/api/query-client';
import { useErrorToast } from '@/hooks/use-error-message';
import { refreshCardCollection } from './use-card-collection';

const QUERY_KEY = ['missions'];

export function refreshMissions(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

function markMissionSoldOut(missionId: string): void {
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

/**
 * Refetches the missions, because the member's posts and other members' claims change them while the screen is
 * hidden.
 */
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

/** Returns the ids of the halls that have a mission of their own whose reward is still available. */
export function useMissionHallIds(): Set<string> {
  const { data: missions = [] } = useMissions();
  return new Set(
    missions
      .filter((mission) => mission.state !== 'claimed' && mission.stockLeft > 0)
      .flatMap((mission) => mission.hallId ?? []),
  );
}

type RewardClaim = { claimReward: () => void; isClaiming: boolean };

export function useClaimReward(missionId: string, onClaimed: (pack: OwnedPack) => void): RewardClaim {
  const showError = useErrorToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => claimMissionReward(missionId),
    onSuccess: (pack) => {
      void notificationAsync(NotificationFeedbackType.Success);
      onClaimed(pack);
    },
    onError: (claimError) => {
      if (getErrorResponse(claimError)?.code === 'sold_out') markMissionSoldOut(missionId);
      else showError(claimError);
    },
    // A claim whose response was lost may still have succeeded.
    onSettled: () => void Promise.all([refreshMissions(), refreshCardCollection()]),
  });
  return { claimReward: () => mutate(), isClaiming: isPending };
}
