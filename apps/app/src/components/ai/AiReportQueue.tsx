import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AiReport } from '@/api/generated/client';
import { Button, Card, EmptyState, ErrorState, Skeleton, Tag, Text } from '@/components/ui';
import { useAiReports, useCloseAiReport } from '@/hooks/use-ai-reports';
import { useLanguage } from '@/hooks/use-language';
import { formatDateTime } from '@/utils/format-date';

type AiReportCardProps = { report: AiReport };

function AiReportCard({ report }: AiReportCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { closeReport, closingReportId } = useCloseAiReport();
  return (
    <Card className="mx-4 mt-3 gap-3 p-4">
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
  const { data, error, isPaused, isRefetching, refetch, fetchNextPage } = useAiReports();

  if (!data) {
    if (error || isPaused) return <ErrorState error={error} onRetry={refetch} />;
    return <Skeleton className="mx-4 mt-3 h-40" />;
  }
  return (
    <FlashList
      data={data}
      keyExtractor={(report) => report.id}
      renderItem={({ item }) => <AiReportCard report={item} />}
      contentContainerStyle={{ paddingBottom: 16 }}
      refreshing={isRefetching}
      onRefresh={() => void refetch()}
      onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
      ListEmptyComponent={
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
