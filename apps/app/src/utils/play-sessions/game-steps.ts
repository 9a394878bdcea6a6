import { MAX_GAMES, type Counter } from '@rokuscope/shared';
import { setGames } from './counting';
import type { PlayCounts } from './play-session';

/** Three standard deviations above the expectation of the setting with the most hits. */
function getMaxPlausibleHits({ denominators }: Counter, games: number): number {
  const expectedHits = Math.max(0, games) / Math.min(...denominators);
  return Math.ceil(expectedHits + 3 * Math.sqrt(expectedHits));
}

/**
 * Applies a press of a step button, such as +10. More presses may follow, so it confirms only as many pending taps
 * as `step` games can have produced.
 */
export function addGames(counts: PlayCounts, counters: Counter[], step: number): PlayCounts {
  const games = Math.min(MAX_GAMES, Math.max(counts.startCounts.games, counts.games + step));
  const remainingTaps = counters
    .map(
      (counter) =>
        [counter.key, (counts.pendingKoyaku[counter.key] ?? 0) - getMaxPlausibleHits(counter, step)] as const,
    )
    .filter(([, tapCount]) => tapCount > 0);
  return setGames(counts, counters, games, Object.fromEntries(remainingTaps));
}
