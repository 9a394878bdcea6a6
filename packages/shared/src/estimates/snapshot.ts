import type { Counter } from '../models/machine-model.ts';
import type { DistributionInput } from './hall-tendency.ts';
import type { HintInput } from './setting-hints.ts';

export const MAX_GAMES = 100_000;
export const MAX_NOTE_LENGTH = 500;

export type BonusCounts = { games: number; big: number; reg: number };

/** `games`, `big` and `reg` are as on the hall's data counter, so they include `startCounts`. */
type CountInput = BonusCounts & {
  /** By counter key. An absent key was not counted. */
  koyaku: Record<string, number>;
  /** The data counter's readings when the player sat down. */
  startCounts?: BonusCounts;
  /** Games observed per counter key. Default: games - startCounts.games. */
  koyakuGames?: Record<string, number>;
  /** The player's BIGs before counting of a `trialsPerBig` counter began. They add no trials. Default: 0. */
  unobservedBig?: number;
};

export type PlaySessionSnapshot = CountInput & HintInput & DistributionInput;

/** Returns undefined for a koyaku that was not counted. */
export function getCount(snapshot: PlaySessionSnapshot, counter: Counter): number | undefined {
  return counter.role === 'koyaku' ? snapshot.koyaku[counter.key] : snapshot[counter.role];
}

/** Returns the part of `field` that accrued after the player sat down. */
export function getOwnCount(snapshot: PlaySessionSnapshot, field: keyof BonusCounts): number {
  return snapshot[field] - (snapshot.startCounts?.[field] ?? 0);
}

export function getOwnCounterCount(snapshot: PlaySessionSnapshot, counter: Counter): number {
  return counter.role === 'koyaku'
    ? (snapshot.koyaku[counter.key] ?? 0)
    : getOwnCount(snapshot, counter.role);
}

/** Returns the number of games over which `counter` was counted. */
export function getTrials(snapshot: PlaySessionSnapshot, counter: Counter): number {
  if (counter.role !== 'koyaku') return snapshot.games;
  if (counter.trialsPerBig !== undefined)
    return counter.trialsPerBig * (getOwnCount(snapshot, 'big') - (snapshot.unobservedBig ?? 0));
  return snapshot.koyakuGames?.[counter.key] ?? getOwnCount(snapshot, 'games');
}
