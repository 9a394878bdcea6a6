import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCardCollection, type CardCollection } from '@/api/generated/client';
import { queryClient } from '@/api/query-client';

const QUERY_KEY = ['card-collection'];

export function useCardCollection(): UseQueryResult<CardCollection> {
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => getCardCollection() });
}

export function refreshCardCollection(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}
