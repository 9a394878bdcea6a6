import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceText, Card, LineChart, Skeleton, Text } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { usePeriodSessions } from '@/hooks/play-sessions/use-play-sessions';
import { useTokyoDate } from '@/hooks/use-current-time';
import { useLanguage } from '@/hooks/use-language';
import { accumulateBalance, groupSessions } from '@/utils/balance/groups';
import { getMonthPeriod } from '@/utils/balance/period';
import { calculateTotals } from '@/utils/balance/totals';
import { formatMonthName } from '@/utils/format-date';
import { joinDetails } from '@/utils/join-details';

export function MonthSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const period = getMonthPeriod(useTokyoDate());
  const sessions = usePeriodSessions(period);
  if (!sessions) return <Skeleton className="h-20" />;

  const totals = calculateTotals(sessions);
  const cumulativeYen = accumulateBalance(groupSessions(sessions, 'day'));
  const title = t('balance.monthBalance', { month: formatMonthName(period.yearMonth, language) });
  return (
    <Card onPress={() => navigation.navigate('Balance')} className="flex-row items-center gap-4 px-4 py-3">
      <View className="flex-1">
        <Text variant="caption" color="textTertiary">
          {joinDetails(title, t('balance.winsAndLosses', totals))}
        </Text>
        <BalanceText yen={totals.balanceYen} variant="numberMedium" />
      </View>
      {sessions.length > 0 && (
        <View aria-hidden className="w-1/3">
          <LineChart
            points={cumulativeYen.map((y, x) => ({ x, y }))}
            referenceY={0}
            height={44}
            color={getSignColor(totals.balanceYen)}
            isFilled
            accessibilityLabel={title}
          />
        </View>
      )}
    </Card>
  );
}
