import { describe, expect, it } from 'vitest';
import { getModel, slotModels } from '../../test/catalog.ts';
import { estimateSettings, getHighProbability, hasInformativeCounter, normalizeWeights } from './index.ts';

const myJuggler = getModel('my-juggler-v');
const base = { games: 3000, big: 12, reg: 10, koyaku: {} };
const NO_COUNTS = { games: 0, big: 0, reg: 0, koyaku: {} };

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
    ['my-juggler-v', base, [12.7874, 14.9629, 19.0557, 20.6188, 19.2963, 13.2789]],
    [
      'gogo-juggler-3',
      { games: 8000, big: 33, reg: 34, koyaku: { grape: 1345 } },
      [0.4287, 1.4995, 5.1228, 20.3149, 34.9642, 37.67],
    ],
    [
      'neo-im-juggler-ex',
      { games: 5000, big: 16, reg: 8, koyaku: { grape: 820 } },
      [48.8377, 32.4683, 10.922, 6.7032, 0.8594, 0.2094],
    ],
  ])('matches the localPrior of %s to 0.001 points', (id, snapshot, percentages) => {
    expect(estimateSettings(getModel(id), snapshot).localPrior).toEqual(
      percentages.map((percentage) => expect.closeTo(percentage / 100, 5)),
    );
  });

  it.each([
    ['my-juggler-v', base, [19.52, 26.49, 38.39, 10.07, 4.71, 0.81], 'continue', 'weak'],
    [
      'gogo-juggler-3',
      { games: 8000, big: 33, reg: 34, koyaku: { grape: 1345 } },
      [1.9, 7.72, 30.01, 28.85, 24.83, 6.69],
      'keep',
      'strong',
    ],
    ['valvrave-2', { games: 900, big: 2 }, [47.98, 44.01, 0, 5.34, 2, 0.67], 'quit', 'weak'],
    [
      'king-hanahana',
      {
        games: 5000,
        big: 20,
        reg: 15,
        hintCounts: { 'side-lamp': { yellow: 6, red: 6, blue: 2, green: 1 } },
      },
      [0.84, 62.98, 2.71, 32.12, 0.46, 0.88],
      'continue',
      'moderate',
    ],
    [
      'tokyo-ghoul',
      {
        games: 3200,
        big: 10,
        hintCounts: {
          'at-end-screen': { kaneki: 5, fueguchi: 2, 'kaneki-touka': 1 },
          'spirit-world-games': { '10g': 4, '30g': 2 },
        },
      },
      [0, 0, 0, 66.82, 24.89, 8.28],
      'keep',
      'strong',
    ],
  ])(
    'matches the default estimate of %s to 0.01 points',
    (id, input, percentages, verdict, evidenceStrength) => {
      expect(estimateSettings(getModel(id), { ...NO_COUNTS, ...input })).toMatchObject({
        probs: percentages.map((percentage) => expect.closeTo(percentage / 100, 4)),
        verdict,
        evidenceStrength,
      });
    },
  );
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
});

describe('100 REG in 3,000 games', () => {
  const estimate = estimateSettings(myJuggler, { ...base, reg: 100 });

  it('names the mistyped counter', () => {
    expect(getStatuses(estimate)).toEqual({ big: 'used', reg: 'mistyped' });
  });

  it('gives the verdict undecided', () => {
    expect(estimate.verdict).toBe('undecided');
  });

  it('is no evidence of a high setting', () => {
    expect(estimate.evidenceStrength).toBe('weak');
  });

  it('still enters localPrior', () => {
    expect(estimate.localPrior[5]).toBeGreaterThan(0.99);
  });
});

describe('a streaky counter', () => {
  const model = getModel('king-pulsar');
  const estimate = estimateSettings(model, { ...NO_COUNTS, games: 3000, big: 100 });

  it('leaves probs unchanged', () => {
    expectProbs(estimate.probs, estimateSettings(model, NO_COUNTS).probs);
  });

  it('enters localPrior', () => {
    expect(getHighProbability(estimate.localPrior)).toBeGreaterThan(0.99);
  });

  it('is never mistyped', () => {
    expect(getStatuses(estimate)).toEqual({ firstHit: 'streaky' });
  });

  it('is not informative', () => {
    expect([model, myJuggler].map(hasInformativeCounter)).toEqual([false, true]);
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
    const { expectedPayoutRate } = estimateSettings(model, { ...NO_COUNTS, hallTendency: 'uniform' });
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

describe('distribution', () => {
  it.each([
    ['my-juggler-v', [25, 29, 33, 8, 4, 1]],
    ['king-hanahana', [25, 29, 33, 8, 4, 1]],
    ['shin-hanabi', [36, 33, 0, 0, 1.5, 0.5]],
    ['tokyo-ghoul', [36, 33, 25, 4, 1.5, 0.5]],
  ])('starts %s at its default distribution', (id, shares) => {
    expectProbs(estimateSettings(getModel(id), NO_COUNTS).probs, normalizeWeights(shares));
  });

  it.each([500, 3000, 8000])("gives no model keep on its lowest setting's counts after %i games", (games) => {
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

  it.each([
    ['12 BIG in 3,000 games', base, 0],
    ['2 REG in 300 games', { ...base, games: 300, big: 1, reg: 2 }, 1],
  ])('names no nearest setting for %s', (_, snapshot, counterIndex) => {
    expect(estimateSettings(myJuggler, snapshot).evidence[counterIndex].nearestSettings).toEqual([]);
  });

  it('rates evidence against a high setting as strong too', () => {
    expect(estimateSettings(myJuggler, { ...base, big: 8, reg: 3 }).evidenceStrength).toBe('strong');
  });

  it('lists every setting that shares the nearest rate', () => {
    expect(
      estimateSettings(getModel('im-juggler-ex'), { ...base, reg: 14 }).evidence[1].nearestSettings,
    ).toEqual([5, 6]);
  });
});
