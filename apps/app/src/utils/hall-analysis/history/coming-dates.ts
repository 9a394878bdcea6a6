import {
  calculateDateTerms,
  DAY_MS,
  FORECAST_GROUPS,
  MIN_EVENT_DATE_SCORE,
  sumTerms,
  type DateTerms,
  type DayTotals,
  type ForecastGroup,
} from '@rokuscope/shared';

/** Two weeks, which include each weekday twice and normally every last digit of the day of the month. */
const COMING_DATE_COUNT = 14;

export type ScoredDate = { date: string; score: number; terms: DateTerms; isLikelyEvent: boolean };

export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Starts today, or tomorrow when today's results are already saved. `days` is newest first. */
export function listComingDates(days: DayTotals[], today: string): string[] {
  const firstOffset = days.at(0)?.date === today ? 1 : 0;
  return Array.from({ length: COMING_DATE_COUNT }, (_, index) => shiftDate(today, firstOffset + index));
}

/** Returns the groups that have a forecast. The first is the default. */
export function listForecastGroups(days: DayTotals[]): ForecastGroup[] {
  return FORECAST_GROUPS.filter((group) => days.some(({ sums }) => sums[group]));
}

export function scoreComingDates(days: DayTotals[], today: string, group: ForecastGroup): ScoredDate[] {
  return listComingDates(days, today).map((date) => {
    const terms = calculateDateTerms(days, date, group);
    const score = sumTerms(terms);
    return { date, score, terms, isLikelyEvent: score >= MIN_EVENT_DATE_SCORE };
  });
}

export function findNextEventDate(days: DayTotals[], today: string): string | null {
  const group = listForecastGroups(days).at(0);
  const dates = group ? scoreComingDates(days, today, group) : [];
  return dates.find(({ isLikelyEvent }) => isLikelyEvent)?.date ?? null;
}
