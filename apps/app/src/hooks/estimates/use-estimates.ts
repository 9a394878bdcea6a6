import { useGroupRecords } from '@/hooks/use-records';
import { estimateCollection, getEstimateGroup, type Estimate } from '@/stores/estimates/estimates';
import { sortNewestFirst } from '@/utils/sort-newest-first';

/** Returns a session's estimates, newest first, or undefined while they are loading. */
export function useSessionEstimates(sessionId: string): Estimate[] | undefined {
  const estimates = useGroupRecords(estimateCollection, [getEstimateGroup(sessionId)])?.filter(
    (estimate) => estimate.sessionId === sessionId,
  );
  return estimates && sortNewestFirst(estimates, ({ createdAt }) => createdAt);
}
