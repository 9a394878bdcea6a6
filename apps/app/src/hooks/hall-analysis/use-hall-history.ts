import {
  backtestForecast,
  MAX_FORECAST_DAYS,
  type Backtest,
  type DayTotals,
  type ForecastGroup,
} from '@rokuscope/shared';
import { useEffect, useState } from 'react';
import { useModels } from '@/hooks/models/use-models';
import { useTokyoDate } from '@/hooks/use-current-time';
import { loadHallHistory } from '@/stores/hall-analysis/history-cache';
import { findNextEventDate } from '@/utils/hall-analysis/history/coming-dates';
import type { LoadedHistory } from '@/utils/hall-analysis/history/history-day';
import type { SavedDay } from '@/utils/hall-analysis/saved-days';
import { runInSlices, yieldToEventLoop } from '@/utils/run-in-slices';
import { useSavedDays } from './use-hall-analyses';

const EMPTY_HISTORY: LoadedHistory = { days: [], hallSettingDistribution: null };

/** Newest first. */
export function useHallDays(hallId: string | null): SavedDay[] {
  return useSavedDays().filter((day) => day.hallId === hallId);
}

export function useSavedDayCount(hallId: string): number {
  return useHallDays(hallId).length;
}

/**
 * While `isLoading` is true, `history` is the result for the previous `savedDays`. A failed load throws in render.
 */
export function useHallHistory(savedDays: SavedDay[]): {
  history: LoadedHistory | undefined;
  isLoading: boolean;
} {
  const models = useModels();
  // The effect depends on this string, because `savedDays` is a new array each time a table is loaded.
  const groupsKey = savedDays.map(({ group }) => group).join('\n');
  const [result, setResult] = useState<{ groupsKey: string; history: LoadedHistory }>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    if (groupsKey === '') return undefined;
    const controller = new AbortController();
    loadHallHistory(groupsKey.split('\n'), models, controller.signal).then(
      (history) => history && setResult({ groupsKey, history }),
      setError,
    );
    return () => controller.abort();
  }, [groupsKey, models]);

  if (error) throw error;
  if (groupsKey === '') return { history: EMPTY_HISTORY, isLoading: false };
  return { history: result?.history, isLoading: result?.groupsKey !== groupsKey };
}

export function useHallOutlook(hallId: string): { dayCount: number; nextEventDate: string | null } {
  const today = useTokyoDate();
  const savedDays = useHallDays(hallId);
  const { history, isLoading } = useHallHistory(savedDays.slice(0, MAX_FORECAST_DAYS));
  return {
    dayCount: savedDays.length,
    nextEventDate: history && !isLoading ? findNextEventDate(history.days, today) : null,
  };
}

/**
 * Returns undefined until the backtest has finished. It starts after the first render, so that it does not delay it.
 */
export function useBacktest(days: DayTotals[], group: ForecastGroup): Backtest | undefined {
  const models = useModels();
  const [result, setResult] = useState<{ days: DayTotals[]; group: ForecastGroup; backtest: Backtest }>();

  useEffect(() => {
    const controller = new AbortController();
    void yieldToEventLoop()
      .then(() => runInSlices(backtestForecast(days, group, models), controller.signal))
      .then((backtest) => backtest && setResult({ days, group, backtest }));
    return () => controller.abort();
  }, [days, group, models]);

  return result?.days === days && result.group === group ? result.backtest : undefined;
}
