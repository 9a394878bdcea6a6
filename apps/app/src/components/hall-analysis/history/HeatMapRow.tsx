import { isPlayed, type DayTotals, type HallRow } from '@rokuscope/shared';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { COLORS, getSignColor, getTranslucentColor } from '@/constants/theme';
import type { UnitIdentity } from '@/utils/hall-analysis/history/history-day';
import { findUnitRow } from '@/utils/hall-analysis/history/unit-history';

export const HEAT_MAP_DAY_COUNT = 14;

const FULL_TINT_DIFF = 3000;
const FULL_TINT_GAMES = 9000;
const MIN_OPACITY = 0.16;
const MAX_OPACITY = 0.85;

/** A unit without a diff is tinted by its games. */
function getCellColor(row: HallRow | undefined): string {
  if (!row || !isPlayed(row)) return COLORS.surfaceRaised;
  const intensity = row.diff === null ? row.games / FULL_TINT_GAMES : Math.abs(row.diff) / FULL_TINT_DIFF;
  const opacity = MIN_OPACITY + Math.min(1, intensity) * (MAX_OPACITY - MIN_OPACITY);
  return getTranslucentColor(row.diff === null ? 'secondary' : getSignColor(row.diff), opacity);
}

type HeatMapColumnsProps = { label?: number; days: DayTotals[]; renderCell: (day: DayTotals) => ReactNode };

/** Renders one cell per day, with the oldest on the left. `days` is newest first. */
export function HeatMapColumns({ label, days, renderCell }: HeatMapColumnsProps): ReactElement {
  return (
    <View className="flex-row items-center gap-0.5">
      <Text variant="numberTiny" color="textSecondary" allowFontScaling={false} className="w-[38px]">
        {label}
      </Text>
      {[...days].reverse().map((day) => (
        <View key={day.date} className="max-w-11 flex-1 items-center">
          {renderCell(day)}
        </View>
      ))}
    </View>
  );
}

type HeatMapRowProps = { unit: UnitIdentity; days: DayTotals[]; cellHeight: number };

/** A dot marks a win, so that the sign does not depend on colour. */
export function HeatMapRow({ unit, days, cellHeight }: HeatMapRowProps): ReactElement {
  function renderCell(day: DayTotals): ReactElement {
    const row = findUnitRow(day, unit);
    return (
      <View
        className="w-full items-center justify-center rounded"
        style={{ height: cellHeight, backgroundColor: getCellColor(row) }}
      >
        {(row?.diff ?? 0) > 0 && <View className="h-1 w-1 rounded-full bg-textPrimary/70" />}
      </View>
    );
  }

  return <HeatMapColumns label={unit.unit} days={days} renderCell={renderCell} />;
}
