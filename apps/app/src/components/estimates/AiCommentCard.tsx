import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportAiAnswerButton } from '@/components/ai/ReportAiAnswerButton';
import { Button, Card, Icon, Notice, Skeleton, Text } from '@/components/ui';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';

type AiCommentCardProps = { reasons: string[]; isPending: boolean; error: Error | null; onAsk: () => void };

export function AiCommentCard({ reasons, isPending, error, onAsk }: AiCommentCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  if ((error || reasons.length === 0) && !isPending) {
    return (
      <Notice
        tone={error ? 'warning' : 'neutral'}
        icon="phone-portrait-outline"
        title={reasons.length === 0 ? t('estimate.deviceEstimate') : undefined}
        message={error ? getErrorMessage(error) : t('counter.notesDisclosure')}
      >
        <Button
          variant="secondary"
          size="small"
          label={t(error ? 'common.retry' : 'estimate.askAi')}
          onPress={onAsk}
          isDisabled={!isOnline}
        />
      </Notice>
    );
  }
  return (
    <Card tone="secondary" className="gap-1.5 px-4 pb-4 pt-1">
      <View className="-mb-1.5 min-h-11 flex-row items-center gap-2">
        <Icon name="sparkles" size={16} color="onSecondaryContainer" />
        <Text role="heading" variant="label" color="onSecondaryContainer" className="flex-1">
          {t('estimate.aiComment')}
        </Text>
        {!isPending && <ReportAiAnswerButton task="estimate" text={reasons.join('\n')} />}
      </View>
      {(isPending ? [t('estimate.aiPending')] : reasons).map((text) => (
        <Text key={text} variant="bodySmall" color="textSecondary">
          {text}
        </Text>
      ))}
      {isPending && <Skeleton className="h-3 w-2/3" />}
    </Card>
  );
}
