import { expect, it } from 'vitest';
import { getModel, models } from '../../test/catalog.ts';
import { createRandom, sampleSetting, simulateHallDay } from '../../test/simulate-hall.js';
import { getHighProbability, sumValues } from '../estimates/index.ts';
import { fitSettingDistribution } from './fit-setting-distribution.ts';

const JUGGLER_ROW = { unit: 1, modelName: 'マイジャグラーV', games: 8000, diff: null, big: 36, reg: 38 };
const OTHER_ROW = { ...JUGGLER_ROW, modelName: 'キングハナハナ-30' };

it.each([[[0.6, 0.3, 0.08, 0.01, 0.005, 0.005]], [[0.1, 0.15, 0.25, 0.2, 0.15, 0.15]]])(
  'recovers the share of high settings in a hall with shares %j',
  (shares) => {
    const random = createRandom(20_270_108);
    const days = Array.from({ length: 14 }, () =>
      simulateHallDay(random, [[getModel('my-juggler-v'), 100]], () => sampleSetting(random, shares)),
    );
    const error =
      getHighProbability(fitSettingDistribution(days, models).shares) - getHighProbability(shares);
    expect(Math.abs(error)).toBeLessThan(0.1);
  },
);

it('stays near the typical 13% after one strong unit', () => {
  expect(getHighProbability(fitSettingDistribution([[JUGGLER_ROW]], models).shares)).toBeCloseTo(0.17, 2);
});

it('returns positive shares that sum to 1 for one-sided data', () => {
  const { shares } = fitSettingDistribution([Array(500).fill(JUGGLER_ROW)], models);
  expect(Math.min(...shares)).toBeGreaterThan(0);
  expect(sumValues(shares)).toBeCloseTo(1, 9);
});

it('counts only the days that have a Juggler', () => {
  expect(fitSettingDistribution([[JUGGLER_ROW], [OTHER_ROW], [JUGGLER_ROW]], models).dayCount).toBe(2);
});

it('reads no further day after 2,000 rows', () => {
  expect(fitSettingDistribution(Array(30).fill(Array(500).fill(JUGGLER_ROW)), models).dayCount).toBe(4);
});

it.each([
  ['another A-type', OTHER_ROW],
  ['a Juggler without RB', { ...JUGGLER_ROW, reg: undefined }],
  ['an unplayed Juggler', { ...JUGGLER_ROW, games: 0, big: 0, reg: 0 }],
])('returns null for only %s', (_, row) => {
  expect(fitSettingDistribution([[row]], models)).toBeNull();
});
