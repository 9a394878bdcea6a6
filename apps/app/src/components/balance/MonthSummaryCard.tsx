import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceText, Card, Icon, LineChart, Skeleton, Text } from '@/components/ui';
import { usePeriodSessions } from '@/hooks/play-sessions/use-play-sessions';
import { useTokyoDate } from '@/hooks/use-current-time';
import { useLanguage } from '@/hooks/use-language';
import { accumulateBalance, groupSessions } from '@/utils/balance/groups';
import { getMonthPeriod } from '@/utils/balance/period';
import { calculateTotals } from '@/utils/balance/totals';
import { formatMonthName } from '@/utils/format-date';

export function MonthSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const period = getMonthPeriod(useTokyoDate());
  const sessions = usePeriodSessions(period);
  if (!sessions) return <Skeleton className="h-28" />;

  const totals = calculateTotals(sessions);
  const cumulativeYen = accumulateBalance(groupSessions(sessions, 'day'));
  const title = t('playSessions.monthBalance', { month: formatMonthName(period.yearMonth, language) });
  return (
    <Card
      tone="secondary"
      accessibilityHint={t('balance.title')}
      onPress={() => navigation.navigate('Balance')}
      className="gap-1 p-4"
    >
      <View className="flex-row items-center justify-between gap-6">
        <View>
          <Text variant="caption" color="textSecondary">
            {title}
          </Text>
          <BalanceText yen={totals.balanceYen} variant="figureLarge" />
        </View>
        <View className="max-w-[140px] flex-1">
          <LineChart
            points={cumulativeYen.map((y, x) => ({ x, y }))}
            referenceY={0}
            height={52}
            accessibilityLabel={title}
          />
        </View>
      </View>
      <View className="flex-row items-center gap-1">
        <Text variant="caption" color="textSecondary" className="flex-1">
          {t('playSessions.monthRecord', totals)}
        </Text>
        <Icon name="chevron-forward" size={16} color="onSecondaryContainer" />
      </View>
    </Card>
  );
}
