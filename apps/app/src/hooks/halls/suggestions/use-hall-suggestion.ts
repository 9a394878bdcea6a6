import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createHallSuggestion, type HallChange } from '@/api/generated/client';

export function useHallSuggestion(): UseMutationResult<void, Error, HallChange> {
  return useMutation({ mutationFn: (change: HallChange) => createHallSuggestion(change) });
}
