import { getExpectedPayoutRate } from '../../estimates/estimate-settings.ts';
import { SETTING_DISTRIBUTIONS } from '../../estimates/hall-tendency.ts';
import { normalizeWeights, SETTINGS } from '../../estimates/probability.ts';
import type { SlotModel } from '../../models/machine-model.ts';
import { getBonusLikelihoods, hasHallBonusCounts, isTotalGamesAType } from '../bonus-likelihoods.ts';
import { assessDiffs, removeUnusableDiffs } from '../diff-quality.ts';
import { isJuggler } from '../fit-setting-distribution.ts';
import { groupRowsByModel, type ModelGroup } from '../group-rows.ts';
import { isPlayed, type HallRow } from '../hall-rows.ts';
import { normalizeModelName, type ModelMatcher } from '../match-model-name.ts';
import { MEDALS_PER_GAME, sumPlayTotals, type PlayTotals } from '../play-totals.ts';

export const FORECAST_GROUPS = ['juggler', 'aType', 'other'] as const;

export type ForecastGroup = (typeof FORECAST_GROUPS)[number];

/** Sums over the usable rows of a group. `evidence` ÷ `weight` is in percentage points of payout rate. */
export type EvidenceSums = { rowCount: number; games: number; weight: number; evidence: number };

export type ModelDay = {
  /** Identifies the model across days, also outside the catalogue. */
  modelKey: string;
  modelId: string | null;
  modelName: string;
  /**
   * Has an entry for each group that the model belongs to. `excludedUnits` lists the played units that gave no
   * evidence, because their diff or bonus counts are missing or implausible.
   */
  sums: Partial<Record<ForecastGroup, EvidenceSums & { excludedUnits: number[] }>>;
  /** Unit numbers. `games`, `diffs` and the arrays in `bonuses` use the same indexes. */
  units: number[];
  games: number[];
  diffs: (number | null)[];
  /** Absent unless hasHallBonusCounts is true for the model. */
  bonuses?: { big: (number | null)[]; reg: (number | null)[] };
};

/**
 * One day's input to the forecast and the history screens. It depends on no other day and is JSON-serialisable, so
 * it can be cached.
 */
export type DayTotals = {
  date: string;
  totals: PlayTotals;
  hasReliableDiffs: boolean;
  /** Has an entry for each group with a usable row. */
  sums: Partial<Record<ForecastGroup, EvidenceSums>>;
  models: ModelDay[];
};

/** The mean payout rate of measured halls, as a percentage. */
export const BASE_PAYOUT_RATE = 99.5;

const JUGGLER_HALF_WEIGHT_GAMES = 15_000;
const GAMES_PER_DIFF_WEIGHT = 75_000;
const MAX_MISSING_OR_MASKED_SHARE = 0.1;

type RowEvidence = Pick<EvidenceSums, 'weight' | 'evidence'>;

/** Returns the mean payout rate of `model` under relative `weights` of settings 1-6. */
export function getMeanPayoutRate(model: SlotModel, weights: number[]): number {
  const existingWeights = SETTINGS.map((setting) =>
    model.settings.includes(setting) ? weights[setting - 1] : 0,
  );
  return getExpectedPayoutRate(model, normalizeWeights(existingWeights));
}

function createBonusReader(model: SlotModel): (row: HallRow) => RowEvidence | null {
  const { typical } = SETTING_DISTRIBUTIONS;
  const priorRate = getMeanPayoutRate(model, typical);
  return (row) => {
    const likelihoods = getBonusLikelihoods(model, row);
    if (!likelihoods) return null;
    const posterior = likelihoods.map((likelihood, index) => likelihood * typical[index]);
    return {
      weight: row.games / (row.games + JUGGLER_HALF_WEIGHT_GAMES),
      evidence: getMeanPayoutRate(model, posterior) - priorRate,
    };
  };
}

function readDiffEvidence({ games, diff }: HallRow): RowEvidence | null {
  if (diff === null) return null;
  const weight = games / GAMES_PER_DIFF_WEIGHT;
  return { weight, evidence: weight * (100 + (100 * diff) / (MEDALS_PER_GAME * games) - BASE_PAYOUT_RATE) };
}

function sumEvidence(
  playedRows: HallRow[],
  readEvidence: (row: HallRow) => RowEvidence | null,
): EvidenceSums & { excludedUnits: number[] } {
  const sums = { rowCount: 0, games: 0, weight: 0, evidence: 0, excludedUnits: [] as number[] };
  for (const row of playedRows) {
    const rowEvidence = readEvidence(row);
    if (!rowEvidence) {
      sums.excludedUnits.push(row.unit);
      continue;
    }
    sums.rowCount += 1;
    sums.games += row.games;
    sums.weight += rowEvidence.weight;
    sums.evidence += rowEvidence.evidence;
  }
  return sums;
}

function summarizeModel({ model, modelName, rows }: ModelGroup, hasReliableDiffs: boolean): ModelDay {
  const playedRows = rows.filter(isPlayed);
  const diffGroup = model && isTotalGamesAType(model) ? 'aType' : 'other';
  const sums = { [diffGroup]: sumEvidence(hasReliableDiffs ? playedRows : [], readDiffEvidence) };
  if (model && isJuggler(model)) sums.juggler = sumEvidence(playedRows, createBonusReader(model));
  return {
    modelKey: model?.id ?? `unlisted:${normalizeModelName(modelName)}`,
    modelId: model?.id ?? null,
    modelName,
    sums,
    units: rows.map(({ unit }) => unit),
    games: rows.map(({ games }) => games),
    diffs: rows.map(({ diff }) => diff),
    bonuses:
      model && hasHallBonusCounts(model)
        ? { big: rows.map(({ big }) => big ?? null), reg: rows.map(({ reg }) => reg ?? null) }
        : undefined,
  };
}

function sumGroups(models: ModelDay[]): DayTotals['sums'] {
  const sums: DayTotals['sums'] = {};
  for (const group of FORECAST_GROUPS) {
    const total = { rowCount: 0, games: 0, weight: 0, evidence: 0 };
    for (const modelSums of models.flatMap((model) => model.sums[group] ?? [])) {
      total.rowCount += modelSums.rowCount;
      total.games += modelSums.games;
      total.weight += modelSums.weight;
      total.evidence += modelSums.evidence;
    }
    if (total.rowCount > 0) sums[group] = total;
  }
  return sums;
}

export function summarizeHallDay(date: string, rows: HallRow[], matchModel: ModelMatcher): DayTotals {
  const playedRows = rows.filter(isPlayed);
  const missingOrMaskedCount = playedRows.filter(({ diff }) => diff === null || Math.abs(diff) <= 1).length;
  const hasReliableDiffs = missingOrMaskedCount <= MAX_MISSING_OR_MASKED_SHARE * playedRows.length;
  const usableRows = removeUnusableDiffs(rows, assessDiffs(rows));
  const models = groupRowsByModel(usableRows, matchModel).map((group) =>
    summarizeModel(group, hasReliableDiffs),
  );
  return { date, totals: sumPlayTotals(usableRows), hasReliableDiffs, sums: sumGroups(models), models };
}

export function getModelDayRow(
  { modelName, units, games, diffs, bonuses }: ModelDay,
  index: number,
): HallRow {
  return {
    unit: units[index],
    modelName,
    games: games[index],
    diff: diffs[index],
    big: bonuses?.big[index] ?? undefined,
    reg: bonuses?.reg[index] ?? undefined,
  };
}
