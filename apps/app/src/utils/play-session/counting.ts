import {
  getCount,
  getCounter,
  getOwnCounterCount,
  getSubsetCounters,
  getTrials,
  sumValues,
  type Counter,
} from '@rokuscope/shared';
import type { PlayCounts } from './play-session';
import { createCountsSnapshot } from './session-snapshot';

/** At most one checkpoint is kept per interval, which bounds the size of a stored session. */
const CHECKPOINT_INTERVAL_GAMES = 200;

function omitKeys(values: Record<string, number>, keys: string[]): Record<string, number> {
  return Object.fromEntries(Object.entries(values).filter(([key]) => !keys.includes(key)));
}

/** Returns the keys that are enabled and disabled together with `counter`. */
function getLinkedKeys(counters: Counter[], counter: Counter): string[] {
  return (counter.subsetOf ? getSubsetCounters(counters, counter.subsetOf) : [counter]).map(({ key }) => key);
}

/** Confirms the pending taps of each of `counters` whose count fits in its trials. */
function confirmPendingTaps(counts: PlayCounts, counters: Counter[]): PlayCounts {
  const snapshot = createCountsSnapshot(counts);
  const keys = counters
    .filter((counter) => counts.koyaku[counter.key] <= getTrials(snapshot, counter))
    .map(({ key }) => key);
  return { ...counts, pendingKoyaku: omitKeys(counts.pendingKoyaku, keys) };
}

export function hasPendingTaps(counts: PlayCounts): boolean {
  return Object.values(counts.pendingKoyaku).some((tapCount) => tapCount > 0);
}

/** Starts counting a koyaku from the current game count. Does nothing when it is already counted. */
export function startCounting(counts: PlayCounts, counters: Counter[], counter: Counter): PlayCounts {
  const koyaku = { ...counts.koyaku };
  const koyakuStartGames = { ...counts.koyakuStartGames };
  for (const key of getLinkedKeys(counters, counter)) {
    if (key in koyaku) continue;
    koyaku[key] = 0;
    koyakuStartGames[key] = counts.games;
  }
  return { ...counts, koyaku, koyakuStartGames };
}

export function stopCounting(counts: PlayCounts, counters: Counter[], counter: Counter): PlayCounts {
  const keys = getLinkedKeys(counters, counter);
  return {
    ...counts,
    koyaku: omitKeys(counts.koyaku, keys),
    pendingKoyaku: omitKeys(counts.pendingKoyaku, keys),
    koyakuStartGames: omitKeys(counts.koyakuStartGames, keys),
  };
}

/** A count cannot go below its start count plus the events recorded in its subsets. */
export function canSubtract(counts: PlayCounts, counters: Counter[], counter: Counter): boolean {
  const subsetCounts = getSubsetCounters(counters, counter.key).map(
    (subset) => getCount(counts, subset) ?? 0,
  );
  return getOwnCounterCount(counts, counter) > sumValues(subsetCounts);
}

function addToCount(previous: PlayCounts, counters: Counter[], counter: Counter, step: 1 | -1): PlayCounts {
  const { key, role, subsetOf } = counter;
  if (role !== 'koyaku') return { ...previous, [role]: previous[role] + step };

  const started = startCounting(previous, counters, counter);
  const counts = { ...started, koyaku: { ...started.koyaku, [key]: started.koyaku[key] + step } };
  if (subsetOf) return addToCount(counts, counters, getCounter(counters, subsetOf), step);

  const pendingCount = Math.max(0, (counts.pendingKoyaku[key] ?? 0) + step);
  return { ...counts, pendingKoyaku: { ...counts.pendingKoyaku, [key]: pendingCount } };
}

export function tapCounter(
  counts: PlayCounts,
  counters: Counter[],
  counter: Counter,
  step: 1 | -1,
): PlayCounts {
  if (step === -1 && !canSubtract(counts, counters, counter)) return counts;
  // Subtracting a koyaku's only hit reverts an accidental tap; 0 hits would be evidence of a low setting.
  if (step === -1 && !counter.subsetOf && counts.koyaku[counter.key] === 1)
    return stopCounting(counts, counters, counter);
  // Trials of an in-BIG koyaku come from the BIG count, so its taps need not wait for a game-count entry.
  const inBigCounters = counters.filter(({ trialsPerBig }) => trialsPerBig !== undefined);
  return confirmPendingTaps(addToCount(counts, counters, counter, step), inBigCounters);
}

/** Sets a typed count, which applies at once and covers all of the player's games. */
export function setKoyakuCount(counts: PlayCounts, key: string, count: number): PlayCounts {
  return {
    ...counts,
    koyaku: { ...counts.koyaku, [key]: count },
    pendingKoyaku: omitKeys(counts.pendingKoyaku, [key]),
    koyakuStartGames: omitKeys(counts.koyakuStartGames, [key]),
  };
}

/** Records a game-count entry: confirms pending taps and adds a trend checkpoint. */
export function setGames(previous: PlayCounts, counters: Counter[], games: number): PlayCounts {
  const koyakuStartGames = Object.fromEntries(
    Object.entries(previous.koyakuStartGames).map(([key, startGames]) => [key, Math.min(startGames, games)]),
  );
  const counts = confirmPendingTaps({ ...previous, games, koyakuStartGames }, counters);
  const intervalStart = games - (games % CHECKPOINT_INTERVAL_GAMES);
  const { big, reg, koyaku } = createCountsSnapshot(counts);
  const earlierCheckpoints = counts.checkpoints.filter((checkpoint) => checkpoint.games < intervalStart);
  return { ...counts, checkpoints: [...earlierCheckpoints, { games, big, reg, koyaku }] };
}
