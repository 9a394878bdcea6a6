import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/ui';
import { useStoredValue } from '@/hooks/use-records';
import { aiConsentValue, requestAiConsent } from '@/stores/ai/ai-consent';
import { AiConsentQuestion } from './AiConsentQuestion';

type InlineAiConsentProps = { onAgree: () => void };

/**
 * Shows the consent question inside a card until the user answers it. After the user declines, it shows a button that
 * opens the consent sheet.
 */
export function InlineAiConsent({ onAgree }: InlineAiConsentProps): ReactElement {
  const { t } = useTranslation();
  const isAnswered = useStoredValue(aiConsentValue) !== undefined;

  async function openConsentSheet(): Promise<void> {
    if (await requestAiConsent()) onAgree();
  }

  if (isAnswered) {
    return (
      <>
        <Text variant="bodySmall" color="textSecondary">
          {t('aiConsent.notSent')}
        </Text>
        <Button variant="secondary" size="small" label={t('aiConsent.turnOn')} onPress={openConsentSheet} />
      </>
    );
  }
  return (
    <>
      <Text variant="label">{t('aiConsent.title')}</Text>
      <AiConsentQuestion onAgree={onAgree} />
    </>
  );
}
