import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceMenu } from '@/components/balance/BalanceMenu';
import { PeriodPicker } from '@/components/balance/PeriodPicker';
import { PeriodResults } from '@/components/balance/PeriodResults';
import { LossLimitSetting } from '@/components/calm-chat/LossLimitSetting';
import { CardListSkeleton, IconButton, Screen, ScreenHeader } from '@/components/ui';
import { usePeriodSessions } from '@/hooks/play-sessions/use-play-sessions';
import { useTokyoDate } from '@/hooks/use-current-time';
import type { Grouping } from '@/utils/balance/groups';
import { getMonthPeriod } from '@/utils/balance/period';

export function BalanceScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useTokyoDate();
  const [period, setPeriod] = useState(getMonthPeriod(today));
  const [grouping, setGrouping] = useState<Grouping>('month');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const sessions = usePeriodSessions(period);
  return (
    <Screen>
      <ScreenHeader
        title={t('balance.title')}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.menu')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <PeriodPicker period={period} today={today} onChange={setPeriod} />
      {!sessions ? (
        <CardListSkeleton />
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
      {isMenuOpen && <BalanceMenu onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
