import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AiConsentError } from '@/api/api-error';
import { Button, Card, Icon, Skeleton, Text } from '@/components/ui';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { InlineAiConsent } from './InlineAiConsent';
import { ReportAiAnswerButton } from './ReportAiAnswerButton';

type AiAnswer = { summary?: string; points?: string[] };

type AiAnswerCardProps = {
  task: ComponentProps<typeof ReportAiAnswerButton>['task'];
  title: string;
  answer: AiAnswer | undefined;
  /** Shown while there is no answer, request or error. */
  idleMessage?: string;
  pendingMessage: string;
  /** Shown below the answer. */
  caveat?: string;
  isPending: boolean;
  error: Error | null;
  onAsk: () => void;
};

/** An AI answer with its idle, pending and failed states. It asks for consent when `error` is an AiConsentError. */
export function AiAnswerCard({
  task,
  title,
  answer,
  idleMessage,
  pendingMessage,
  caveat,
  isPending,
  error,
  onAsk,
}: AiAnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const shownAnswer = isPending || error ? undefined : answer;
  const needsConsent = !isPending && error instanceof AiConsentError;

  function renderStatus(): ReactElement {
    if (needsConsent) return <InlineAiConsent onAgree={onAsk} />;
    const settledMessage = error ? getErrorMessage(error) : idleMessage;
    const message = isPending ? pendingMessage : settledMessage;
    return (
      <>
        {message !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            {message}
          </Text>
        )}
        {isPending ? (
          <Skeleton className="h-3 w-2/3" />
        ) : (
          <Button
            variant="secondary"
            size="small"
            label={t(error ? 'common.retry' : 'estimate.askAi')}
            onPress={onAsk}
            isDisabled={!isOnline}
          />
        )}
      </>
    );
  }

  function renderAnswer({ summary, points = [] }: AiAnswer): ReactElement {
    return (
      <>
        {summary !== undefined && <Text>{summary}</Text>}
        {points.map((point, index) => (
          <View key={index} className="flex-row gap-2">
            <View className="mt-2 size-1.5 rounded-full bg-secondary" />
            <Text variant="bodySmall" color="textSecondary" className="flex-1">
              {point}
            </Text>
          </View>
        ))}
        {caveat !== undefined && (
          <Text variant="caption" color="textTertiary">
            {caveat}
          </Text>
        )}
      </>
    );
  }

  return (
    <Card
      tone={error && !isPending && !needsConsent ? 'warning' : 'secondary'}
      className="gap-2 px-4 pb-4 pt-1"
    >
      <View className="-mb-2 min-h-11 flex-row items-center gap-2">
        <Icon name="sparkles" size={16} color="onSecondaryContainer" />
        <Text role="heading" variant="label" color="onSecondaryContainer" className="flex-1 py-2">
          {title}
        </Text>
        {shownAnswer && (
          <ReportAiAnswerButton
            task={task}
            text={[shownAnswer.summary ?? [], shownAnswer.points ?? []].flat().join('\n')}
          />
        )}
      </View>
      {shownAnswer ? renderAnswer(shownAnswer) : renderStatus()}
    </Card>
  );
}
