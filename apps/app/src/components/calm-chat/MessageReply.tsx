import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AiConsentError } from '@/api/api-error';
import { InlineAiConsent } from '@/components/ai/InlineAiConsent';
import { ReportAiAnswerButton } from '@/components/ai/ReportAiAnswerButton';
import { Card, Skeleton, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStoredValue } from '@/hooks/use-records';
import { aiConsentValue } from '@/stores/ai/ai-consent';
import type { CalmMessage } from '@/stores/calm-chat/calm-messages';
import { ChatBubble } from './ChatBubble';
import { ResendRow } from './ResendRow';
import { SupportNotice } from './SupportNotice';

function TypingIndicator(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('calm.typing')} className="flex-row gap-1.5 py-1.5">
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} className="h-2 w-2 border-4 border-secondary" />
      ))}
    </View>
  );
}

type MessageReplyProps = {
  message: CalmMessage;
  isPending: boolean;
  error: Error | null;
  canResend: boolean;
  onResend: () => void;
};

/**
 * Shows the AI's reply to `message`, or the typing indicator while it is pending. A message that got no reply shows a
 * resend control and the support notice, even when needsSupport is false.
 */
export function MessageReply({
  message: { replyText, needsSupport },
  isPending,
  error,
  canResend,
  onResend,
}: MessageReplyProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isConsentAnswered = useStoredValue(aiConsentValue) !== undefined;

  if (replyText === null && !isPending) {
    const shouldAskConsent = error instanceof AiConsentError && !isConsentAnswered && isOnline;
    return (
      <>
        {shouldAskConsent ? (
          <Card tone="secondary" className="gap-2 p-3">
            <InlineAiConsent onAgree={onResend} />
          </Card>
        ) : (
          <ResendRow error={error} canResend={canResend} onResend={onResend} />
        )}
        <SupportNotice message={t(shouldAskConsent ? 'helpLines.noticeBody' : 'calm.offlineReply')} />
      </>
    );
  }

  return (
    <>
      <ChatBubble sender="ai">
        {replyText === null ? (
          <TypingIndicator />
        ) : (
          <>
            <Text selectable>{replyText}</Text>
            <View className="-mb-2.5 -mt-1.5">
              <ReportAiAnswerButton task="calm" text={replyText} />
            </View>
          </>
        )}
      </ChatBubble>
      {needsSupport && <SupportNotice message={t('helpLines.noticeBody')} />}
    </>
  );
}
