import { sumPlayTotals, type DayTotals } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton, List, Text } from '@/components/ui';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { useLanguage } from '@/hooks/use-language';
import { formatCalendarDate } from '@/utils/calendar';
import { formatDateRange, formatDiff } from '@/utils/hall-analysis/format-statistics';
import type { ModelIdentity, UnitIdentity } from '@/utils/hall-analysis/history/history-day';
import { findUnitRow, listUnits } from '@/utils/hall-analysis/history/unit-history';
import { joinDetails } from '@/utils/join-details';
import { HEAT_MAP_DAY_COUNT, HeatMapColumns, HeatMapRow } from './HeatMapRow';

type HeatMapPanelProps = {
  days: DayTotals[];
  /** Limits the map to one model. */
  model: ModelIdentity | undefined;
  onOpenUnit: (unit: UnitIdentity) => void;
};

export function HeatMapPanel({ days, model, onOpenUnit }: HeatMapPanelProps): ReactElement {
  const { t } = useTranslation();
  const { getModelLabel } = useHallAnalysisLabels();
  const language = useLanguage();
  const [requestedOffset, setRequestedOffset] = useState(0);
  const offset = requestedOffset < days.length ? requestedOffset : 0;
  const shownDays = days.slice(offset, offset + HEAT_MAP_DAY_COUNT);
  const units = listUnits(shownDays).filter(({ modelKey }) => !model || modelKey === model.modelKey);

  function renderDate({ date }: DayTotals): ReactElement {
    return (
      <>
        <Text variant="numberTiny" color="textSecondary" allowFontScaling={false}>
          {formatCalendarDate(date, 'd', language)}
        </Text>
        <Text variant="caption" color="textTertiary" allowFontScaling={false}>
          {formatCalendarDate(date, 'EEEEE', language)}
        </Text>
      </>
    );
  }

  function renderUnit({ item: unit, index }: { item: UnitIdentity; index: number }): ReactElement {
    const { diff } = sumPlayTotals(shownDays.flatMap((day) => findUnitRow(day, unit) ?? []));
    return (
      <View>
        {unit.modelKey !== units[index - 1]?.modelKey && (
          <Text role="heading" variant="labelSmall" numberOfLines={1} className="pb-0.5 pt-2">
            {getModelLabel(unit)}
          </Text>
        )}
        <Pressable
          role="button"
          aria-label={joinDetails(
            t('playSessions.unitLabel', { unit: unit.unit }),
            diff !== null && formatDiff(diff),
          )}
          onPress={() => onOpenUnit(unit)}
          className="h-11 justify-center active:opacity-60"
        >
          <HeatMapRow unit={unit} days={shownDays} cellHeight={41} />
        </Pressable>
      </View>
    );
  }

  return (
    <>
      <View className="flex-row items-center px-2">
        <IconButton
          icon="chevron-back"
          label={t('forecast.earlierDays')}
          isRepeatable
          isDisabled={offset + HEAT_MAP_DAY_COUNT >= days.length}
          onPress={() => setRequestedOffset(offset + HEAT_MAP_DAY_COUNT)}
        />
        <Text variant="labelSmall" className="flex-1 text-center">
          {formatDateRange(shownDays[shownDays.length - 1].date, shownDays[0].date, language)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('forecast.laterDays')}
          isRepeatable
          isDisabled={offset === 0}
          onPress={() => setRequestedOffset(offset - HEAT_MAP_DAY_COUNT)}
        />
      </View>
      <View aria-hidden className="mx-4 border-b border-border pb-1">
        <HeatMapColumns days={shownDays} renderCell={renderDate} />
      </View>
      <List
        data={units}
        renderItem={renderUnit}
        keyExtractor={({ unit }) => String(unit)}
        ListHeaderComponent={
          <Text variant="caption" color="textTertiary" className="pt-2">
            {t(units.length > 0 ? 'forecast.heatMapLegend' : 'forecast.noModelDays')}
          </Text>
        }
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
      />
    </>
  );
}
