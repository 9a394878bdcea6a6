import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalPage } from '@/components/settings/legal/LegalPage';
import { Notice } from '@/components/ui';

const SECTIONS = [
  { id: 'respect', icon: 'heart', tone: 'primary' },
  { id: 'photos', icon: 'camera', tone: 'info' },
  { id: 'accuracy', icon: 'checkmark-circle', tone: 'success' },
  { id: 'solicitation', icon: 'megaphone', tone: 'warning' },
  { id: 'enforcement', icon: 'flag', tone: 'secondary' },
] as const;

export function CommunityRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const sections = SECTIONS.map(({ id, ...badge }) => ({
    ...badge,
    heading: t(`legal.${id}Title`),
    body: t(`legal.${id}Body`),
  }));
  return (
    <LegalPage title={t('legal.rules')} sections={sections}>
      <Notice tone="warning" icon="alert-circle" title={t('account.ageTitle')} message={t('legal.ageRule')} />
    </LegalPage>
  );
}
