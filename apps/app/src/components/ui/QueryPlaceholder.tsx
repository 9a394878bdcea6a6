import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';

type QueryPlaceholderProps = { queries: UseQueryResult[]; children: ReactNode };

/**
 * Renders an error state when one of `queries` has failed or is paused offline, and otherwise `children`, which is
 * the loading state.
 */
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
