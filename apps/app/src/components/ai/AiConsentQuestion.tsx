import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Skeleton, Text } from '@/components/ui';
import { useAiProvider } from '@/hooks/ai/use-ai-provider';
import { saveAiConsent } from '@/stores/ai/ai-consent';

type AiConsentQuestionProps = { onAgree: () => void; onDecline?: () => void };

/**
 * Stores the answer, then calls `onAgree` or `onDecline`. The agree button needs the provider's name to have loaded.
 */
export function AiConsentQuestion({ onAgree, onDecline }: AiConsentQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { data: provider, isFetching, isPaused, refetch } = useAiProvider();

  function grantConsent(providerName: string): void {
    saveAiConsent(providerName);
    onAgree();
  }

  function declineConsent(): void {
    saveAiConsent(null);
    onDecline?.();
  }

  if (!provider && isFetching) return <Skeleton className="h-36" />;
  return (
    <View className="gap-2">
      <Text variant="bodySmall" color="textSecondary">
        {provider ? t('aiConsent.body', { provider: provider.name }) : t('aiConsent.providerUnavailable')}
      </Text>
      {provider && (
        <Text variant="caption" color="textTertiary">
          {t('aiConsent.footnote')}
        </Text>
      )}
      <View className="flex-row gap-2 pt-1">
        <Button
          variant="secondary"
          size="small"
          label={t('aiConsent.decline')}
          onPress={declineConsent}
          className="flex-1"
        />
        {provider ? (
          <Button
            size="small"
            label={t('aiConsent.agree')}
            onPress={() => grantConsent(provider.name)}
            className="flex-1"
          />
        ) : (
          <Button
            variant="secondary"
            size="small"
            label={t('common.retry')}
            onPress={refetch}
            isDisabled={isPaused}
            className="flex-1"
          />
        )}
      </View>
    </View>
  );
}
