import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportAiAnswerButton } from '@/components/ai/ReportAiAnswerButton';
import { Button, Card, Icon, Notice, Skeleton, Text } from '@/components/ui';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useExplanation } from '@/hooks/models/use-explanation';

type ExplanationCardProps = { modelId: string };

/** Its failure states are compact, so that the bundled basics below stay in view. */
export function ExplanationCard({ modelId }: ExplanationCardProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: explanation, error, isPaused, refetch } = useExplanation(modelId);

  if (!explanation && isPaused) {
    return <Notice tone="neutral" icon="cloud-offline-outline" message={t('models.explanationOffline')} />;
  }
  if (!explanation && error) {
    return (
      <Notice
        tone="warning"
        icon="alert-circle"
        title={t('models.explanationFailed')}
        message={getErrorMessage(error)}
      >
        <Button variant="secondary" size="small" label={t('common.retry')} onPress={refetch} />
      </Notice>
    );
  }
  return (
    <Card tone="secondary" className="gap-2.5 p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="sparkles" size={16} color="onSecondaryContainer" />
        <Text role="heading" variant="label" color="onSecondaryContainer" className="flex-1">
          {t(explanation ? 'models.explanation' : 'models.explanationPending')}
        </Text>
      </View>
      {explanation ? (
        <>
          <Text>{explanation.summary}</Text>
          {explanation.keyPoints.map((keyPoint, index) => (
            <View key={index} className="flex-row gap-2">
              <Icon name="checkmark-circle" size={18} color="secondary" />
              <Text variant="bodySmall" color="textSecondary" className="flex-1">
                {keyPoint}
              </Text>
            </View>
          ))}
          <View className="-mb-2 flex-row items-center gap-3">
            <Text variant="caption" color="textTertiary" className="flex-1">
              {t('models.explanationCaveat')}
            </Text>
            <ReportAiAnswerButton
              task="explain"
              text={[explanation.summary, ...explanation.keyPoints].join('\n')}
            />
          </View>
        </>
      ) : (
        <>
          <Skeleton className="h-4" />
          <Skeleton className="h-4" />
          <Skeleton className="h-4 w-2/3" />
        </>
      )}
    </Card>
  );
}
