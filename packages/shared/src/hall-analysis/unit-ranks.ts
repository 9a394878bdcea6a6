import { getHighProbability, sumValues } from '../estimates/probability.ts';
import { isPlayed } from './hall-rows.ts';
import type { UnitStatistics } from './unit-statistics.ts';

export type RankedUnit = {
  statistics: UnitStatistics;
  /** From 0 (the model's weakest unit) to 1 (its strongest). Tied units share their mean percentile. */
  percentile: number;
  /**
   * percentile² minus its mean over the model. Squaring gives more weight to the top ranks, where high settings are.
   */
  deviation: number;
};

export type RankedModel = { units: RankedUnit[]; deviationVariance: number };

function getRankingScore({ probs, diff, games }: UnitStatistics, usesProbs: boolean): number | null {
  if (usesProbs) return probs && getHighProbability(probs);
  return diff === null ? null : diff / Math.sqrt(games);
}

function getPercentiles(values: number[]): number[] {
  const order = values.map((_, index) => index).sort((left, right) => values[left] - values[right]);
  const percentiles = values.map(() => 0);
  let tieStart = 0;
  for (let tieEnd = 1; tieEnd <= order.length; tieEnd += 1) {
    if (tieEnd < order.length && values[order[tieEnd]] === values[order[tieStart]]) continue;
    for (const index of order.slice(tieStart, tieEnd))
      percentiles[index] = (tieStart + tieEnd) / 2 / order.length;
    tieStart = tieEnd;
  }
  return percentiles;
}

/**
 * Assigns percentiles to one model's played units, and returns them in the order of `modelUnits`. Under the null
 * hypothesis every permutation of the ranks is equally likely, whatever the model's variance or mean setting.
 */
export function rankUnits(modelUnits: UnitStatistics[]): RankedModel {
  const usesProbs = modelUnits.some(({ probs }) => probs !== null);
  const entries = modelUnits.filter(isPlayed).flatMap((statistics) => {
    const rankingScore = getRankingScore(statistics, usesProbs);
    return rankingScore === null ? [] : { statistics, rankingScore };
  });
  if (entries.length < 2) return { units: [], deviationVariance: 0 };

  const percentiles = getPercentiles(entries.map(({ rankingScore }) => rankingScore));
  const mean = sumValues(percentiles.map((percentile) => percentile ** 2)) / entries.length;
  const units = entries.map(({ statistics }, index) => ({
    statistics,
    percentile: percentiles[index],
    deviation: percentiles[index] ** 2 - mean,
  }));
  return { units, deviationVariance: sumValues(units.map(({ deviation }) => deviation ** 2)) / units.length };
}
