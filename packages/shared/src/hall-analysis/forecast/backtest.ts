import { sumValues } from '../../estimates/probability.ts';
import type { MachineModel } from '../../models/machine-model.ts';
import type { DayTotals, ForecastGroup } from './day-totals.ts';
import { fitHallDistribution, forecastFromHistory, type Forecast } from './forecast-units.ts';

/** How the forecast's top units did on past days of one hall. Diffs are in medals per unit and day. */
export type Backtest =
  | { status: 'tooFewDays'; missingDayCount: number }
  | {
      status: 'aboveMean' | 'belowMean' | 'withinChance';
      dayCount: number;
      /** The days on which the top units' mean diff exceeded the group's. */
      betterDayCount: number;
      topMeanDiff: number;
      groupMeanDiff: number;
      /** The share of the top units whose diff was positive. */
      topWinShare: number;
    };

type ScoredDay = { topDiffs: number[]; groupMeanDiff: number };

const TOP_SHARE = 0.05;
const MIN_EARLIER_DAYS = 7;
const MIN_SCORED_DAYS = 7;
const MAX_SCORED_DAYS = 30;

/** The critical value of Student's t for a two-sided 5% test with MIN_SCORED_DAYS − 1 degrees of freedom. */
const MIN_STANDARD_ERRORS = 2.45;

function getMean(values: number[]): number {
  return sumValues(values) / values.length;
}

/** Returns null when none of the top units was played on `day`. */
function scoreDay(day: DayTotals, { units }: Forecast, group: ForecastGroup): ScoredDay | null {
  const topUnits = units.slice(0, Math.ceil(units.length * TOP_SHARE));
  const topModelKeys = new Map(topUnits.map(({ unit, modelKey }) => [unit, modelKey]));
  const groupDiffs: number[] = [];
  const topDiffs: number[] = [];
  for (const model of day.models.filter(({ sums }) => sums[group])) {
    model.diffs.forEach((diff, index) => {
      if (diff === null || model.games[index] === 0) return;
      groupDiffs.push(diff);
      if (topModelKeys.get(model.units[index]) === model.modelKey) topDiffs.push(diff);
    });
  }
  return topDiffs.length === 0 ? null : { topDiffs, groupMeanDiff: getMean(groupDiffs) };
}

function summarizeScores(scoredDays: ScoredDay[]): Backtest {
  const gains = scoredDays.map(({ topDiffs, groupMeanDiff }) => getMean(topDiffs) - groupMeanDiff);
  const meanGain = getMean(gains);
  const standardError = Math.sqrt(getMean(gains.map((gain) => (gain - meanGain) ** 2)) / (gains.length - 1));
  const direction = meanGain > 0 ? 'aboveMean' : 'belowMean';
  const groupMeanDiff = getMean(scoredDays.map((day) => day.groupMeanDiff));
  return {
    status: Math.abs(meanGain) > MIN_STANDARD_ERRORS * standardError ? direction : 'withinChance',
    dayCount: scoredDays.length,
    betterDayCount: gains.filter((gain) => gain > 0).length,
    topMeanDiff: groupMeanDiff + meanGain,
    groupMeanDiff,
    topWinShare: getMean(scoredDays.flatMap(({ topDiffs }) => topDiffs.map((diff) => Number(diff > 0)))),
  };
}

/**
 * Forecasts each of the newest days from earlier days only, and compares the top units with their group.
 * `allDays` is newest first. Yields after each day, so that the caller can render between the steps.
 */
export function* backtestForecast(
  allDays: DayTotals[],
  group: ForecastGroup,
  models: MachineModel[],
): Generator<void, Backtest> {
  const days = allDays.filter(({ sums }) => sums[group]);
  const testDays = days
    .slice(0, -MIN_EARLIER_DAYS)
    .filter(({ hasReliableDiffs }) => hasReliableDiffs)
    .slice(0, MAX_SCORED_DAYS);
  // Fitting for each test day would be slow, so the distribution is fitted once, to the days before the oldest one.
  const fitDays = days.filter(({ date }) => date < (testDays.at(-1)?.date ?? ''));
  const fit = group === 'juggler' ? yield* fitHallDistribution(fitDays, models) : null;
  const history = { days, hallSettingDistribution: fit?.shares ?? null };

  const scoredDays: ScoredDay[] = [];
  for (const day of testDays) {
    yield;
    const forecast = forecastFromHistory(history, day.date, group, models);
    const scoredDay = forecast && scoreDay(day, forecast, group);
    if (scoredDay) scoredDays.push(scoredDay);
  }
  const missingDayCount = Math.max(0, MIN_EARLIER_DAYS - days.length) + MIN_SCORED_DAYS - scoredDays.length;
  return missingDayCount > 0 ? { status: 'tooFewDays', missingDayCount } : summarizeScores(scoredDays);
}
