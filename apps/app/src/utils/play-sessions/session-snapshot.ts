import {
  estimateSettings,
  SnapshotValidationError,
  validateBonusCounts,
  validateSnapshot,
  type PlaySessionSnapshot,
  type SettingEstimate,
  type SlotModel,
} from '@rokuscope/shared';
import { hashKey } from '@tanstack/react-query';
import { createHintsSnapshot } from '@/utils/estimates/session-hints';
import type { LabelledSnapshot, PlayCounts, PlaySession } from './play-session';

export function getKoyakuStartGames(counts: PlayCounts, key: string): number {
  return Math.max(counts.koyakuStartGames[key] ?? 0, counts.startCounts.games);
}

/** Leaves out pending taps: they belong to games that have not been entered yet. */
export function createCountsSnapshot(counts: PlayCounts): PlaySessionSnapshot {
  const { games, big, reg, startCounts } = counts;
  const koyaku: Record<string, number> = {};
  const koyakuGames: Record<string, number> = {};
  for (const [key, count] of Object.entries(counts.koyaku)) {
    koyaku[key] = count - (counts.pendingKoyaku[key] ?? 0);
    koyakuGames[key] = Math.max(0, games - getKoyakuStartGames(counts, key));
  }
  const unobservedBig = counts.unobservedBig && Math.min(counts.unobservedBig, big - startCounts.big);
  return { games, big, reg, startCounts, koyaku, koyakuGames, unobservedBig };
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
