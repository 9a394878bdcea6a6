import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '@/components/ui';

export function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasGlow>
      <ScreenHeader title={t('more.guide')} />
    </Screen>
  );
}
