import { describe, expect, it } from 'vitest';
import { getModel, models } from '../../test/catalog.ts';
import { estimateSettings } from '../estimates/index.ts';
import { analyzeHallRows } from './analyze-hall-rows.ts';

const AT_MODEL_NAME = 'L東京喰種';
const STRONG_BONUSES = { games: 8000, big: 36, reg: 38 };

function analyzeRows(rows) {
  return analyzeHallRows(
    rows.map((row, index) => ({
      unit: index + 1,
      modelName: 'マイジャグラーV',
      games: 8000,
      diff: 100,
      ...row,
    })),
    models,
  );
}

function analyzeDiffs(diffs, overrides) {
  return analyzeRows(diffs.map((diff) => ({ diff, ...overrides })));
}

describe('ranking', () => {
  it('shows a winning pooled payout beside a negative score', () => {
    const { ranking } = analyzeRows([{ diff: 2400 }, { games: 1000, diff: -600 }]);
    expect(ranking).toMatchObject([
      { score: -150, payoutRate: expect.closeTo(106.67), unitCount: 2, winCount: 1 },
    ]);
  });

  it('orders listed and unlisted models together by score', () => {
    const { ranking } = analyzeRows([
      {},
      { modelName: 'サンプル機', diff: 500 },
      { modelName: AT_MODEL_NAME, diff: -9 },
    ]);
    expect(ranking.map(({ modelId, modelName }) => modelId ?? modelName)).toEqual([
      'サンプル機',
      'my-juggler-v',
      'tokyo-ghoul',
    ]);
  });

  it('merges the spellings of one model', () => {
    expect(analyzeRows([{}, { modelName: 'SﾏｲｼﾞｬｸﾞﾗｰV' }]).ranking).toMatchObject([{ unitCount: 2 }]);
  });

  it('marks a score as a small sample when only one of the units has a diff', () => {
    const otherRows = Array(20).fill({ modelName: AT_MODEL_NAME });
    const { ranking } = analyzeRows([{ diff: 4000 }, { diff: null }, { diff: null }, ...otherRows]);
    expect(ranking[0]).toMatchObject({ score: 500, unitCount: 3, isSmallSample: true });
  });

  it('measures the sample by all played units when none has a diff', () => {
    expect(analyzeDiffs([null, null, null]).ranking[0].isSmallSample).toBe(false);
  });

  it('leaves unplayed units out', () => {
    const unplayed = { games: 0, diff: 0 };
    const { ranking } = analyzeRows([{ diff: 800 }, unplayed, { ...unplayed, modelName: AT_MODEL_NAME }]);
    expect(ranking).toMatchObject([{ score: 100, unitCount: 1 }]);
  });
});

describe('likely high models', () => {
  it('includes an A-type whose units all have a high payoutRate', () => {
    expect(analyzeDiffs([2000, 2500, 1800, 2200]).ranking[0].isLikelyHigh).toBe(true);
  });

  it('excludes an AT machine with the same counts', () => {
    expect(analyzeDiffs([2000, 2500, 1800, 2200], { modelName: AT_MODEL_NAME }).ranking[0].isLikelyHigh).toBe(
      false,
    );
  });

  it('excludes a small sample', () => {
    expect(analyzeDiffs([9000]).ranking[0]).toMatchObject({ isSmallSample: true, isLikelyHigh: false });
  });

  it('excludes a model whose total is dominated by one outlier', () => {
    expect(analyzeDiffs([19_000, -500, -500, -500]).ranking[0].isLikelyHigh).toBe(false);
  });

  it('excludes a model with a missing diff', () => {
    expect(analyzeDiffs([3000, 3000, 3000, 3000, 3000, null]).ranking[0].isLikelyHigh).toBe(false);
  });
});

describe('units', () => {
  it("gives an A-type the estimator's probabilities for a typical hall", () => {
    const { probs } = estimateSettings(getModel('my-juggler-v'), {
      ...STRONG_BONUSES,
      koyaku: {},
      hallTendency: 'typical',
    });
    expect(analyzeRows([STRONG_BONUSES]).likelyHighUnits).toMatchObject([
      { probs: probs.map((probability) => expect.closeTo(probability, 9)) },
    ]);
  });

  it.each([
    ['an AT machine', { ...STRONG_BONUSES, modelName: AT_MODEL_NAME }],
    ['an AT machine counted in total games', { ...STRONG_BONUSES, modelName: 'ディスクアップ ULTRAREMIX' }],
    ['a unit without RB', { big: 36 }],
    ['8,000 games without a bonus', { big: 0, reg: 0 }],
  ])('gives no probabilities to %s', (_, row) => {
    expect(analyzeRows([row]).units[0].probs).toBeNull();
  });

  it('derives the grape rate that produced the diff', () => {
    const paidMedals = 36 * 240 + 38 * 96 + 1400 * 8 + (8000 / 7.298) * 3 + (8000 / 34.62) * 2;
    const [unit] = analyzeRows([{ ...STRONG_BONUSES, diff: Math.round(paidMedals) - 24_000 }]).units;
    expect(unit.grapeDenominator).toBeCloseTo(8000 / 1400);
  });

  it.each([
    ['a model without the constants', { modelName: 'マイジャグラーVI' }],
    ['a masked diff', { diff: 1 }],
  ])('derives no grape rate for %s', (_, row) => {
    expect(analyzeRows([{ ...STRONG_BONUSES, ...row }]).units[0].grapeDenominator).toBeNull();
  });
});

describe('diff quality', () => {
  it.each([
    ['masked', [1, -1, 0]],
    ['masked', [...Array(12).fill(-1), ...Array(8).fill(900)]],
    ['largelyMissing', [900, null, null]],
    ['absent', [null, null, null]],
  ])('does not rank %s diffs', (quality, diffs) => {
    expect(analyzeDiffs(diffs)).toMatchObject({
      diffs: { quality },
      totals: { payoutRate: null },
      ranking: [{ score: null, payoutRate: null, winCount: null }],
    });
  });

  it('ranks by the known diffs when few are missing', () => {
    expect(analyzeDiffs([800, 800, 800, 800, null])).toMatchObject({
      diffs: { quality: 'partlyMissing', missingCount: 1 },
      ranking: [{ score: 100, unitCount: 5 }],
    });
  });

  it('still finds likely high units from BB and RB when diffs are masked', () => {
    expect(analyzeDiffs([1, -1, 0], STRONG_BONUSES).likelyHighUnits).toHaveLength(3);
  });
});

it('ignores the BB and RB of a model whose hall counter differs from the catalogue', () => {
  const model = getModel('evangelion-yakusoku-no-tobira');
  const rows = [{ unit: 1, modelName: model.name, games: 6000, diff: 100, big: 20, reg: 15 }];
  const countedModel = { ...model, hasHallCounterMismatch: false };
  expect(analyzeHallRows(rows, [countedModel]).units[0].probs).toHaveLength(6);
  expect(analyzeHallRows(rows, [model]).units[0].probs).toBeNull();
});
