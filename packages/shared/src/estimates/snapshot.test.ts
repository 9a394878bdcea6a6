import { expect, it } from 'vitest';
import { getModel } from '../../test/catalog.ts';
import { BASE_COUNTS, expectProbs } from '../../test/estimates.ts';
import { estimateSettings } from './index.ts';

const myJuggler = getModel('my-juggler-v');

it('counts a koyaku over the games after startCounts by default', () => {
  const snapshot = { ...BASE_COUNTS, koyaku: { grape: 175 } };
  const implicit = estimateSettings(myJuggler, {
    ...snapshot,
    startCounts: { games: 2000, big: 8, reg: 6 },
  });
  expectProbs(
    implicit.probs,
    estimateSettings(myJuggler, { ...snapshot, koyakuGames: { grape: 1000 } }).probs,
  );
});

it('counts BIG and REG over all games regardless of startCounts', () => {
  const estimate = estimateSettings(myJuggler, {
    ...BASE_COUNTS,
    startCounts: { games: 2000, big: 8, reg: 6 },
  });
  expectProbs(estimate.probs, estimateSettings(myJuggler, BASE_COUNTS).probs);
});

it('multiplies trialsPerBig by the own BIG count', () => {
  const snapshot = {
    ...BASE_COUNTS,
    koyaku: { bigWatermelon: 2 },
    startCounts: { games: 2000, big: 8, reg: 6 },
  };
  expect(estimateSettings(getModel('hanahana-houou-tensho'), snapshot).evidence).toContainEqual(
    expect.objectContaining({ counterKey: 'bigWatermelon', trials: 24 * 4 }),
  );
});

it('leaves unobservedBig out of the trials in BIG', () => {
  const snapshot = { ...BASE_COUNTS, koyaku: { bigWatermelon: 2 }, unobservedBig: 9 };
  expect(estimateSettings(getModel('hanahana-houou-tensho'), snapshot).evidence).toContainEqual(
    expect.objectContaining({ counterKey: 'bigWatermelon', trials: 24 * 3 }),
  );
});

it('rejects an unobservedBig above the own BIG count', () => {
  expect(() => estimateSettings(myJuggler, { ...BASE_COUNTS, unobservedBig: 13 })).toThrow(
    'unobservedBig (13) exceeds own big (12)',
  );
});
