import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredValue } from '@/hooks/use-records';
import { aiConsentValue, requestAiConsent, saveAiConsent } from '@/stores/ai/ai-consent';
import { PrivacySwitch } from './PrivacySwitch';

export function AiConsentSwitch(): ReactElement {
  const { t } = useTranslation();
  const provider = useStoredValue(aiConsentValue)?.providerName;
  return (
    <PrivacySwitch
      title={t('aiConsent.setting')}
      description={provider ? t('aiConsent.settingOn', { provider }) : t('aiConsent.settingOff')}
      isOn={Boolean(provider)}
      onChange={(isOn) => (isOn ? void requestAiConsent() : saveAiConsent(null))}
    />
  );
}
