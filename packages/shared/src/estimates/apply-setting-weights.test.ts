import { expect, it } from 'vitest';
import { applySettingWeights } from './apply-setting-weights.ts';

it('clamps weights to 0.8-1.25', () => {
  const probs = applySettingWeights([0.5, 0, 0, 0, 0, 0.5], [-3, 1, 1, 1, 1, 100]);
  expect(probs[5]).toBeCloseTo(1.25 / 2.05);
});

it('keeps an excluded setting at 0', () => {
  expect(applySettingWeights([0, 0, 0, 0, 0, 1], [1.25, 1, 1, 1, 1, 0.8])).toEqual([0, 0, 0, 0, 0, 1]);
});
