import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, LineChart, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useRecords } from '@/hooks/use-records';
import { useTokyoDate } from '@/hooks/use-tokyo-date';
import { playSessionCollection } from '@/stores/play-sessions';
import { formatMonthName } from '@/utils/format-date';
import { summarizeMonth } from '@/utils/play-session/month-summary';
import { BalanceText } from './BalanceText';

export function MonthSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const yearMonth = useTokyoDate().slice(0, 7);
  const { balanceYen, cumulativeYen, ...record } = summarizeMonth(
    useRecords(playSessionCollection),
    yearMonth,
  );
  const title = t('playSessions.monthBalance', { month: formatMonthName(yearMonth, language) });
  return (
    <Card tone="secondary" className="gap-1 p-4">
      <View className="flex-row items-center justify-between gap-6">
        <View>
          <Text variant="caption" color="textSecondary">
            {title}
          </Text>
          <BalanceText yen={balanceYen} variant="figureLarge" />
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
      <Text variant="caption" color="textSecondary">
        {t('playSessions.monthRecord', record)}
      </Text>
    </Card>
  );
}
