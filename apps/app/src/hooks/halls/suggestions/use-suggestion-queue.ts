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

const QUERY_KEY = ['halls', 'suggestions'];
const DECISION_REQUESTS = { approve: approveHallSuggestion, reject: rejectHallSuggestion };

type SuggestionDecision = keyof typeof DECISION_REQUESTS;

// The queue has members' unapproved positions, which must not be stored on the moderator's device.
queryClient.setQueryDefaults(QUERY_KEY, { meta: { isMemoryOnly: true } });

export function useSuggestionQueue(): PagedListState<HallSuggestion> {
  return usePagedList({
    queryKey: QUERY_KEY,
    fetchPage: (cursor) => listHallSuggestions({ cursor }),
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
