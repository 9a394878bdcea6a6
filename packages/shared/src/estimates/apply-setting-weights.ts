import { normalizeWeights } from './probability.ts';

export const MIN_SETTING_WEIGHT = 0.8;
export const MAX_SETTING_WEIGHT = 1.25;

/** Multiplies `probs` by the clamped `weights` and renormalises. An excluded setting stays at 0. */
export function applySettingWeights(probs: number[], weights: number[]): number[] {
  const clampedWeights = weights.map((weight) =>
    Math.min(MAX_SETTING_WEIGHT, Math.max(MIN_SETTING_WEIGHT, weight)),
  );
  return normalizeWeights(
    probs.map((probability, settingIndex) => probability * clampedWeights[settingIndex]),
  );
}
