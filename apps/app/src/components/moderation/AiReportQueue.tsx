import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AiReport } from '@/api/generated/client';
import { Button, Card, EmptyState, PagedList, Skeleton, Tag, Text } from '@/components/ui';
import { useAiReports, useCloseAiReport } from '@/hooks/moderation/use-ai-reports';
import { useLanguage } from '@/hooks/use-language';
import { formatDateTime } from '@/utils/format-date';

type AiReportCardProps = { report: AiReport };

function AiReportCard({ report }: AiReportCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { closeReport, closingReportId } = useCloseAiReport();
  return (
    <Card className="mt-3 gap-3 p-4">
      <View className="flex-row flex-wrap items-center gap-2">
        <Tag tone="secondary" icon="sparkles" label={t(`aiReports.task.${report.task}`)} />
        <Tag tone="warning" label={t(`aiReports.reason.${report.reason}`)} />
      </View>
      <Text selectable variant="bodySmall">
        {report.text}
      </Text>
      <View className="flex-row items-center gap-2">
        <Text variant="caption" color="textTertiary" className="flex-1">
          {formatDateTime(report.createdAt, language)}
        </Text>
        <Button
          variant="secondary"
          size="small"
          icon="checkmark"
          label={t('aiReports.close')}
          onPress={() => closeReport(report.id)}
          isLoading={closingReportId === report.id}
        />
      </View>
    </Card>
  );
}

/** The moderators' list of reported AI answers. It fills its parent and scrolls. */
export function AiReportQueue(): ReactElement {
  const { t } = useTranslation();
  const list = useAiReports();
  return (
    <PagedList
      list={list}
      renderItem={(report) => <AiReportCard report={report} />}
      skeleton={<Skeleton className="mt-3 h-40" />}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('aiReports.emptyTitle')}
          message={t('aiReports.emptyBody')}
        />
      }
    />
  );
}
