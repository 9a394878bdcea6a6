import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalSection } from '@/components/legal/LegalSection';
import { TrackingSwitch } from '@/components/settings/TrackingSwitch';
import { Screen, ScreenHeader, ScreenScrollView, SectionTitle } from '@/components/ui';

const SECTIONS = [
  { key: 'guest', icon: 'phone-portrait', tone: 'success' },
  { key: 'member', icon: 'person', tone: 'info' },
  { key: 'public', icon: 'chatbubbles', tone: 'secondary' },
  { key: 'location', icon: 'location', tone: 'success' },
  { key: 'ai', icon: 'sparkles', tone: 'primary' },
  { key: 'network', icon: 'shield-checkmark', tone: 'info' },
  { key: 'deletion', icon: 'trash', tone: 'warning' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('legal.privacy')} />
      <ScreenScrollView>
        <TrackingSwitch />
        <SectionTitle title={t('legal.dataHandling')} className="mt-2" />
        {SECTIONS.map(({ key, icon, tone }) => (
          <LegalSection
            key={key}
            icon={icon}
            tone={tone}
            title={t(`legal.${key}Title`)}
            body={t(`legal.${key}Body`)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
