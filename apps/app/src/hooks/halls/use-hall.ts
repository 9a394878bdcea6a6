import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { getErrorResponse } from '@/api/api-error';
import { getHall, type Hall, type HallDetail } from '@/api/generated/client';
import { STORED_DIRECTORY_QUERY } from './use-hall-directory';

export type HallState = {
  /** Comes from the stored directory until `detail` has loaded. */
  hall: Hall | undefined;
  detail: HallDetail | undefined;
  isMissing: boolean;
  hasFailed: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

export function useHall(hallId: string): HallState {
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: ['halls', 'detail', hallId],
    queryFn: () => getHall(encodeURIComponent(hallId)),
    staleTime: 0,
  });
  const { data: directory, isLoading: isReadingDirectory } = useQuery({
    ...STORED_DIRECTORY_QUERY,
    enabled: !data,
  });
  const errorCode = getErrorResponse(error)?.code;
  return {
    hall: data ?? directory?.halls.find(({ id }) => id === hallId),
    detail: data,
    isMissing: errorCode === 'not_found' || errorCode === 'validation_failed',
    hasFailed: (isPaused || error !== null) && !isReadingDirectory,
    error,
    refetch,
  };
}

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
