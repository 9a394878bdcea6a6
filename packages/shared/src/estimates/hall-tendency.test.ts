import { describe, expect, it } from 'vitest';
import { getModel, slotModels } from '../../test/catalog.ts';
import { BASE_COUNTS, expectProbs, NO_COUNTS, reweightProbs } from '../../test/estimates.ts';
import { estimateSettings, normalizeWeights } from './index.ts';

const myJuggler = getModel('my-juggler-v');

it.each([
  ['my-juggler-v', [25, 29, 33, 8, 4, 1]],
  ['king-hanahana', [25, 29, 33, 8, 4, 1]],
  ['shin-hanabi', [36, 33, 0, 0, 1.5, 0.5]],
  ['tokyo-ghoul', [36, 33, 25, 4, 1.5, 0.5]],
])('starts %s at its default distribution', (id, shares) => {
  expectProbs(estimateSettings(getModel(id), NO_COUNTS).probs, normalizeWeights(shares));
});

it.each([500, 3000, 8000])(
  "returns keep for no model at its lowest setting's expected counts after %i games",
  (games) => {
    const keptModels = slotModels.filter((model) => {
      const bonusCounts = model.counters
        .filter(({ role }) => role !== 'koyaku')
        .map(({ role, denominators }) => [role, Math.round(games / denominators[0])]);
      return (
        estimateSettings(model, { ...NO_COUNTS, games, ...Object.fromEntries(bonusCounts) }).verdict ===
        'keep'
      );
    });
    expect(keptModels.map(({ id }) => id)).toEqual([]);
  },
);

it('weights localPrior by the hall tendency', () => {
  const { probs, localPrior } = estimateSettings(myJuggler, { ...BASE_COUNTS, hallTendency: 'high' });
  expectProbs(
    probs,
    reweightProbs(myJuggler, localPrior, (index) => [14, 20, 24, 22, 12, 8][index]),
  );
});

it('lets settingDistribution override hallTendency', () => {
  const { probs, localPrior } = estimateSettings(myJuggler, {
    ...BASE_COUNTS,
    hallTendency: 'low',
    settingDistribution: [2, 2, 2, 2, 2, 2],
  });
  expectProbs(probs, localPrior);
});

describe('missing settings', () => {
  const model = slotModels.find(({ settings }) => settings.join() === '1,2,5,6');

  it('renormalises the distribution over the settings that exist', () => {
    const { probs } = estimateSettings(model, { ...NO_COUNTS, hallTendency: 'typical' });
    expectProbs(probs, normalizeWeights([25, 29, 0, 0, 4, 1]));
  });

  it('aligns payout rates with the settings that exist', () => {
    const { expectedPayoutRate } = estimateSettings(model, { ...NO_COUNTS, hallTendency: 'uniform' });
    expect(expectedPayoutRate).toBeCloseTo(model.payoutRates.reduce((total, rate) => total + rate) / 4);
  });
});
