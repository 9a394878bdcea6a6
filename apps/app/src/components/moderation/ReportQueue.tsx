import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Skeleton } from '@/components/ui';
import { useReportQueue } from '@/hooks/moderation/use-moderation';
import { ReportedContentCard } from './ReportedContentCard';

export function ReportQueue(): ReactElement {
  const { t } = useTranslation();
  const queue = useReportQueue();
  return (
    <PagedList
      list={queue}
      // The key remounts a recycled row, so that an open Hide confirmation cannot apply to other content.
      renderItem={(content) => <ReportedContentCard key={content.id} content={content} />}
      skeleton={<Skeleton className="mt-3 h-48" />}
      emptyState={
        <EmptyState
          icon="shield-checkmark"
          tone="success"
          title={t('moderation.emptyTitle')}
          message={t('moderation.emptyBody')}
        />
      }
    />
  );
}
