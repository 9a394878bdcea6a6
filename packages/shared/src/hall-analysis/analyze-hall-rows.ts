import { getHighProbability } from '../estimates/probability.ts';
import type { MachineModel } from '../models/machine-model.ts';
import { assessDiffs, removeUnusableDiffs, type DiffAssessment } from './diff-quality.ts';
import { groupRowsByModel } from './group-rows.ts';
import type { HallRow } from './hall-rows.ts';
import { getModelMatcher } from './match-model-name.ts';
import { calculateModelStatistics, type ModelStatistics } from './model-statistics.ts';
import { sumPlayTotals, type PlayTotals } from './play-totals.ts';
import { analyzeLastDigits, findAdjacentRuns, type LastDigitStatistics } from './unit-patterns.ts';
import { rankUnits } from './unit-ranks.ts';
import type { UnitStatistics } from './unit-statistics.ts';

export type HallStatistics = {
  diffs: DiffAssessment;
  totals: PlayTotals;
  /**
   * Played models by descending score. Models with a null score follow, by highProbability and then games per unit.
   */
  ranking: ModelStatistics[];
  /** In ascending unit order, unplayed units included. */
  units: UnitStatistics[];
  /** Sorted by descending P(setting ≥ 4). */
  likelyHighUnits: UnitStatistics[];
  lastDigits: LastDigitStatistics[];
  adjacentRuns: UnitStatistics[][];
};

/** Orders descending, with null last. */
function compareDescending(left: number | null, right: number | null): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null);
  return right - left;
}

function compareModels(left: ModelStatistics, right: ModelStatistics): number {
  return (
    compareDescending(left.score, right.score) ||
    compareDescending(left.highProbability, right.highProbability) ||
    compareDescending(left.games / left.unitCount, right.games / right.unitCount)
  );
}

function compareUnits(left: UnitStatistics, right: UnitStatistics): number {
  return compareDescending(
    left.probs && getHighProbability(left.probs),
    right.probs && getHighProbability(right.probs),
  );
}

/** Implements docs/hall-analysis.md for one hall on one day. Unusable diffs are null throughout the result. */
export function analyzeHallRows(rows: HallRow[], models: MachineModel[]): HallStatistics {
  const diffs = assessDiffs(rows);
  const usableRows = removeUnusableDiffs(rows, diffs);
  const modelStatistics = groupRowsByModel(usableRows, getModelMatcher(models)).map(calculateModelStatistics);
  const units = modelStatistics.flatMap((model) => model.units).sort((left, right) => left.unit - right.unit);
  const rankedModels = modelStatistics.map((model) => rankUnits(model.units));
  return {
    diffs,
    totals: sumPlayTotals(units),
    ranking: modelStatistics.filter(({ unitCount }) => unitCount > 0).sort(compareModels),
    units,
    likelyHighUnits: units.filter(({ isLikelyHigh }) => isLikelyHigh).sort(compareUnits),
    lastDigits: analyzeLastDigits(units, rankedModels),
    adjacentRuns: findAdjacentRuns(units, rankedModels),
  };
}
