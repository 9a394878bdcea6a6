import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  approveHallSuggestion,
  listHallSuggestions,
  rejectHallSuggestion,
  type HallSuggestion,
} from '@/api/generated/client';
import { queryClient } from '@/api/query-client';
import { useErrorToast } from '@/hooks/use-error-message';
import { usePagedList, type PagedListState } from '@/hooks/use-paged-list';

const DECISION_REQUESTS = { approve: approveHallSuggestion, reject: rejectHallSuggestion };

type SuggestionDecision = keyof typeof DECISION_REQUESTS;

export function useSuggestionQueue(): PagedListState<HallSuggestion> {
  return usePagedList({
    queryKey: ['halls', 'suggestions'],
    fetchPage: (cursor) => listHallSuggestions({ cursor }),
    // The queue has members' unapproved positions, which must not be stored on the moderator's device.
    meta: { isMemoryOnly: true },
    gcTime: 0,
  });
}

export function useSuggestionDecision(
  suggestionId: string,
): UseMutationResult<void, Error, SuggestionDecision> {
  const showError = useErrorToast();
  return useMutation({
    mutationFn: (decision: SuggestionDecision) => DECISION_REQUESTS[decision](suggestionId),
    onError: (error: Error) => showError(error),
    // A failure also refreshes the queue: another moderator may have decided first.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['halls'] }),
  });
}
