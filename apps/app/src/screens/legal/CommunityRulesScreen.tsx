import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalSection } from '@/components/legal/LegalSection';
import { Notice, Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';

const SECTIONS = [
  { key: 'respect', icon: 'heart', tone: 'primary' },
  { key: 'photos', icon: 'camera', tone: 'info' },
  { key: 'accuracy', icon: 'checkmark-circle', tone: 'success' },
  { key: 'solicitation', icon: 'megaphone', tone: 'warning' },
  { key: 'enforcement', icon: 'flag', tone: 'secondary' },
] as const;

export function CommunityRulesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('legal.rules')} />
      <ScreenScrollView>
        <Notice
          tone="warning"
          icon="alert-circle"
          title={t('account.ageTitle')}
          message={t('legal.ageRule')}
        />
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
