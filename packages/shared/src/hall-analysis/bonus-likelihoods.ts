import { expandLogWeights, getBinomialLogLikelihood, normalizeLogWeights } from '../estimates/probability.ts';
import { isAType, type SlotModel } from '../models/machine-model.ts';
import type { HallRow } from './hall-rows.ts';

/**
 * big + reg is treated as a data error when it differs from setting 1's expected count by more than a factor of
 * MAX_BONUS_FACTOR plus BONUS_MARGIN bonuses.
 */
const MAX_BONUS_FACTOR = 3;
const BONUS_MARGIN = 5;

export function isTotalGamesAType(model: SlotModel): boolean {
  return model.gameBasis === 'totalGames' && isAType(model);
}

/** True when a hall's data counter shows the same games, BB and RB that the catalogue describes. */
export function hasHallBonusCounts(model: SlotModel): boolean {
  return isTotalGamesAType(model) && !model.hasHallCounterMismatch;
}

/**
 * Returns the normalised likelihood of settings 1-6. Returns null unless hasHallBonusCounts(model) is true and the
 * row has games above 0 and plausible `big` and `reg` counts.
 */
export function getBonusLikelihoods(model: SlotModel, { games, big, reg }: HallRow): number[] | null {
  if (
    !hasHallBonusCounts(model) ||
    games === 0 ||
    big === undefined ||
    reg === undefined ||
    big + reg > games
  )
    return null;

  const logLikelihoods = model.settings.map(() => 0);
  let expectedCount = 0;
  for (const { role, denominators } of model.counters) {
    if (role === 'koyaku') continue;
    const count = role === 'big' ? big : reg;
    expectedCount += games / denominators[0];
    denominators.forEach((denominator, settingIndex) => {
      logLikelihoods[settingIndex] += getBinomialLogLikelihood(count, games, 1 / denominator);
    });
  }
  const isPlausible =
    big + reg >= expectedCount / MAX_BONUS_FACTOR - BONUS_MARGIN &&
    big + reg <= expectedCount * MAX_BONUS_FACTOR + BONUS_MARGIN;
  return isPlausible ? normalizeLogWeights(expandLogWeights(model.settings, logLikelihoods)) : null;
}
