import {
  selectSampleRows,
  sumPlayTotals,
  type DayTotals,
  type HallRow,
  type PlayTotals,
} from '@rokuscope/shared';
import type { ModelIdentity } from './history-day';

/** With fewer games, the standard error of the payout rate exceeds 2.5 percentage points even for an A-type. */
const MIN_SAMPLE_GAMES = 50_000;

export type ModelHistory = ModelIdentity & {
  totals: PlayTotals;
  isSmallSample: boolean;
  /** One entry per day, newest first; null when the model has no diff on that day. */
  dailyMeanDiffs: (number | null)[];
};

type ModelRows = { model: ModelIdentity; dailyRows: Pick<HallRow, 'games' | 'diff'>[][] };

function compareModels(left: ModelHistory, right: ModelHistory): number {
  return (
    Number(left.isSmallSample) - Number(right.isSmallSample) ||
    (right.totals.meanDiff ?? 0) - (left.totals.meanDiff ?? 0) ||
    right.totals.games - left.totals.games
  );
}

/** Returns the played models of `days` by mean diff, with the small samples last. */
export function summarizeModels(days: DayTotals[]): ModelHistory[] {
  const entries = new Map<string, ModelRows>();
  days.forEach(({ models }, dayIndex) => {
    for (const { modelKey, modelId, modelName, games, diffs } of models) {
      const entry = entries.get(modelKey) ?? {
        model: { modelKey, modelId, modelName },
        dailyRows: days.map(() => []),
      };
      entry.dailyRows[dayIndex] = diffs.map((diff, index) => ({ diff, games: games[index] }));
      entries.set(modelKey, entry);
    }
  });
  return Array.from(entries.values(), ({ model, dailyRows }) => {
    const allRows = dailyRows.flat();
    return {
      ...model,
      totals: sumPlayTotals(allRows),
      isSmallSample: sumPlayTotals(selectSampleRows(allRows)).games < MIN_SAMPLE_GAMES,
      dailyMeanDiffs: dailyRows.map((rows) => sumPlayTotals(rows).meanDiff),
    };
  })
    .filter(({ totals }) => totals.unitCount > 0)
    .sort(compareModels);
}
