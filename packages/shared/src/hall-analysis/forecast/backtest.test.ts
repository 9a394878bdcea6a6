import { expect, it } from 'vitest';
import { models } from '../../../test/catalog.ts';
import { getModelMatcher } from '../match-model-name.ts';
import { runToCompletion } from '../run-to-completion.ts';
import { backtestForecast } from './backtest.ts';
import { summarizeHallDay } from './day-totals.ts';

/** Creates one day per entry of `diffs`, from May 1. Unit 2 has that diff, and unit 1 has its negation. */
function runBacktest(diffs) {
  const days = diffs.map((diff, index) => {
    const rows = [
      { unit: 1, modelName: 'Alpha', games: 5000, diff: -diff },
      { unit: 2, modelName: 'Beta', games: 5000, diff },
    ];
    return summarizeHallDay(`2026-05-${String(index + 1).padStart(2, '0')}`, rows, getModelMatcher(models));
  });
  return runToCompletion(backtestForecast(days.reverse(), 'other', models));
}

it.each([
  [1, 13],
  [13, 1],
])('with %i days, reports %i missing days', (dayCount, missingDayCount) => {
  expect(runBacktest(Array(dayCount).fill(500))).toEqual({ status: 'tooFewDays', missingDayCount });
});

it('reports top units that beat their group every day', () => {
  expect(runBacktest(Array(14).fill(500))).toEqual({
    status: 'aboveMean',
    dayCount: 7,
    betterDayCount: 7,
    topMeanDiff: 500,
    groupMeanDiff: 0,
    topWinShare: 1,
  });
});

it('reports top units that were below their group every day', () => {
  expect(runBacktest([...Array(7).fill(5000), ...Array(7).fill(-100)]).status).toBe('belowMean');
});

it("does not use a day's own result to pick its units", () => {
  expect(runBacktest([...Array(13).fill(100), -7600]).topMeanDiff).toBe(-1000);
});

it('reports a small gain with a large variance as withinChance', () => {
  const diffs = [...Array(7).fill(5000), 900, -800, 900, -800, 900, -800, 900];
  expect(runBacktest(diffs).status).toBe('withinChance');
});
