import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PeriodPicker } from '@/components/balance/PeriodPicker';
import { PeriodResults } from '@/components/balance/PeriodResults';
import { LossLimitSetting } from '@/components/calm-chat/LossLimitSetting';
import { CardListSkeleton, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { usePeriodSessions } from '@/hooks/play-sessions/use-play-sessions';
import { useTokyoDate } from '@/hooks/use-current-time';
import type { Grouping } from '@/utils/balance/groups';
import { getMonthPeriod } from '@/utils/balance/period';

export function BalanceScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useTokyoDate();
  const [period, setPeriod] = useState(getMonthPeriod(today));
  const [grouping, setGrouping] = useState<Grouping>('month');
  const sessions = usePeriodSessions(period);
  return (
    <Screen>
      <ScreenHeader title={t('balance.title')} />
      <PeriodPicker period={period} today={today} onChange={setPeriod} />
      {!sessions ? (
        <CardListSkeleton />
      ) : sessions.length === 0 ? (
        <EmptyState icon="calendar" title={t('balance.emptyTitle')} message={t('balance.emptyBody')} />
      ) : (
        <PeriodResults
          key={`${period.unit}:${period.yearMonth}`}
          period={period}
          sessions={sessions}
          today={today}
          preferredGrouping={grouping}
          onChangeGrouping={setGrouping}
          onChangePeriod={setPeriod}
        />
      )}
      <View className="border-t border-border px-4 py-1">
        <LossLimitSetting />
      </View>
    </Screen>
  );
}
