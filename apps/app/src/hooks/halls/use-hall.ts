import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { getErrorResponse } from '@/api/api-error';
import { getHall, type Hall, type HallDetail } from '@/api/generated/client';
import { useRecord } from '@/hooks/use-records';
import { favoriteHallCollection, saveFavoriteHall } from '@/stores/halls/halls';
import { getVisitedHalls } from './use-hall-list';

type HallState = {
  /** Comes from a list or the favourites until `detail` has loaded. */
  hall: Hall | undefined;
  detail: HallDetail | undefined;
  isMissing: boolean;
  hasFailed: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

async function fetchHall(hallId: string): Promise<HallDetail> {
  const hall = await getHall(encodeURIComponent(hallId));
  if (favoriteHallCollection.get(hallId)) saveFavoriteHall(hall);
  return hall;
}

export function useHall(hallId: string): HallState {
  const favoriteHall = useRecord(favoriteHallCollection, hallId);
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: ['halls', 'detail', hallId],
    queryFn: () => fetchHall(hallId),
  });
  const errorCode = getErrorResponse(error)?.code;
  return {
    hall: data ?? favoriteHall ?? getVisitedHalls().find(({ id }) => id === hallId),
    detail: data,
    isMissing: errorCode === 'not_found' || errorCode === 'validation_failed',
    hasFailed: isPaused || error !== null,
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
