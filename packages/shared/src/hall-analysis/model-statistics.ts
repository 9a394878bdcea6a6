import { getHighProbability, sumValues } from '../estimates/probability.ts';
import type { SlotModel } from '../models/machine-model.ts';
import { isTotalGamesAType } from './bonus-likelihoods.ts';
import type { ModelGroup } from './group-rows.ts';
import { isPlayed, type HallRow } from './hall-rows.ts';
import { selectSampleRows, sumPlayTotals, type PlayTotals } from './play-totals.ts';
import { analyzeUnit, type UnitStatistics } from './unit-statistics.ts';

export type ModelStatistics = PlayTotals & {
  /** Null for a model outside the catalogue. */
  modelId: string | null;
  modelName: string;
  /** mean(diff ÷ games × 1000) over the played units that have a diff. */
  score: number | null;
  /** The mean P(setting ≥ 4) of the units that have setting probabilities. */
  highProbability: number | null;
  isSmallSample: boolean;
  isLikelyHigh: boolean;
  /** In ascending unit order, unplayed units included. */
  units: UnitStatistics[];
};

const MIN_SAMPLE_UNITS = 3;
const MIN_SAMPLE_GAMES = 10_000;

/** Assumed variance of diff per game, in medals². A model outside the catalogue counts as an AT machine. */
const A_TYPE_VARIANCE = 300;
const EXTENDED_A_TYPE_VARIANCE = 600;
const AT_VARIANCE = 2500;

/** Higher than the threshold of a single test, because the test is repeated for each of a hall's dozens of models. */
const MIN_STANDARD_ERRORS = 2.5;

function getMean(values: number[]): number | null {
  return values.length === 0 ? null : sumValues(values) / values.length;
}

function getAssumedVariance(model: SlotModel | undefined): number {
  if (!model || !isTotalGamesAType(model)) return AT_VARIANCE;
  return model.machineType === 'A' ? A_TYPE_VARIANCE : EXTENDED_A_TYPE_VARIANCE;
}

/**
 * True when the total diff is at least MIN_STANDARD_ERRORS standard errors above 0. It uses the larger of the
 * assumed and the observed variance, so that one outlier cannot make the result true.
 */
function isPayoutAboveChance(
  model: SlotModel | undefined,
  playedRows: HallRow[],
  totals: PlayTotals,
): boolean {
  const totalDiff = totals.diff ?? 0;
  let squaredResiduals = 0;
  for (const { games, diff } of playedRows) {
    // Sources usually omit a diff to hide a loss, so a total without it is biased upward.
    if (diff === null) return false;
    squaredResiduals += (diff - (totalDiff * games) / totals.games) ** 2;
  }
  const observedVariance = (squaredResiduals * playedRows.length) / (playedRows.length - 1);
  const variance = Math.max(observedVariance, getAssumedVariance(model) * totals.games);
  return totalDiff >= MIN_STANDARD_ERRORS * Math.sqrt(variance);
}

export function calculateModelStatistics({ model, modelName, rows }: ModelGroup): ModelStatistics {
  const units = rows.map((row) => analyzeUnit(row, model)).sort((left, right) => left.unit - right.unit);
  const playedUnits = units.filter(isPlayed);
  const totals = sumPlayTotals(playedUnits);
  const sample = sumPlayTotals(selectSampleRows(playedUnits));
  const isSmallSample = sample.unitCount < MIN_SAMPLE_UNITS || sample.games < MIN_SAMPLE_GAMES;
  return {
    ...totals,
    modelId: model?.id ?? null,
    modelName,
    score: getMean(playedUnits.flatMap(({ games, diff }) => (diff === null ? [] : (diff / games) * 1000))),
    highProbability: getMean(playedUnits.flatMap(({ probs }) => (probs ? getHighProbability(probs) : []))),
    isSmallSample,
    isLikelyHigh: !isSmallSample && isPayoutAboveChance(model, playedUnits, totals),
    units,
  };
}
