import { useQuery } from '@tanstack/react-query';
import { listOwnHallSuggestions, type OwnHallSuggestion } from '@/api/generated/client';
import { queryClient } from '@/api/query-client';
import { useAccount } from '@/hooks/account/use-account';
import { usePagedList, type PagedListState } from '@/hooks/use-paged-list';

const QUERY_KEY = ['halls', 'own-suggestions'];

export function refreshOwnSuggestions(): void {
  void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

export function useOwnSuggestions(): PagedListState<OwnHallSuggestion> {
  return usePagedList({ queryKey: QUERY_KEY, fetchPage: (cursor) => listOwnHallSuggestions({ cursor }) });
}

/** Returns the first page of the member's suggestions about `hallId`, or an empty array when none has loaded. */
export function useOwnHallSuggestions(hallId: string): OwnHallSuggestion[] {
  const { user } = useAccount();
  const { data } = useQuery({
    queryKey: [...QUERY_KEY, hallId],
    queryFn: () => listOwnHallSuggestions({ hallId }),
    staleTime: 0,
    enabled: user !== null,
  });
  return data?.items ?? [];
}
