import { SETTING_DISTRIBUTIONS } from '../estimates/hall-tendency.ts';
import { normalizeWeights } from '../estimates/probability.ts';
import { getVerdict } from '../estimates/verdict.ts';
import type { SlotModel } from '../models/machine-model.ts';
import { getBonusLikelihoods } from './bonus-likelihoods.ts';
import { deriveGrapeDenominator } from './grape-rate.ts';
import type { HallRow } from './hall-rows.ts';

export type UnitStatistics = HallRow & {
  modelId: string | null;
  /** Probabilities of settings 1-6 in a typical hall. Null unless the unit is an A-type with BB and RB. */
  probs: number[] | null;
  grapeDenominator: number | null;
  isLikelyHigh: boolean;
};

export function analyzeUnit(row: HallRow, model: SlotModel | undefined): UnitStatistics {
  const likelihoods = model ? getBonusLikelihoods(model, row) : null;
  const probs =
    likelihoods &&
    normalizeWeights(
      likelihoods.map((likelihood, index) => likelihood * SETTING_DISTRIBUTIONS.typical[index]),
    );
  return {
    ...row,
    modelId: model?.id ?? null,
    probs,
    grapeDenominator: model && probs ? deriveGrapeDenominator(model, row) : null,
    isLikelyHigh: probs !== null && getVerdict(probs, row.games) === 'keep',
  };
}
