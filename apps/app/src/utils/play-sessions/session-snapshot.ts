import {
  estimateSettings,
  SnapshotValidationError,
  validateBonusCounts,
  validateSnapshot,
  type BonusCounts,
  type PlaySessionSnapshot,
  type SettingEstimate,
  type SlotModel,
} from '@rokuscope/shared';
import { hashKey } from '@tanstack/react-query';
import { createHintsSnapshot } from '@/utils/estimates/session-hints';
import { replayEntries, type CountState } from './entries/replay-entries';
import { isBonusKey, isCustomKey, type EntryLog } from './entries/session-entry';
import type { LabelledSnapshot, PlaySession } from './play-session';

/** Returns the number of games over which the koyaku or custom counter `key` was counted. */
export function getKoyakuGames(startCounts: BonusCounts, state: CountState, key: string): number {
  return Math.max(0, state.games - Math.max(state.startGames[key] ?? 0, startCounts.games));
}

/** Leaves out custom counters and pending taps, which belong to games that have not been entered yet. */
export function createStateSnapshot(startCounts: BonusCounts, state: CountState): PlaySessionSnapshot {
  const { big, reg } = state.counts;
  const koyaku: Record<string, number> = {};
  const koyakuGames: Record<string, number> = {};
  for (const [key, count] of Object.entries(state.counts)) {
    if (isBonusKey(key) || isCustomKey(key)) continue;
    koyaku[key] = count - (state.pendingCounts[key] ?? 0);
    koyakuGames[key] = getKoyakuGames(startCounts, state, key);
  }
  const unobservedBig = state.unobservedBig && Math.min(state.unobservedBig, big - startCounts.big);
  return { games: state.games, big, reg, startCounts, koyaku, koyakuGames, unobservedBig };
}

export function createCountsSnapshot(log: EntryLog): PlaySessionSnapshot {
  return createStateSnapshot(log.startCounts, replayEntries(log));
}

export function createSessionSnapshot(session: PlaySession): LabelledSnapshot {
  return {
    ...createCountsSnapshot(session),
    ...createHintsSnapshot(session),
    hallTendency: session.hallTendency,
    settingDistribution: session.fittedDistribution?.shares,
    fittedDayCount: session.fittedDistribution?.dayCount,
    isForecast: session.fittedDistribution?.isForecast,
  };
}

export function isSameSnapshot(left: LabelledSnapshot, right: LabelledSnapshot): boolean {
  return hashKey([left]) === hashKey([right]);
}

/** `model` is undefined for a machine without an estimate. */
export function findSnapshotError(
  model: SlotModel | undefined,
  snapshot: PlaySessionSnapshot,
): SnapshotValidationError | undefined {
  try {
    if (model) validateSnapshot(model, snapshot);
    else validateBonusCounts(snapshot);
    return undefined;
  } catch (error) {
    if (error instanceof SnapshotValidationError) return error;
    throw error;
  }
}

/** Returns undefined while the counts are inconsistent, as after a bonus tap before any game is entered. */
export function estimateIfValid(
  model: SlotModel,
  snapshot: PlaySessionSnapshot,
): SettingEstimate | undefined {
  return findSnapshotError(model, snapshot) ? undefined : estimateSettings(model, snapshot);
}
