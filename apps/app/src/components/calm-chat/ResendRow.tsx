import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { requestAiConsent } from '@/stores/ai/ai-consent';

type ResendRowProps = { error: Error | null; canResend: boolean; onResend: () => void };

export function ResendRow({ error, canResend, onResend }: ResendRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const failureMessage = error ? getErrorMessage(error) : t('calm.noReply');

  async function resendMessage(): Promise<void> {
    if (await requestAiConsent()) onResend();
  }

  return (
    <View className="flex-row items-center gap-3">
      <Text role="alert" variant="caption" color="textTertiary" className="flex-1 text-right">
        {isOnline ? failureMessage : t('calm.offline')}
      </Text>
      <Button
        variant="secondary"
        size="small"
        icon="refresh"
        label={t('calm.resend')}
        isDisabled={!isOnline || !canResend}
        onPress={resendMessage}
      />
    </View>
  );
}
