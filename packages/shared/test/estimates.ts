import { expect } from 'vitest';
import { normalizeWeights } from '../src/estimates/index.ts';

export const BASE_COUNTS = { games: 3000, big: 12, reg: 10, koyaku: {} };
export const NO_COUNTS = { games: 0, big: 0, reg: 0, koyaku: {} };

export function expectProbs(actual, expected) {
  expect(actual).toEqual(expected.map((value) => expect.closeTo(value, 9)));
}

/** Multiplies each non-zero value of `probs` by `getWeight(settingIndex)` and renormalises. */
export function reweightProbs(model, probs, getWeight) {
  return normalizeWeights(
    probs.map((value, index) => value && value * getWeight(model.settings.indexOf(index + 1))),
  );
}
