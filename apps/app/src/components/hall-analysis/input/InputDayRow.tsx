import { assessDiffs, MIN_PLAYED_ROWS, removeUnusableDiffs, sumPlayTotals } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { useLanguage } from '@/hooks/use-language';
import { formatGames } from '@/utils/format-number';
import { formatDateWithWeekday, formatDiff } from '@/utils/hall-analysis/format-statistics';
import { hasEnoughRows, type InputDay } from '@/utils/hall-analysis/input-days';
import { getDiffWarnings } from '@/utils/hall-analysis/table/warnings';
import { joinDetails } from '@/utils/join-details';

type InputDayRowProps = { day: InputDay; hasHallName: boolean };

export function InputDayRow({ day, hasHallName }: InputDayRowProps): ReactElement {
  const { t } = useTranslation();
  const { describeWarning } = useHallAnalysisLabels();
  const language = useLanguage();
  const diffs = assessDiffs(day.rows);
  const { games, diff } = sumPlayTotals(removeUnusableDiffs(day.rows, diffs));
  const warning = hasEnoughRows(day)
    ? getDiffWarnings(diffs).map(describeWarning).at(0)
    : t('hallInput.tooFewRows', { minRows: MIN_PLAYED_ROWS });
  return (
    <View className="mx-4 flex-row items-center gap-3 border-b border-border py-2">
      <View className="flex-1">
        <Text variant="labelSmall">
          {joinDetails(formatDateWithWeekday(day.date, language), hasHallName && day.hall?.name)}
        </Text>
        <Text variant="caption" color="textTertiary">
          {joinDetails(t('hallInput.rowCount', { count: day.rows.length }), formatGames(games))}
        </Text>
        {warning !== undefined && (
          <Text variant="caption" color="warning">
            {warning}
          </Text>
        )}
      </View>
      <Text variant="numberSmall" color={getSignColor(diff)}>
        {formatDiff(diff)}
      </Text>
    </View>
  );
}
