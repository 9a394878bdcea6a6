import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalPage, type LegalSection } from '@/components/settings/legal/LegalPage';
import { Notice } from '@/components/ui';

const SECTIONS: LegalSection[] = [
  { icon: 'heart', tone: 'primary', titleKey: 'legal.respectTitle', bodyKey: 'legal.respectBody' },
  { icon: 'camera', tone: 'info', titleKey: 'legal.photosTitle', bodyKey: 'legal.photosBody' },
  {
    icon: 'checkmark-circle',
    tone: 'success',
    titleKey: 'legal.accuracyTitle',
    bodyKey: 'legal.accuracyBody',
  },
  {
    icon: 'megaphone',
    tone: 'warning',
    titleKey: 'legal.solicitationTitle',
    bodyKey: 'legal.solicitationBody',
  },
  { icon: 'flag', tone: 'secondary', titleKey: 'legal.enforcementTitle', bodyKey: 'legal.enforcementBody' },
];

export function CommunityRulesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LegalPage title={t('legal.rules')} sections={SECTIONS}>
      <Notice tone="warning" icon="alert-circle" title={t('account.ageTitle')} message={t('legal.ageRule')} />
    </LegalPage>
  );
}
