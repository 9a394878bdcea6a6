import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ScreenScrollView } from '@/components/ui';
import { LossLimitSetting } from './LossLimitSetting';

export function CalmChatIntro(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState icon="leaf" title={t('calm.emptyTitle')} message={t('calm.emptyBody')} />
      <Card className="px-4 py-1">
        <LossLimitSetting />
      </Card>
    </ScreenScrollView>
  );
}
