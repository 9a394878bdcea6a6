import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiConsentSwitch } from '@/components/settings/AiConsentSwitch';
import { TrackingSwitch } from '@/components/settings/TrackingSwitch';
import { LegalPage, type LegalSection } from '@/components/settings/legal/LegalPage';
import { SectionTitle } from '@/components/ui';

const SECTIONS: LegalSection[] = [
  { icon: 'phone-portrait', tone: 'success', titleKey: 'legal.guestTitle', bodyKey: 'legal.guestBody' },
  { icon: 'person', tone: 'info', titleKey: 'legal.memberTitle', bodyKey: 'legal.memberBody' },
  { icon: 'chatbubbles', tone: 'secondary', titleKey: 'legal.publicTitle', bodyKey: 'legal.publicBody' },
  { icon: 'location', tone: 'success', titleKey: 'legal.locationTitle', bodyKey: 'legal.locationBody' },
  { icon: 'sparkles', tone: 'primary', titleKey: 'legal.aiTitle', bodyKey: 'legal.aiBody' },
  { icon: 'shield-checkmark', tone: 'info', titleKey: 'legal.networkTitle', bodyKey: 'legal.networkBody' },
  { icon: 'trash', tone: 'warning', titleKey: 'legal.deletionTitle', bodyKey: 'legal.deletionBody' },
];

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LegalPage title={t('legal.privacy')} sections={SECTIONS}>
      <AiConsentSwitch />
      <TrackingSwitch />
      <SectionTitle title={t('legal.dataHandling')} className="mt-2" />
    </LegalPage>
  );
}
