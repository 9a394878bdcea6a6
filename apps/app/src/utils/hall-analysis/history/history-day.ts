import { getDateKeys, type DayTotals, type HallHistory, type ModelDay } from '@rokuscope/shared';

export type HistoryDay = DayTotals & { analysisId: string };

export type LoadedHistory = Omit<HallHistory, 'days'> & { days: HistoryDay[] };

export type ModelIdentity = Pick<ModelDay, 'modelKey' | 'modelId' | 'modelName'>;

/** A unit number together with its model, because a hall replaces machines and keeps the numbers. */
export type UnitIdentity = ModelIdentity & { unit: number };

/** Selects among the newest `dayCount` saved days. A null `digit` or `weekday` matches every date. */
export type DayFilter = { dayCount: number; digit: number | null; weekday: number | null };

export function filterDays(days: HistoryDay[], { dayCount, digit, weekday }: DayFilter): HistoryDay[] {
  return days.slice(0, dayCount).filter(({ date }) => {
    const keys = getDateKeys(date);
    return (digit === null || digit === keys.digit) && (weekday === null || weekday === keys.weekday);
  });
}
