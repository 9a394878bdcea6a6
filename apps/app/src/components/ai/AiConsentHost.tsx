import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BottomSheet } from '@/components/ui';
import { useConsentExpiry } from '@/hooks/ai/use-ai-provider';
import { closeConsentSheet, consentCallbacksStore } from '@/stores/ai/ai-consent';
import { AiConsentQuestion } from './AiConsentQuestion';

/** Shows the consent sheet above any screen while an AI request waits for the answer. */
export function AiConsentHost(): ReactElement | null {
  const { t } = useTranslation();
  const isOpen = useStore(consentCallbacksStore, (callbacks) => callbacks.length > 0);
  useConsentExpiry();
  useEffect(() => closeConsentSheet, []);

  if (!isOpen) return null;
  return (
    <BottomSheet title={t('aiConsent.title')} onClose={closeConsentSheet}>
      <AiConsentQuestion onAgree={closeConsentSheet} onDecline={closeConsentSheet} />
    </BottomSheet>
  );
}
