import type { Counter, SlotModel } from './machine-model.ts';

/** The standard normal quantile of 0.8: the comparison picks the right setting four times in five. */
const ACCURACY_Z_SCORE = 0.8416;

export type RankedCounter = {
  counter: Counter;
  /** Games until this counter alone separates the highest setting from the lowest; two significant digits. */
  requiredGames: number;
};

export type ModelAnalysis = {
  /** Ascending by `requiredGames`. Omits a counter with `isStreaky` or with the same rate at both settings. */
  rankedCounters: RankedCounter[];
  /** The lowest setting whose payout rate is at least 100%. */
  breakEvenSetting: number | undefined;
};

/**
 * Returns the number of trials at which the expected counts of the lowest and highest setting are each
 * ACCURACY_Z_SCORE standard deviations from a threshold between them.
 */
function getRequiredTrials({ denominators }: Counter): number {
  const low = 1 / denominators[0];
  const high = 1 / denominators[denominators.length - 1];
  const deviationSum = Math.sqrt(low * (1 - low)) + Math.sqrt(high * (1 - high));
  return ((ACCURACY_Z_SCORE * deviationSum) / (high - low)) ** 2;
}

function getGamesPerTrial(model: SlotModel, { trialsPerBig }: Counter): number {
  const denominators = model.counters.find(({ role }) => role === 'big')?.denominators;
  if (!trialsPerBig || !denominators) return 1;
  const gamesPerBig = (denominators[0] + denominators[denominators.length - 1]) / 2;
  return gamesPerBig / trialsPerBig;
}

/** Derives the analysis notes of docs/models.md from the catalogue entry. */
export function analyzeModel(model: SlotModel): ModelAnalysis {
  const rankedCounters = model.counters
    .filter(({ isStreaky }) => !isStreaky)
    .map((counter) => ({ counter, games: getRequiredTrials(counter) * getGamesPerTrial(model, counter) }))
    .filter(({ games }) => Number.isFinite(games))
    .sort((left, right) => left.games - right.games)
    .map(({ counter, games }) => ({ counter, requiredGames: Number(games.toPrecision(2)) }));
  return {
    rankedCounters,
    breakEvenSetting: model.settings.find((_, settingIndex) => model.payoutRates[settingIndex] >= 100),
  };
}
