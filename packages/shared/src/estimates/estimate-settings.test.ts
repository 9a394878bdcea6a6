import { describe, expect, it } from 'vitest';
import { getModel, slotModels } from '../../test/catalog.ts';
import { estimateSettings, getHighProbability, getSettingHints, normalizeWeights } from './index.ts';

const myJuggler = getModel('my-juggler-v');
const base = { games: 3000, big: 12, reg: 10, koyaku: {} };

function expectProbs(actual, expected) {
  expect(actual).toEqual(expected.map((value) => expect.closeTo(value, 9)));
}

function reweightProbs(model, probs, getWeight) {
  return normalizeWeights(
    probs.map((value, index) => value && value * getWeight(model.settings.indexOf(index + 1))),
  );
}

function getProbability(model, key, settingIndex) {
  return 1 / model.counters.find((counter) => counter.key === key).denominators[settingIndex];
}

function getStatuses(estimate) {
  return Object.fromEntries(estimate.evidence.map(({ counterKey, status }) => [counterKey, status]));
}

describe('reference values', () => {
  it.each([
    ['my-juggler-v', base, [12.7874, 14.9629, 19.0557, 20.6188, 19.2963, 13.2789], 'continue'],
    [
      'gogo-juggler-3',
      { games: 8000, big: 33, reg: 34, koyaku: { grape: 1345 } },
      [0.4287, 1.4995, 5.1228, 20.3149, 34.9642, 37.67],
      'keep',
    ],
    [
      'neo-im-juggler-ex',
      { games: 5000, big: 16, reg: 8, koyaku: { grape: 820 } },
      [48.8377, 32.4683, 10.922, 6.7032, 0.8594, 0.2094],
      'quit',
    ],
  ])('matches %s to 0.001 points', (id, snapshot, percentages, verdict) => {
    expect(estimateSettings(getModel(id), snapshot)).toMatchObject({
      probs: percentages.map((percentage) => expect.closeTo(percentage / 100, 5)),
      verdict,
    });
  });
});

describe('trials', () => {
  it('counts a koyaku over the games after startCounts by default', () => {
    const snapshot = { ...base, koyaku: { grape: 175 } };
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
    const estimate = estimateSettings(myJuggler, { ...base, startCounts: { games: 2000, big: 8, reg: 6 } });
    expectProbs(estimate.probs, estimateSettings(myJuggler, base).probs);
  });

  it('multiplies trialsPerBig by the own BIG count', () => {
    const snapshot = { ...base, koyaku: { bigWatermelon: 2 }, startCounts: { games: 2000, big: 8, reg: 6 } };
    expect(estimateSettings(getModel('hanahana-houou-tensho'), snapshot).evidence).toContainEqual(
      expect.objectContaining({ counterKey: 'bigWatermelon', trials: 24 * 4 }),
    );
  });

  it('leaves unobservedBig out of the trials in BIG', () => {
    const snapshot = { ...base, koyaku: { bigWatermelon: 2 }, unobservedBig: 9 };
    expect(estimateSettings(getModel('hanahana-houou-tensho'), snapshot).evidence).toContainEqual(
      expect.objectContaining({ counterKey: 'bigWatermelon', trials: 24 * 3 }),
    );
  });

  it('rejects an unobservedBig above the own BIG count', () => {
    expect(() => estimateSettings(myJuggler, { ...base, unobservedBig: 13 })).toThrow(
      'unobservedBig (13) exceeds own big (12)',
    );
  });
});

describe('omitted koyaku', () => {
  it('reports no evidence for a koyaku that was not counted', () => {
    expect(getStatuses(estimateSettings(myJuggler, base))).toEqual({ big: 'used', reg: 'used' });
  });

  it('ignores one accidental cherry in 3,000 games', () => {
    expectProbs(
      estimateSettings(myJuggler, { ...base, koyaku: { cherry: 1 } }).probs,
      estimateSettings(myJuggler, base).probs,
    );
  });

  it('reports an implausible count as an outlier', () => {
    expect(getStatuses(estimateSettings(myJuggler, { ...base, koyaku: { grape: 0 } })).grape).toBe('outlier');
  });

  it('never treats a bonus count as an outlier', () => {
    expect(getStatuses(estimateSettings(myJuggler, { ...base, big: 100 })).big).toBe('used');
  });
});

describe('missing settings', () => {
  const model = slotModels.find(({ settings }) => settings.join() === '1,2,5,6');

  it('renormalises the distribution over the settings that exist', () => {
    const { probs } = estimateSettings(model, {
      games: 0,
      big: 0,
      reg: 0,
      koyaku: {},
      hallTendency: 'typical',
    });
    expectProbs(probs, normalizeWeights([25, 29, 0, 0, 4, 1]));
  });

  it('aligns payout rates with the settings that exist', () => {
    const { expectedPayoutRate } = estimateSettings(model, { games: 0, big: 0, reg: 0, koyaku: {} });
    expect(expectedPayoutRate).toBeCloseTo(model.payoutRates.reduce((total, rate) => total + rate) / 4);
  });
});

