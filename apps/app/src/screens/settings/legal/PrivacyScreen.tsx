import { PRIVACY_POLICY } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiConsentSwitch } from '@/components/settings/AiConsentSwitch';
import { TrackingSwitch } from '@/components/settings/TrackingSwitch';
import { LegalPage } from '@/components/settings/legal/LegalPage';
import { SectionTitle } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';

const SECTIONS = [
  { id: 'guest', icon: 'phone-portrait', tone: 'success' },
  { id: 'member', icon: 'person', tone: 'info' },
  { id: 'public', icon: 'chatbubbles', tone: 'secondary' },
  { id: 'location', icon: 'location', tone: 'success' },
  { id: 'ai', icon: 'sparkles', tone: 'primary' },
  { id: 'network', icon: 'shield-checkmark', tone: 'info' },
  { id: 'deletion', icon: 'trash', tone: 'warning' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const sections = SECTIONS.map(({ id, ...badge }) => ({
    ...badge,
    heading: PRIVACY_POLICY[id].title[language],
    body: PRIVACY_POLICY[id].body[language],
  }));
  return (
    <LegalPage title={t('legal.privacy')} sections={sections}>
      <AiConsentSwitch />
      <TrackingSwitch />
      <SectionTitle title={t('legal.dataHandling')} className="mt-2" />
    </LegalPage>
  );
}
