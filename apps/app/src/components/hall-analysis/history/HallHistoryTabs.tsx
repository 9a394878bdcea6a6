import { MAX_FORECAST_DAYS } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardListSkeleton, Chip, ChipTabs, EmptyState } from '@/components/ui';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { useHallHistory } from '@/hooks/hall-analysis/use-hall-history';
import { useTokyoDate } from '@/hooks/use-current-time';
import { listComingDates } from '@/utils/hall-analysis/history/coming-dates';
import { filterDays, type ModelIdentity, type UnitIdentity } from '@/utils/hall-analysis/history/history-day';
import type { SavedDay } from '@/utils/hall-analysis/saved-days';
import type { HallReference } from '@/utils/halls/hall-reference';
import { DayFilterBar, DEFAULT_DAY_FILTER } from './DayFilterBar';
import { DayListPanel } from './DayListPanel';
import { ForecastPanel } from './ForecastPanel';
import { HeatMapPanel } from './HeatMapPanel';
import { ModelHistoryPanel } from './ModelHistoryPanel';
import { UnitHistorySheet } from './UnitHistorySheet';

const TABS = ['forecast', 'models', 'units', 'days'] as const;

type Selection = { tab: (typeof TABS)[number]; model?: ModelIdentity };

type HallHistoryTabsProps = { hall: HallReference; savedDays: SavedDay[] };

export function HallHistoryTabs({ hall, savedDays }: HallHistoryTabsProps): ReactElement {
  const { t } = useTranslation();
  const { getModelLabel } = useHallAnalysisLabels();
  const today = useTokyoDate();
  const [{ tab, model }, setSelection] = useState<Selection>({ tab: 'forecast' });
  const [filter, setFilter] = useState(DEFAULT_DAY_FILTER);
  const [selectedDate, setSelectedDate] = useState(today);
  const [openUnit, setOpenUnit] = useState<UnitIdentity>();
  const { history, isLoading } = useHallHistory(
    savedDays.slice(0, Math.max(filter.dayCount, MAX_FORECAST_DAYS)),
  );
  const allDays = history?.days ?? [];
  const filteredDays = filterDays(allDays, filter);
  const comingDates = listComingDates(allDays, today);
  const targetDate = comingDates.includes(selectedDate) ? selectedDate : comingDates[0];

  function openModel(selectedModel: ModelIdentity): void {
    setSelection({ tab: 'units', model: selectedModel });
  }

  function renderPanel(): ReactElement {
    if (!history || isLoading) return <CardListSkeleton />;
    if (tab === 'forecast') {
      return (
        <ForecastPanel
          hall={hall}
          history={history}
          date={targetDate}
          onChangeDate={setSelectedDate}
          onOpenModel={openModel}
          onOpenUnit={setOpenUnit}
        />
      );
    }
    if (filteredDays.length === 0) {
      const action = { label: t('forecast.clearFilters'), onPress: () => setFilter(DEFAULT_DAY_FILTER) };
      return <EmptyState icon="funnel" title={t('forecast.noMatchingDays')} action={action} />;
    }
    if (tab === 'models') return <ModelHistoryPanel days={filteredDays} onOpenModel={openModel} />;
    if (tab === 'units') return <HeatMapPanel days={filteredDays} model={model} onOpenUnit={setOpenUnit} />;

    const showAllDays = (): void => setFilter({ ...filter, dayCount: Infinity });
    return (
      <DayListPanel
        days={filteredDays}
        onShowAll={savedDays.length > filter.dayCount ? showAllDays : undefined}
      />
    );
  }

  return (
    <>
      <ChipTabs
        options={TABS.map((value) => ({ value, label: t(`forecast.${value}Tab`) }))}
        value={tab}
        onChange={(value) => setSelection({ tab: value })}
      />
      {tab !== 'forecast' && (
        <DayFilterBar filter={filter} onChange={setFilter}>
          {model && (
            <Chip
              icon="close"
              label={getModelLabel(model)}
              isSelected
              onPress={() => setSelection({ tab })}
            />
          )}
        </DayFilterBar>
      )}
      {renderPanel()}
      {openUnit && (
        <UnitHistorySheet
          hall={hall}
          unit={openUnit}
          days={tab === 'forecast' ? allDays : filteredDays}
          targetDate={targetDate}
          onClose={() => setOpenUnit(undefined)}
        />
      )}
    </>
  );
}
