import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { LocationAdapter, LocationFailure, Position } from '@/adapters/location';
import { getErrorResponse } from '@/api/api-error';
import { createCheckin, listTodaysCheckins } from '@/api/generated/client';
import { useAccount } from '@/hooks/account/use-account';
import { useAdapters } from '@/hooks/use-adapters';
import { useTokyoDate } from '@/hooks/use-current-time';
import { useErrorToast } from '@/hooks/use-error-message';
import { refreshMissions } from './use-missions';

export type CheckinOutcome =
  | { type: 'checkedIn'; position: Position }
  | { type: 'tooFar'; distanceM: number; position: Position }
  | { type: 'inaccurate'; accuracyM: number }
  | { type: LocationFailure };

type CheckinAction = {
  checkIn: () => void;
  isPending: boolean;
  isCheckedInToday: boolean;
  outcome: CheckinOutcome | undefined;
  dismissOutcome: () => void;
};

async function requestCheckin(location: LocationAdapter, hallId: string): Promise<CheckinOutcome> {
  const position = await location.getPosition();
  if (typeof position === 'string') return { type: position };
  try {
    await createCheckin({ hallId, ...position });
    return { type: 'checkedIn', position };
  } catch (error) {
    const { code, details } = getErrorResponse(error) ?? {};
    if (code === 'too_far_from_hall')
      return { type: 'tooFar', distanceM: Number(details?.distanceM), position };
    if (code === 'location_inaccurate') return { type: 'inaccurate', accuracyM: Number(details?.accuracyM) };
    throw error;
  }
}

/** `onLocate` receives the position when the server has accepted its accuracy, even if the hall was too far away. */
export function useCheckin(hallId: string, onLocate: (position: Position) => void): CheckinAction {
  const { user } = useAccount();
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const tokyoDate = useTokyoDate();

  const { data: checkins } = useQuery({
    queryKey: ['checkins', tokyoDate],
    queryFn: () => listTodaysCheckins(),
    enabled: user !== null,
  });

  const mutation = useMutation({
    mutationFn: () => requestCheckin(location, hallId),
    onSuccess: (outcome) => {
      if ('position' in outcome) onLocate(outcome.position);
      void notificationAsync(
        outcome.type === 'checkedIn' ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
      );
    },
    onError: (error) => showError(error),
    onSettled: () =>
      void Promise.all([queryClient.invalidateQueries({ queryKey: ['checkins'] }), refreshMissions()]),
  });

  return {
    checkIn: () => mutation.mutate(),
    isPending: mutation.isPending,
    isCheckedInToday: checkins?.items.some((checkin) => checkin.hallId === hallId) ?? false,
    outcome: mutation.data,
    dismissOutcome: mutation.reset,
  };
}
