import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportAiAnswerButton } from '@/components/ai/ReportAiAnswerButton';
import { Button, Notice, Skeleton } from '@/components/ui';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { HallSummary } from '@/hooks/hall-analysis/use-hall-summary';
import { useIsOnline } from '@/hooks/use-is-online';

type HallSummaryCardProps = { summary: HallSummary };

export function HallSummaryCard({
  summary: { text, isPending, error, requestSummary },
}: HallSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const heading = {
    tone: error ? 'warning' : 'secondary',
    icon: 'sparkles',
    title: t('hallAnalysis.aiSummary'),
  } as const;

  if (text !== null) {
    return (
      <Notice {...heading} message={text}>
        <View className="-my-3">
          <ReportAiAnswerButton task="hall_analysis" text={text} />
        </View>
      </Notice>
    );
  }
  if (isPending) {
    return (
      <Notice {...heading} message={t('hallAnalysis.aiPending')}>
        <Skeleton className="h-3 w-2/3" />
      </Notice>
    );
  }
  return (
    <Notice {...heading} message={error ? getErrorMessage(error) : t('hallAnalysis.aiDisclosure')}>
      <Button
        variant="secondary"
        size="small"
        label={t(error ? 'common.retry' : 'estimate.askAi')}
        onPress={requestSummary}
        isDisabled={!isOnline}
      />
    </Notice>
  );
}
