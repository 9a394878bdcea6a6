import { assessDiffs, removeUnusableDiffs, sumPlayTotals } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Tag, Text } from '@/components/ui';
import { useSavedDayCount } from '@/hooks/hall-analysis/use-hall-history';
import { useLanguage } from '@/hooks/use-language';
import { formatDateWithWeekday } from '@/utils/hall-analysis/format-statistics';
import { unpackRows, type HallAnalysis } from '@/utils/hall-analysis/hall-analysis';
import { TotalsRow } from './TotalsRow';

type HallAnalysisCardProps = { latestAnalysis: HallAnalysis; onPress: () => void };

/** A hall with saved days, and the totals of its latest one. */
export function HallAnalysisCard({ latestAnalysis, onPress }: HallAnalysisCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hallId, hallName, date, table } = latestAnalysis;
  const dayCount = useSavedDayCount(hallId);
  const rows = unpackRows(table);
  return (
    <Card onPress={onPress} className="mb-3 gap-2 p-4">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {hallName}
          </Text>
          <Text variant="caption" color="textTertiary">
            {t('forecast.latestDay', { date: formatDateWithWeekday(date, language) })}
          </Text>
        </View>
        <Tag tone="secondary" icon="calendar-outline" label={t('forecast.dayCount', { count: dayCount })} />
      </View>
      <TotalsRow totals={sumPlayTotals(removeUnusableDiffs(rows, assessDiffs(rows)))} />
    </Card>
  );
}
