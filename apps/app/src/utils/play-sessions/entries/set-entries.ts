import { replayEntries } from './replay-entries';
import {
  addCounts,
  filterValues,
  isBonusKey,
  isCustomKey,
  listEntryKeys,
  type EntryLog,
  type PlayCounts,
  type SessionEntry,
} from './session-entry';

/** Above this length, old entries are combined, which limits the replay time and the bytes written per tap. */
const MAX_DETAILED_ENTRIES = 240;

const TREND_INTERVAL_GAMES = 200;

/** The trend has one point per interval. */
export function getTrendInterval(games: number): number {
  return Math.floor(games / TREND_INTERVAL_GAMES);
}

/** Returns undefined when the two entries must stay separate. */
function combineEntries(left: SessionEntry, right: SessionEntry): SessionEntry | undefined {
  if (left.type === 'taps' && right.type === 'taps') {
    return {
      type: 'taps',
      deferred: addCounts(left.deferred, right.deferred),
      immediate: addCounts(left.immediate, right.immediate),
    };
  }
  if (left.type === 'step' && right.type === 'step') return { type: 'step', games: left.games + right.games };
  if (left.type !== 'current' || right.type !== 'current') return undefined;
  // After a baseline, a higher count adds games and must stay separate. A lower count corrects the baseline.
  if (left.isBaseline && (right.games ?? 0) > (left.games ?? 0)) return undefined;
  return { ...left, games: right.games ?? left.games, progress: { ...left.progress, ...right.progress } };
}

function hasEffect(entry: SessionEntry, entries: SessionEntry[]): boolean {
  if (entry.type === 'taps') return listEntryKeys(entry).length > 0;
  if (entry.type === 'step') return entry.games > 0;
  if (entry.type === 'totals') return Object.keys(entry.values).length > 0;
  if (entry.type === 'current') return entry.games !== undefined || Object.keys(entry.progress).length > 0;
  return entry.type !== 'range' || entries.some((other) => listEntryKeys(other).includes(entry.key));
}

function normalizeEntries(entries: SessionEntry[]): SessionEntry[] {
  const result: SessionEntry[] = [];
  for (const entry of entries) {
    if (!hasEffect(entry, entries)) continue;
    const previous = result.at(-1);
    const combined = previous && combineEntries(previous, entry);
    if (combined) result[result.length - 1] = combined;
    else result.push(entry);
  }
  return result;
}

/** Merges the oldest game count that is not a trend point into the next one. No derived value changes. */
function compactEntries(log: EntryLog): SessionEntry[] {
  const { entries } = log;
  const { readings } = replayEntries(log);
  for (const [readingIndex, { entryIndex, games }] of readings.slice(0, -1).entries()) {
    const [entry, taps, nextEntry] = entries.slice(entryIndex, entryIndex + 3);
    const next = readings[readingIndex + 1];
    if (taps.type !== 'taps' || next.entryIndex !== entryIndex + 2) continue;
    if (getTrendInterval(games) !== getTrendInterval(next.games) || listEntryKeys(entry).length > 0) continue;

    const combined = nextEntry.type === 'totals' ? nextEntry : combineEntries(entry, nextEntry);
    if (combined && entry.type === nextEntry.type)
      return normalizeEntries([
        ...entries.slice(0, entryIndex),
        taps,
        combined,
        ...entries.slice(entryIndex + 3),
      ]);
  }
  return entries;
}

/** Returns the fields to save when the entries of `log` become `nextEntries`. */
export function setEntries({ startCounts }: EntryLog, nextEntries: SessionEntry[]): PlayCounts {
  let entries = normalizeEntries(nextEntries);
  if (entries.length > MAX_DETAILED_ENTRIES) entries = compactEntries({ startCounts, entries });
  const { games, counts } = replayEntries({ startCounts, entries });
  const koyaku = filterValues(counts, (key) => !isBonusKey(key) && !isCustomKey(key));
  return { startCounts, entries, games, big: counts.big, reg: counts.reg, koyaku };
}

export function appendEntry(log: EntryLog, entry: SessionEntry): PlayCounts {
  return setEntries(log, [...log.entries, entry]);
}

/** Deletes the entry when `replacement` is undefined. */
export function replaceEntry(log: EntryLog, entryIndex: number, replacement?: SessionEntry): PlayCounts {
  return setEntries(
    log,
    log.entries.flatMap((entry, index) => (index === entryIndex ? (replacement ?? []) : entry)),
  );
}

/** Removes from every entry the counts whose key fails `isKept`. */
export function filterCountKeys(log: EntryLog, isKept: (key: string) => boolean): PlayCounts {
  function filterEntry(entry: SessionEntry): SessionEntry {
    if (entry.type === 'hit') return { ...entry, keys: entry.keys.filter(isKept) };
    if (entry.type === 'totals')
      return { ...entry, values: filterValues(entry.values, (key) => key === 'games' || isKept(key)) };
    if (entry.type !== 'taps') return entry;
    return {
      ...entry,
      deferred: filterValues(entry.deferred, isKept),
      immediate: filterValues(entry.immediate, isKept),
    };
  }
  return setEntries(log, log.entries.map(filterEntry));
}
