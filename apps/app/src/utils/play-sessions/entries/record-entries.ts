import { getCounter, getSubsetCounters, MAX_GAMES, sumValues, type Counter } from '@rokuscope/shared';
import { hasGameCount, isGameCountOutdated, replayEntries } from './replay-entries';
import {
  addCounts,
  filterValues,
  getCountKey,
  isBonusKey,
  listEntryKeys,
  type EntryLog,
  type PlayCounts,
  type TypedTotals,
} from './session-entry';
import { appendEntry, replaceEntry, setEntries } from './set-entries';

/**
 * True when the typed values replace the last entry instead of being appended. Counts without `games` replace a
 * totals entry. `games` alone replaces a totals or step entry, unless it is below the total before that entry: such
 * a value is probably a typo, and appending it keeps the last entry for when it is retyped.
 */
function isCorrection(log: EntryLog, { games, ...counts }: TypedTotals): boolean {
  const type = log.entries.at(-1)?.type;
  if (typeof games !== 'number') return type === 'totals';
  if ((type !== 'totals' && type !== 'step') || Object.keys(counts).length > 0) return false;
  return games >= replayEntries({ ...log, entries: log.entries.slice(0, -1) }).games;
}

function appendTotals(log: EntryLog, totals: TypedTotals): PlayCounts {
  const { games, counts } = replayEntries(log);
  const currentTotals: TypedTotals = { games, ...counts };
  const values = filterValues(totals, (key, value) => value !== (currentTotals[key] ?? null));
  if (Object.keys(values).length === 0) return setEntries(log, log.entries);
  if (!isCorrection(log, values)) return appendEntry(log, { type: 'totals', values });

  const lastEntry = log.entries.at(-1);
  const earlierLog = { ...log, entries: log.entries.slice(0, -1) };
  return appendTotals(earlierLog, { ...(lastEntry?.type === 'totals' && lastEntry.values), ...values });
}

/**
 * Records the values that differ from the current totals. A koyaku typed back to 0 stops being counted, unless the
 * player began it with a typed 0: no hit in many games is evidence of a low setting.
 */
export function recordTotals(log: EntryLog, totals: TypedTotals): PlayCounts {
  const { counts } = replayEntries(log);
  const isRevert = (key: string): boolean =>
    !isBonusKey(key) &&
    counts[key] > 0 &&
    !log.entries.some((entry) => entry.type === 'totals' && entry.values[key] === 0);
  const values = Object.entries(totals).map(([key, value]) => [
    key,
    value === 0 && isRevert(key) ? null : value,
  ]);
  return appendTotals(log, Object.fromEntries(values));
}

/**
 * Records a typed game count. While the count is outdated, an unchanged `games` is recorded too, which confirms the
 * taps since the previous game count.
 */
export function recordGames(log: EntryLog, games: number): PlayCounts {
  const isConfirmation = games === replayEntries(log).games && isGameCountOutdated(log);
  return isConfirmation
    ? appendEntry(log, { type: 'totals', values: { games } })
    : appendTotals(log, { games });
}

/** Subtracts `amount` by editing the newest game counts. Appending an entry would confirm the pending taps. */
function subtractGames(log: EntryLog, amount: number): PlayCounts {
  const reading = replayEntries(log).readings.at(-1);
  if (!reading || amount <= 0) return setEntries(log, log.entries);

  const { entryIndex } = reading;
  const entry = log.entries[entryIndex];
  if (entry.type === 'step') {
    const counts = replaceEntry(log, entryIndex, { ...entry, games: Math.max(0, entry.games - amount) });
    return subtractGames(counts, amount - entry.games);
  }
  const games = Math.max(log.startCounts.games, reading.games - amount);
  if (entry.type !== 'totals') return appendTotals(log, { games });
  return replaceEntry(log, entryIndex, { ...entry, values: { ...entry.values, games } });
}

/** Records a press of a step button, such as +100 or −10. */
export function recordGameStep(log: EntryLog, step: number): PlayCounts {
  if (step < 0) return subtractGames(log, -step);
  const { games } = replayEntries(log);
  const nextGames = Math.min(MAX_GAMES, games + step);
  const lastEntry = log.entries.at(-1);
  if (lastEntry?.type === 'totals' && hasGameCount(lastEntry)) return appendTotals(log, { games: nextGames });
  return appendEntry(log, { type: 'step', games: nextGames - games });
}

/** Returns the count keys of `counter` and of the counter that includes it. */
export function listIncrementedKeys(counters: Counter[], counter: Counter): string[] {
  return [counter, ...(counter.subsetOf ? [getCounter(counters, counter.subsetOf)] : [])].map(getCountKey);
}

/** `counts` is CountState.counts. A count cannot go below its start count plus the events in its subsets. */
export function canSubtract(
  { startCounts }: EntryLog,
  counts: Record<string, number>,
  counters: Counter[],
  counter: Counter,
): boolean {
  const subsetCount = sumValues(getSubsetCounters(counters, counter.key).map(({ key }) => counts[key] ?? 0));
  const startCount = counter.role === 'koyaku' ? 0 : startCounts[counter.role];
  return counts[getCountKey(counter)] > startCount + subsetCount;
}

/** Removes the newest tap of `key`, or lowers its typed total. */
function subtractTap(log: EntryLog, key: string): PlayCounts {
  const entryIndex = log.entries.findLastIndex((entry) => listEntryKeys(entry).includes(key));
  const entry = log.entries[entryIndex];
  if (entry?.type !== 'taps')
    return recordTotals(log, { [key]: Math.max(0, replayEntries(log).counts[key] - 1) });
  const field = key in entry.deferred ? 'deferred' : 'immediate';
  return replaceEntry(log, entryIndex, { ...entry, [field]: addCounts(entry[field], { [key]: -1 }) });
}

export function recordTap(log: PlayCounts, counters: Counter[], counter: Counter, step: 1 | -1): PlayCounts {
  const keys = listIncrementedKeys(counters, counter);
  if (step === -1) {
    const isAllowed = canSubtract(log, replayEntries(log).counts, counters, counter);
    return (isAllowed ? keys : []).reduce(subtractTap, setEntries(log, log.entries));
  }
  // A tap is deferred when its trials are games that are not entered yet. A subset's trials are its parent's
  // events, and an in-BIG koyaku's trials come from the player's own BIGs, so both are already known.
  const hasOwnTrials =
    counter.subsetOf !== undefined || (counter.trialsPerBig !== undefined && log.big > log.startCounts.big);
  const field = counter.role === 'koyaku' && !hasOwnTrials ? 'deferred' : 'immediate';
  const taps = Object.fromEntries(keys.map((key) => [key, 1]));
  return appendEntry(log, { type: 'taps', deferred: {}, immediate: {}, [field]: taps });
}
