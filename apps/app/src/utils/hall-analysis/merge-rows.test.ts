import { mergeRows } from './merge-rows';

const EARLIER_ROW = { unit: 1, modelName: 'Alpha', games: 5000, diff: null, big: 20, reg: 15 };

it('keeps the earlier model for a row without one', () => {
  expect(mergeRows([EARLIER_ROW], [{ ...EARLIER_ROW, modelName: '' }])).toEqual([EARLIER_ROW]);
});

it('combines the counts of two sources with equal games', () => {
  expect(mergeRows([EARLIER_ROW], [{ unit: 1, modelName: 'Alpha', games: 5000, diff: 300 }])).toEqual([
    { ...EARLIER_ROW, diff: 300 },
  ]);
});

it('drops the earlier counts when the games differ', () => {
  const laterRow = { unit: 1, modelName: 'Alpha', games: 7000, diff: 300 };
  expect(mergeRows([EARLIER_ROW], [laterRow])).toEqual([laterRow]);
});
