import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

/** Refetches what a hall's screen shows: the queries with `hallId` in their key, missions and check-ins. */
export function useHallRefresh(hallId: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      queryClient.refetchQueries({
        predicate: ({ queryHash, queryKey: [scope] }) =>
          queryHash.includes(hallId) || scope === 'missions' || scope === 'checkins',
        type: 'active',
      }),
  });
}
