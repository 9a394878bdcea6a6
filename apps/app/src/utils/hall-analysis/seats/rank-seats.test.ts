import models from '@rokuscope/shared/data/models.json';
import { rankSeats } from './rank-seats';

const CATALOG_MODEL = models.find(({ id }) => id === 'monkey-turn-v');
const AT_CEILING = { id: 'at', event: 'at', countUnit: 'games', limit: 1000, isRewardDeferred: false };
const BONUS_CEILING = { ...AT_CEILING, id: 'bonus', event: 'bonus', limit: 300 };
const CZ_CEILING = { id: 'cz', event: 'cz', countUnit: 'games', limit: 300, isRewardDeferred: false };
const MISSES_CEILING = { id: 'misses', countUnit: 'misses', limit: 6, isRewardDeferred: true };

function rankCounts(ceilings, ...counts) {
  const seats = counts.map((count, index) => ({ unit: index + 1, ceilingCount: 0, misses: 0, ...count }));
  return rankSeats({ ...CATALOG_MODEL, ceilings }, seats, () => ({}));
}

it('ignores a shorter ceiling that the count has long passed', () => {
  expect(rankCounts([AT_CEILING, BONUS_CEILING], { ceilingCount: 500 })).toMatchObject([
    { distance: { ceiling: AT_CEILING, remaining: 500 } },
  ]);
});

it.each([
  ['ignores a CZ ceiling beside an AT ceiling', [AT_CEILING, CZ_CEILING], 750],
  ['uses a CZ ceiling that is the only one', [CZ_CEILING], 50],
])('%s', (_, ceilings, remaining) => {
  expect(rankCounts(ceilings, { ceilingCount: 250 })).toMatchObject([{ distance: { remaining } }]);
});

it('keeps a passed ceiling whose reward is deferred', () => {
  expect(rankCounts([{ ...AT_CEILING, isRewardDeferred: true }], { ceilingCount: 1400 })).toMatchObject([
    { distance: { remaining: 0 } },
  ]);
});

it.each([
  [6, 'distance'],
  [7, 'implausible'],
])('classifies %i misses against a limit of 6 as %s', (misses, kind) => {
  expect(rankCounts([AT_CEILING, MISSES_CEILING], { misses })).toMatchObject([{ kind }]);
});

it('ranks an implausible seat below a seat with a count of 0', () => {
  expect(rankCounts([AT_CEILING], { ceilingCount: 5000 }, { ceilingCount: 0 })).toMatchObject([
    { kind: 'distance' },
    { kind: 'implausible' },
  ]);
});
