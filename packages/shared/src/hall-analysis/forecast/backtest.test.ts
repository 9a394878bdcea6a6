import { expect, it } from 'vitest';
import { models } from '../../../test/catalog.ts';
import { getModelMatcher } from '../match-model-name.ts';
import { runToCompletion } from '../run-to-completion.ts';
import { backtestForecast } from './backtest.ts';
import { summarizeHallDay } from './day-totals.ts';

/** Unit 2 has each of `diffs` in turn, from May 1, and unit 1 the opposite. */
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
])('with %i days, asks for %i more', (dayCount, missingDayCount) => {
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

it('reports top units that fell short every day', () => {
  expect(runBacktest([...Array(7).fill(5000), ...Array(7).fill(-100)]).status).toBe('belowMean');
});

it("does not use a day's own result to pick its units", () => {
  expect(runBacktest([...Array(13).fill(100), -7600]).topMeanDiff).toBe(-1000);
});

it('attributes a small gain amid large swings to chance', () => {
  const diffs = [...Array(7).fill(5000), 900, -800, 900, -800, 900, -800, 900];
  expect(runBacktest(diffs).status).toBe('withinChance');
});
