import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Skeleton } from '@/components/ui';
import { useSuggestionQueue } from '@/hooks/halls/suggestions/use-suggestion-queue';
import { SuggestionCard } from './SuggestionCard';

export function SuggestionQueue(): ReactElement {
  const { t } = useTranslation();
  const queue = useSuggestionQueue();
  return (
    <PagedList
      list={queue}
      // The key remounts a recycled row, which would otherwise show the previous suggestion's pending request.
      renderItem={(suggestion) => <SuggestionCard key={suggestion.id} suggestion={suggestion} />}
      skeleton={<Skeleton className="mt-3 h-64" />}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('hallSuggestions.emptyQueueTitle')}
          message={t('hallSuggestions.emptyQueueBody')}
        />
      }
    />
  );
}
