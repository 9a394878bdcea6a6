import { describe, expect, it } from 'vitest';
import { getModel } from '../../test/catalog.ts';
import { BASE_COUNTS, expectProbs, NO_COUNTS, reweightProbs } from '../../test/estimates.ts';
import { estimateSettings, getHighProbability, hasInformativeCounter } from './index.ts';

const myJuggler = getModel('my-juggler-v');

function getProbability(model, key, settingIndex) {
  return 1 / model.counters.find((counter) => counter.key === key).denominators[settingIndex];
}

function getStatuses(estimate) {
  return Object.fromEntries(estimate.evidence.map(({ counterKey, status }) => [counterKey, status]));
}

describe('omitted koyaku', () => {
  it('reports no evidence for a koyaku that was not counted', () => {
    expect(getStatuses(estimateSettings(myJuggler, BASE_COUNTS))).toEqual({ big: 'used', reg: 'used' });
  });

  it('ignores one accidental cherry in 3,000 games', () => {
    expectProbs(
      estimateSettings(myJuggler, { ...BASE_COUNTS, koyaku: { cherry: 1 } }).probs,
      estimateSettings(myJuggler, BASE_COUNTS).probs,
    );
  });

  it('reports an implausible count as an outlier', () => {
    expect(getStatuses(estimateSettings(myJuggler, { ...BASE_COUNTS, koyaku: { grape: 0 } })).grape).toBe(
      'outlier',
    );
  });
});

describe('100 REG in 3,000 games', () => {
  const estimate = estimateSettings(myJuggler, { ...BASE_COUNTS, reg: 100 });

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

describe('subsets', () => {
  it('ignores the REGs that are counted in none of the sibling subsets', () => {
    const getShare = (key, index) =>
      getProbability(myJuggler, key, index) / getProbability(myJuggler, 'reg', index);
    const expected = reweightProbs(
      myJuggler,
      estimateSettings(myJuggler, BASE_COUNTS).probs,
      (index) => getShare('soloReg', index) ** 6 * getShare('cherryReg', index) ** 2,
    );
    expectProbs(
      estimateSettings(myJuggler, { ...BASE_COUNTS, koyaku: { soloReg: 6, cherryReg: 2 } }).probs,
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
  expectProbs(
    estimateSettings(model, BASE_COUNTS).probs,
    estimateSettings(model, { ...BASE_COUNTS, reg: 0 }).probs,
  );
});
