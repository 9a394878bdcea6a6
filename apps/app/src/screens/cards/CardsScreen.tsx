import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '@/components/ui';

export function CardsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasGlow>
      <TabHeader title={t('tabs.cards')} />
    </Screen>
  );
}
