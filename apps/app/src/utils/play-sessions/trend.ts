import { getHighProbability, type SlotModel } from '@rokuscope/shared';
import { replayEntries, type Reading } from './entries/replay-entries';
import { isBonusKey } from './entries/session-entry';
import { getTrendInterval } from './entries/set-entries';
import type { PlaySession } from './play-session';
import { createSessionSnapshot, createStateSnapshot, estimateIfValid } from './session-snapshot';

export type TrendPoint = { games: number; highProbability: number };

/**
 * Leaves out mistyped game counts: returns the longest ascending sequence that ends with the last reading. Among
 * sequences of one length it prefers later readings, which correct earlier ones.
 */
function selectAscendingReadings(readings: Reading[]): Reading[] {
  const sequences: Reading[][] = [];
  for (const reading of readings) {
    const longest = sequences
      .filter((_, index) => readings[index].games <= reading.games)
      .reduce((best, sequence) => (sequence.length >= best.length ? sequence : best), []);
    sequences.push([...longest, reading]);
  }
  return sequences.at(-1) ?? [];
}

/** Re-estimates one reading per interval under the session's current hints, tendency and counting ranges. */
export function getTrend(session: PlaySession, model: SlotModel): TrendPoint[] {
  const { startCounts } = session;
  const state = replayEntries(session);
  const readings = selectAscendingReadings(state.readings).filter(({ games }) => games > startCounts.games);
  const readingsByInterval = new Map(readings.map((reading) => [getTrendInterval(reading.games), reading]));
  const start = { games: startCounts.games, counts: { big: startCounts.big, reg: startCounts.reg } };

  const earlierStates = [start, ...readingsByInterval.values()]
    .filter(({ games }) => games < state.games)
    .map(({ games, counts }) => {
      // Cap each count at its current value, which the player may have corrected downwards since.
      const correctedCounts = Object.entries(counts)
        .filter(([key]) => isBonusKey(key) || (key in state.counts && games > (state.startGames[key] ?? 0)))
        .map(([key, count]) => [key, Math.min(count, state.counts[key])]);
      return { ...state, games, counts: Object.fromEntries(correctedCounts), pendingCounts: {} };
    });

  const snapshot = createSessionSnapshot(session);
  return [...earlierStates, state].flatMap((pointState) => {
    const estimate = estimateIfValid(model, { ...snapshot, ...createStateSnapshot(startCounts, pointState) });
    return estimate ? { games: pointState.games, highProbability: getHighProbability(estimate.probs) } : [];
  });
}
