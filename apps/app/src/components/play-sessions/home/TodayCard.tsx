import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Stat } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { formatSignedYen } from '@/utils/format-number';
import { NewResultSheet } from '../result/NewResultSheet';

type TodayCardProps = { today: string; balanceYen: number };

/** The home screen's first card while no session is active. */
export function TodayCard({ today, balanceYen }: TodayCardProps): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Card tone="primary" className="flex-row flex-wrap items-center justify-between gap-2 p-4">
      <Stat
        label={t('money.todayBalance')}
        value={formatSignedYen(balanceYen)}
        variant="numberLarge"
        color={getSignColor(balanceYen)}
      />
      <Button
        variant="secondary"
        size="small"
        icon="create-outline"
        label={t('balance.addResult')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <NewResultSheet date={today} onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
