import {
  getCount,
  getCounter,
  getOwnCount,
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

/** At this expectation, the chance of no hit is under 2%. */
const MAX_EXPECTED_HITS_BEFORE_FIRST = 4;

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

/**
 * The bonuses tapped since the last game-count entry, whose games are probably missing. An entry with games and no
 * bonus does not count: the player is then copying the hall's counter.
 */
export function countBonusesSinceGameEntry(counts: PlayCounts): number {
  const { games, big, reg } = counts.checkpoints.at(-1) ?? counts.startCounts;
  return games === counts.games && big + reg > 0 ? counts.big + counts.reg - big - reg : 0;
}

/**
 * Starts counting a koyaku from the current game, or from sitting down when it is rare enough to have had no hit
 * so far; leaving those games out would inflate its rate. Does nothing when it is already counted.
 */
export function startCounting(counts: PlayCounts, counters: Counter[], counter: Counter): PlayCounts {
  if (counter.key in counts.koyaku) return counts;

  const ownTrials = getTrials({ ...counts, unobservedBig: 0 }, counter);
  const isLateStart =
    counter.subsetOf !== undefined ||
    ownTrials / Math.max(...counter.denominators) > MAX_EXPECTED_HITS_BEFORE_FIRST;
  const started = {
    ...counts,
    koyaku: { ...counts.koyaku },
    koyakuStartGames: { ...counts.koyakuStartGames },
  };
  for (const key of getLinkedKeys(counters, counter)) {
    started.koyaku[key] ??= 0;
    started.koyakuStartGames[key] = isLateStart ? counts.games : counts.startCounts.games;
  }
  // The BIG in progress is observed.
  if (counter.trialsPerBig !== undefined)
    started.unobservedBig = isLateStart ? getOwnCount(counts, 'big') - 1 : 0;
  return started;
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

/**
 * Sets a typed count, which applies at once and covers all of the player's games. Up to twice the current count, it
 * is a correction instead: counting keeps its start, and pending taps take the difference.
 */
export function setKoyakuCount(
  counts: PlayCounts,
  { key, trialsPerBig }: Counter,
  count: number,
): PlayCounts {
  const koyaku = { ...counts.koyaku, [key]: count };
  const currentCount = counts.koyaku[key];
  if (currentCount > 0 && count <= 2 * currentCount) {
    const tapCount = counts.pendingKoyaku[key] ?? 0;
    const pendingCount = tapCount > 0 ? Math.max(0, tapCount + count - currentCount) : 0;
    return { ...counts, koyaku, pendingKoyaku: { ...counts.pendingKoyaku, [key]: pendingCount } };
  }
  return {
    ...counts,
    koyaku,
    pendingKoyaku: omitKeys(counts.pendingKoyaku, [key]),
    koyakuStartGames: omitKeys(counts.koyakuStartGames, [key]),
    unobservedBig: trialsPerBig === undefined ? counts.unobservedBig : 0,
  };
}

/** Records a game-count entry: confirms pending taps, except `remainingTaps`, and adds a trend checkpoint. */
export function setGames(
  previous: PlayCounts,
  counters: Counter[],
  games: number,
  remainingTaps: Record<string, number> = {},
): PlayCounts {
  const koyakuStartGames = Object.fromEntries(
    Object.entries(previous.koyakuStartGames).map(([key, startGames]) => [key, Math.min(startGames, games)]),
  );
  const confirmed = confirmPendingTaps({ ...previous, games, koyakuStartGames }, counters);
  const counts = { ...confirmed, pendingKoyaku: { ...remainingTaps, ...confirmed.pendingKoyaku } };
  const intervalStart = games - (games % CHECKPOINT_INTERVAL_GAMES);
  const { big, reg, koyaku } = createCountsSnapshot(counts);
  const earlierCheckpoints = counts.checkpoints.filter((checkpoint) => checkpoint.games < intervalStart);
  return { ...counts, checkpoints: [...earlierCheckpoints, { games, big, reg, koyaku }] };
}
