import type { BonusCounts } from '@rokuscope/shared';
import type { PlayCounts } from './play-session';

const FIELDS = ['games', 'big', 'reg'] as const;

/** Replaces the start counts and moves every total by the same amount, which keeps the player's own play. */
export function shiftStartCounts(counts: PlayCounts, startCounts: BonusCounts): PlayCounts {
  const [games, big, reg] = FIELDS.map((field) => startCounts[field] - counts.startCounts[field]);
  const shiftTotals = (totals: BonusCounts): BonusCounts => ({
    games: Math.max(0, totals.games + games),
    big: Math.max(0, totals.big + big),
    reg: Math.max(0, totals.reg + reg),
  });
  const koyakuStarts = Object.entries(counts.koyakuStartGames).map(([key, start]) => [
    key,
    Math.max(0, start + games),
  ]);
  return {
    ...counts,
    ...shiftTotals(counts),
    startCounts,
    koyakuStartGames: Object.fromEntries(koyakuStarts),
    checkpoints: counts.checkpoints.map((checkpoint) => ({ ...checkpoint, ...shiftTotals(checkpoint) })),
  };
}

/** True when the totals could either already include the changed `startCounts` or need shifting by them. */
export function isStartChangeAmbiguous(counts: PlayCounts, startCounts: BonusCounts): boolean {
  return (
    FIELDS.some((field) => startCounts[field] !== counts.startCounts[field]) &&
    FIELDS.some((field) => counts[field] > counts.startCounts[field]) &&
    FIELDS.every((field) => counts[field] >= startCounts[field])
  );
}
