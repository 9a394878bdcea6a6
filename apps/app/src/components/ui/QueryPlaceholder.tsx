import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';

type QueryPlaceholderProps = { queries: UseQueryResult[]; children: ReactNode };

/** Stands in for missing data: an error state when a query failed or is paused offline, otherwise `children`. */
export function QueryPlaceholder({ queries, children }: QueryPlaceholderProps): ReactNode {
  const failedQueries = queries.filter((query) => query.isError || query.isPaused);
  if (failedQueries.length === 0) return children;
  return (
    <ErrorState
      error={failedQueries[0].error}
      onRetry={() => failedQueries.forEach((query) => void query.refetch())}
    />
  );
}
