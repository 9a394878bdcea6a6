import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getErrorResponse } from '@/api/api-error';
import { claimMissionReward, type OwnedPack } from '@/api/generated/client';
import { refreshCardCollection } from './use-card-collection';
import { useErrorToast } from '@/hooks/use-error-toast';
import { markMissionSoldOut, refreshMissions } from './use-missions';

type RewardClaim = { claimReward: () => void; isClaiming: boolean; isSoldOut: boolean };

function isSoldOutError(error: unknown): boolean {
  return getErrorResponse(error)?.code === 'sold_out';
}

export function useClaimReward(missionId: string, onClaimed: (pack: OwnedPack) => void): RewardClaim {
  const showError = useErrorToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => claimMissionReward(missionId),
    onSuccess: (pack) => {
      void notificationAsync(NotificationFeedbackType.Success);
      onClaimed(pack);
    },
    onError: (claimError) => {
      if (isSoldOutError(claimError)) markMissionSoldOut(missionId);
      else showError(claimError);
    },
    // A claim whose response was lost may still have succeeded.
    onSettled: () => void Promise.all([refreshMissions(), refreshCardCollection()]),
  });
  return { claimReward: () => mutate(), isClaiming: isPending, isSoldOut: isSoldOutError(error) };
}
