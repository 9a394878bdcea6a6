import { sumPlayTotals, type DayTotals, type HallRow } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, Card, List, Text } from '@/components/ui';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { useLanguage } from '@/hooks/use-language';
import { formatDateWithWeekday } from '@/utils/hall-analysis/format-statistics';
import type { UnitIdentity } from '@/utils/hall-analysis/history/history-day';
import { findUnitRow } from '@/utils/hall-analysis/history/unit-history';
import type { HallReference } from '@/utils/halls/hall-reference';
import { joinDetails } from '@/utils/join-details';
import { CountsRow } from '../CountsRow';
import { MeansRow } from '../MeansRow';
import { StarButton } from './StarButton';

type UnitHistorySheetProps = {
  hall: HallReference;
  unit: UnitIdentity;
  days: DayTotals[];
  /** The date for which the unit can be starred. */
  targetDate: string;
  onClose: () => void;
};

export function UnitHistorySheet({
  hall,
  unit,
  days,
  targetDate,
  onClose,
}: UnitHistorySheetProps): ReactElement {
  const { t } = useTranslation();
  const { getModelLabel } = useHallAnalysisLabels();
  const language = useLanguage();
  const rows = days.flatMap((day): (HallRow & { date: string })[] => {
    const row = findUnitRow(day, unit);
    return row ? [{ ...row, date: day.date }] : [];
  });

  const header = (
    <Card className="mx-4 mb-1 px-4 pt-3">
      <MeansRow totals={sumPlayTotals(rows)} />
      <View className="mt-2 flex-row items-center border-t border-border">
        <Text variant="bodySmall" color="textSecondary" className="flex-1">
          {t('forecast.starForDate', { date: formatDateWithWeekday(targetDate, language) })}
        </Text>
        <StarButton
          unit={{ ...unit, date: targetDate, hallId: hall.id, hallName: hall.name }}
          className="-mr-2.5"
        />
      </View>
    </Card>
  );
  return (
    <BottomSheet
      title={joinDetails(t('playSessions.unitLabel', { unit: unit.unit }), getModelLabel(unit))}
      onClose={onClose}
      hasList
    >
      <List
        data={rows}
        renderItem={({ item }) => <CountsRow row={item} title={formatDateWithWeekday(item.date, language)} />}
        keyExtractor={({ date }) => date}
        ListHeaderComponent={header}
      />
    </BottomSheet>
  );
}
