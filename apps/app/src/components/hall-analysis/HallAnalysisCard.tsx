import { assessDiffs, removeUnusableDiffs, sumPlayTotals } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Tag, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatDateWithWeekday } from '@/utils/hall-analysis/format-statistics';
import { unpackRows, type HallAnalysis } from '@/utils/hall-analysis/hall-analysis';
import { TotalsRow } from './TotalsRow';

type HallAnalysisCardProps = { analysis: HallAnalysis; onPress: () => void };

export function HallAnalysisCard({ analysis, onPress }: HallAnalysisCardProps): ReactElement {
  const language = useLanguage();
  const rows = unpackRows(analysis.table);
  return (
    <Card onPress={onPress} className="mb-3 gap-2 p-4">
      <View className="flex-row items-start gap-2">
        <Text variant="label" numberOfLines={2} className="flex-1">
          {analysis.hallName}
        </Text>
        <Tag
          tone="secondary"
          icon="calendar-outline"
          label={formatDateWithWeekday(analysis.date, language)}
        />
      </View>
      <TotalsRow totals={sumPlayTotals(removeUnusableDiffs(rows, assessDiffs(rows)))} />
    </Card>
  );
}
