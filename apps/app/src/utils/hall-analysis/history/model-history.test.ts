import { summarizeHallDay } from '@rokuscope/shared';
import { summarizeModels } from './model-history';

/** Each day has one unit with 8,000 games and the next of `diffs`. */
function summarizeDiffs(diffs) {
  const days = diffs.map((diff, index) =>
    summarizeHallDay(`2027-01-${20 - index}`, [{ unit: 1, modelName: 'Alpha', games: 8000, diff }], () => {}),
  );
  return summarizeModels(days)[0];
}

it('marks a mean diff as a small sample when most days have no diff', () => {
  expect(summarizeDiffs([3000, ...Array(9).fill(null)])).toMatchObject({
    totals: { meanDiff: 3000 },
    isSmallSample: true,
  });
});

it.each([300, null])('does not mark ten days with the diff %j as a small sample', (diff) => {
  expect(summarizeDiffs(Array(10).fill(diff)).isSmallSample).toBe(false);
});
