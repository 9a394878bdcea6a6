import { sumValues } from '../../estimates/probability.ts';
import { DAY_MS } from '../../tokyo-day.ts';
import type { DayTotals, ForecastGroup } from './day-totals.ts';

export const MAX_FORECAST_DAYS = 60;
export const MIN_EVENT_DATE_SCORE = 0.5;

/** The terms are in percentage points of payout rate. */
export type DateTerms = { digit: number; weekday: number; repeatedDigit: number };

/** `weekday` is 0 on Sunday. `repeatedDigit` is true on day 11, on day 22, and when the day equals the month. */
export type DateKeys = { digit: number; weekday: number; repeatedDigit: boolean };

const COEFFICIENTS: DateTerms = { digit: 0.5, weekday: 0.15, repeatedDigit: 0.3 };

export function getDateKeys(date: string): DateKeys {
  const time = new Date(date);
  const day = time.getUTCDate();
  return {
    digit: day % 10,
    weekday: time.getUTCDay(),
    repeatedDigit: day === 11 || day === 22 || day === time.getUTCMonth() + 1,
  };
}

export function getAgeInDays(date: string, targetDate: string): number {
  return (Date.parse(targetDate) - Date.parse(date)) / DAY_MS;
}

/** Returns the days from which `group` is forecast for `targetDate`. `days` and the result are newest first. */
export function selectForecastDays(days: DayTotals[], targetDate: string, group: ForecastGroup): DayTotals[] {
  return days.filter(({ date, sums }) => date < targetDate && sums[group]).slice(0, MAX_FORECAST_DAYS);
}

/** Players know a hall's event days, so games reveal those days with less noise than results do. */
export function calculateDateTerms(days: DayTotals[], targetDate: string, group: ForecastGroup): DateTerms {
  const samples = selectForecastDays(days, targetDate, group).flatMap(({ date, sums: { [group]: sums } }) =>
    sums ? { keys: getDateKeys(date), kiloGames: sums.games / sums.rowCount / 1000 } : [],
  );
  const meanKiloGames = sumValues(samples.map(({ kiloGames }) => kiloGames)) / samples.length;
  const targetKeys = getDateKeys(targetDate);

  function calculateTerm(term: keyof DateTerms): number {
    const deviations = samples
      .filter(({ keys }) => keys[term] === targetKeys[term])
      .map(({ kiloGames }) => kiloGames - meanKiloGames);
    return (COEFFICIENTS[term] * sumValues(deviations)) / (deviations.length + 1);
  }

  return {
    digit: calculateTerm('digit'),
    weekday: calculateTerm('weekday'),
    repeatedDigit: calculateTerm('repeatedDigit'),
  };
}

export function sumTerms(terms: Record<string, number>): number {
  return sumValues(Object.values(terms));
}