describe('subsets', () => {
  it('adds only the typed REGs of exhaustive subsets', () => {
    const getShare = (key, index) =>
      getProbability(myJuggler, key, index) / getProbability(myJuggler, 'reg', index);
    const expected = reweightProbs(
      myJuggler,
      estimateSettings(myJuggler, base).probs,
      (index) => getShare('soloReg', index) ** 6 * getShare('cherryReg', index) ** 2,
    );
    expectProbs(
      estimateSettings(myJuggler, { ...base, koyaku: { soloReg: 6, cherryReg: 2 } }).probs,
      expected,
    );
  });

  it("adds the complement within the own parent count for a parent's only subset", () => {
    const model = getModel('sengoku-otome-5');
    const snapshot = {
      games: 3000,
      big: 10,
      reg: 0,
      koyaku: {},
      startCounts: { games: 1000, big: 3, reg: 0 },
    };
    const expected = reweightProbs(model, estimateSettings(model, snapshot).probs, (index) => {
      const share = getProbability(model, 'otomeBonus', index) / getProbability(model, 'firstHit', index);
      return share ** 2 * (1 - share) ** 5;
    });
    expectProbs(estimateSettings(model, { ...snapshot, koyaku: { otomeBonus: 2 } }).probs, expected);
  });
});

describe('correlated counters', () => {
  const model = getModel('kabaneri');
  const snapshot = { games: 4000, big: 20, reg: 0, koyaku: { stFirstHit: 12 } };

  it('uses exactly one member of a group', () => {
    expect(Object.values(getStatuses(estimateSettings(model, snapshot))).sort()).toEqual([
      'correlated',
      'used',
    ]);
  });

  it('prefers the parent when the other member has few trials', () => {
    const estimate = estimateSettings(model, {
      ...snapshot,
      koyaku: { stFirstHit: 1 },
      koyakuGames: { stFirstHit: 200 },
    });
    expect(getStatuses(estimate)).toEqual({ firstHit: 'used', stFirstHit: 'correlated' });
  });
});

it('ignores reg on a model whose gameBasis is normalGames', () => {
  const model = getModel('kabaneri');
  expectProbs(estimateSettings(model, base).probs, estimateSettings(model, { ...base, reg: 0 }).probs);
});

describe('distribution and hints', () => {
  const hintModel = slotModels.find(
    (model) =>
      model.counters.some(({ key }) => key === 'bell') &&
      getSettingHints(model).some((hint) => hint.allowedSettings.join() === '6'),
  );
  const sixHint = getSettingHints(hintModel).find((hint) => hint.allowedSettings.join() === '6');

  it('returns localPrior as probs with default inputs', () => {
    const { probs, localPrior } = estimateSettings(myJuggler, base);
    expect(probs).toEqual(localPrior);
  });

  it('weights localPrior by the hall tendency', () => {
    const { probs, localPrior } = estimateSettings(myJuggler, { ...base, hallTendency: 'high' });
    expectProbs(
      probs,
      reweightProbs(myJuggler, localPrior, (index) => [14, 20, 24, 22, 12, 8][index]),
    );
  });

  it('lets settingDistribution override hallTendency', () => {
    const { probs, localPrior } = estimateSettings(myJuggler, {
      ...base,
      hallTendency: 'low',
      settingDistribution: [2, 2, 2, 2, 2, 2],
    });
    expectProbs(probs, localPrior);
  });

  it('returns the typical estimate beside the selected one', () => {
    const { probs, verdict } = estimateSettings(myJuggler, { ...base, hallTendency: 'typical' });
    expect(estimateSettings(myJuggler, base).typicalHallEstimate).toEqual({ probs, verdict });
  });

  it('applies a hint whose settings have underflowed in localPrior', () => {
    const snapshot = { games: 5_000_000, big: 0, reg: 0, koyaku: {}, settingHintIds: [sixHint.id] };
    expect(estimateSettings(hintModel, snapshot).probs).toEqual([0, 0, 0, 0, 0, 1]);
  });

  it('reports a starting P(≥4) of 0.6 for a model without setting 3', () => {
    const model = slotModels.find(({ settings }) => settings.join() === '1,2,4,5,6');
    expect(estimateSettings(model, base).startingHighProbability).toBeCloseTo(0.6);
  });

  it('raises P(≥4) with each additional REG', () => {
    const [before, after] = [10, 11].map((reg) =>
      getHighProbability(estimateSettings(myJuggler, { ...base, reg }).probs),
    );
    expect(after).toBeGreaterThan(before);
  });
});

describe('evidence', () => {
  it.each([
    [16, 'high'],
    [10, 'neutral'],
    [4, 'low'],
  ])('rates %i REG in 3,000 games as %s', (reg, direction) => {
    expect(estimateSettings(myJuggler, { ...base, reg }).evidence[1].direction).toBe(direction);
  });

  it('lists every setting that shares the nearest rate', () => {
    expect(
      estimateSettings(getModel('im-juggler-ex'), { ...base, reg: 14 }).evidence[1].nearestSettings,
    ).toEqual([5, 6]);
  });
});
