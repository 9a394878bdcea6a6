import { sumValues } from '../estimates/probability.ts';
import { sumPlayTotals, type PlayTotals } from './play-totals.ts';
import type { RankedModel, RankedUnit } from './unit-ranks.ts';
import type { UnitStatistics } from './unit-statistics.ts';

export type LastDigitStatistics = PlayTotals & { digit: number; isAboveChance: boolean };

const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

/** Nominal false-alarm rates: 0.19% for each of ten digits and 0.8% for adjacency, about 3% a day in all. */
const MIN_LAST_DIGIT_Z_SCORE = 2.9;
const MIN_ADJACENCY_Z_SCORE = 2.4;

const MIN_RUN_LENGTH = 3;
const MIN_RUN_PERCENTILE = 0.6;

/** Many halls have no unit numbers that end in 4 or 9. */
const SKIPPED_DIGITS = [4, 9];

function sumDeviations(units: RankedUnit[]): number {
  return sumValues(units.map(({ deviation }) => deviation));
}

/**
 * Tests the summed `deviation` of the units that end in `digit` against its exact variance under a random
 * permutation of the ranks within each model.
 */
function isDigitAboveChance(models: RankedModel[], digit: number): boolean {
  let total = 0;
  let variance = 0;
  for (const { units, deviationVariance } of models) {
    const matches = units.filter(({ statistics }) => statistics.unit % 10 === digit);
    if (matches.length === 0) continue;
    total += sumDeviations(matches);
    variance += (deviationVariance * matches.length * (units.length - matches.length)) / (units.length - 1);
  }
  return variance > 0 && total >= MIN_LAST_DIGIT_Z_SCORE * Math.sqrt(variance);
}

export function analyzeLastDigits(units: UnitStatistics[], models: RankedModel[]): LastDigitStatistics[] {
  return DIGITS.map((digit) => ({
    ...sumPlayTotals(units.filter(({ unit }) => unit % 10 === digit)),
    digit,
    isAboveChance: isDigitAboveChance(models, digit),
  }));
}

function areAdjacent(previous: RankedUnit, next: RankedUnit, unitNumbers: Set<number>): boolean {
  const successor = previous.statistics.unit + 1;
  const isSkipped = SKIPPED_DIGITS.includes(successor % 10) && !unitNumbers.has(successor);
  return next.statistics.unit === (isSkipped ? successor + 1 : successor);
}

/** Tests the serial correlation of neighbours' ranks over the whole hall. */
function isAdjacencyAboveChance(models: RankedModel[], unitNumbers: Set<number>): boolean {
  let total = 0;
  let variance = 0;
  for (const { units, deviationVariance } of models) {
    const expectedProduct = -deviationVariance / (units.length - 1);
    for (let index = 1; index < units.length; index += 1) {
      if (!areAdjacent(units[index - 1], units[index], unitNumbers)) continue;
      total += units[index - 1].deviation * units[index].deviation - expectedProduct;
      variance += deviationVariance ** 2;
    }
  }
  return variance > 0 && total >= MIN_ADJACENCY_Z_SCORE * Math.sqrt(variance);
}

function isAboveRunPercentile({ percentile, statistics: { diff } }: RankedUnit): boolean {
  return percentile >= MIN_RUN_PERCENTILE && (diff === null || diff > 0);
}

/**
 * Returns the runs of adjacent high-ranked units, by descending summed `deviation`. Returns [] unless the ranks of
 * neighbours are significantly correlated over the whole hall.
 */
export function findAdjacentRuns(units: UnitStatistics[], models: RankedModel[]): UnitStatistics[][] {
  const unitNumbers = new Set(units.map(({ unit }) => unit));
  if (!isAdjacencyAboveChance(models, unitNumbers)) return [];

  const runs: RankedUnit[][] = [];
  for (const model of models) {
    model.units.filter(isAboveRunPercentile).forEach((unit, index, strongUnits) => {
      if (index > 0 && areAdjacent(strongUnits[index - 1], unit, unitNumbers))
        runs[runs.length - 1].push(unit);
      else runs.push([unit]);
    });
  }
  return runs
    .filter((run) => run.length >= MIN_RUN_LENGTH)
    .sort((left, right) => sumDeviations(right) - sumDeviations(left))
    .map((run) => run.map(({ statistics }) => statistics));
}
