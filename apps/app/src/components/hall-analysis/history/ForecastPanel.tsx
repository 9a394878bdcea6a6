import {
  forecastFromHistory,
  getAgeInDays,
  MAX_FORECAST_DAYS,
  selectForecastDays,
  type ForecastGroup,
} from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, EmptyState, Icon, Notice, ScreenScrollView, Text } from '@/components/ui';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { useModels } from '@/hooks/models/use-models';
import { useTokyoDate } from '@/hooks/use-current-time';
import { listForecastGroups, scoreComingDates } from '@/utils/hall-analysis/history/coming-dates';
import type { LoadedHistory, ModelIdentity, UnitIdentity } from '@/utils/hall-analysis/history/history-day';
import type { HallReference } from '@/utils/halls/hall-reference';
import { BacktestCard } from './BacktestCard';
import { CandidatesCard } from './CandidatesCard';
import { DateChartCard } from './DateChartCard';
import { HEAT_MAP_DAY_COUNT, HeatMapRow } from './HeatMapRow';

const ADVISED_DAY_COUNT = 14;
const MAX_FRESH_AGE_DAYS = 14;
const PREVIEW_UNIT_COUNT = 5;

type ForecastPanelProps = {
  hall: HallReference;
  history: LoadedHistory;
  date: string;
  onChangeDate: (date: string) => void;
  onOpenModel: (model: ModelIdentity) => void;
  onOpenUnit: (unit: UnitIdentity) => void;
};

export function ForecastPanel({
  hall,
  history,
  date,
  onChangeDate,
  onOpenModel,
  onOpenUnit,
}: ForecastPanelProps): ReactElement {
  const { t } = useTranslation();
  const { getModelLabel } = useHallAnalysisLabels();
  const models = useModels();
  const today = useTokyoDate();
  const [selectedGroup, setSelectedGroup] = useState<ForecastGroup>('juggler');
  const days = history.days.slice(0, MAX_FORECAST_DAYS);
  const groups = listForecastGroups(days);
  const group = groups.includes(selectedGroup) ? selectedGroup : groups.at(0);
  const forecast = group && forecastFromHistory({ ...history, days }, date, group, models);
  if (!group || !forecast) {
    return (
      <EmptyState
        icon="analytics"
        title={t('forecast.unavailable')}
        message={t('forecast.unavailableBody')}
      />
    );
  }

  const [newestUsedDay] = selectForecastDays(days, date, group);
  const age = getAgeInDays(newestUsedDay.date, today);
  const [topUnit] = forecast.units;
  const previewDays = days.slice(0, HEAT_MAP_DAY_COUNT);
  const previewUnits = forecast.units
    .filter(({ modelKey }) => modelKey === topUnit.modelKey)
    .slice(0, PREVIEW_UNIT_COUNT)
    .sort((left, right) => left.unit - right.unit);
  return (
    <ScreenScrollView>
      {forecast.dayCount < ADVISED_DAY_COUNT && (
        <Notice
          tone="warning"
          message={t('forecast.fewDays', { count: ADVISED_DAY_COUNT - forecast.dayCount })}
        />
      )}
      {age > MAX_FRESH_AGE_DAYS && (
        <Notice tone="warning" icon="time" message={t('forecast.staleData', { dayCount: age })} />
      )}
      <DateChartCard
        dates={scoreComingDates(days, today, group)}
        selectedDate={date}
        onSelect={onChangeDate}
      />
      <CandidatesCard
        hall={hall}
        date={date}
        forecast={forecast}
        groups={groups}
        group={group}
        onChangeGroup={setSelectedGroup}
        onOpenUnit={onOpenUnit}
      />
      <BacktestCard days={history.days} group={group} />
      <Card onPress={() => onOpenModel(topUnit)} className="gap-0.5 px-4 py-3">
        <View className="flex-row items-center gap-2 pb-1">
          <Text variant="label" className="max-w-[65%]">
            {t('forecast.latestDays', { count: previewDays.length })}
          </Text>
          <Text variant="caption" color="textTertiary" numberOfLines={1} className="flex-1 text-right">
            {getModelLabel(topUnit)}
          </Text>
          <Icon name="chevron-forward" size={16} color="textTertiary" />
        </View>
        {previewUnits.map((unit) => (
          <HeatMapRow key={unit.unit} unit={unit} days={previewDays} cellHeight={18} />
        ))}
      </Card>
    </ScreenScrollView>
  );
}
