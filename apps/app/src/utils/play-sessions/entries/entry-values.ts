import { parseNumber } from '@rokuscope/shared';
import { addCounts, filterValues, type HitEntry, type SessionEntry, type TypedTotals } from './session-entry';

/** An entry whose editable fields are all numbers. HitEditSheet edits hits. */
export type NumericEntry = Exclude<SessionEntry, HitEntry>;

/** Numbers by field name: "games", "start", a count key or a ceiling id. Null is a blank field. */
export type EntryValues = TypedTotals;

export function parseEntryValues(texts: Record<string, string>): EntryValues {
  return Object.fromEntries(Object.entries(texts).map(([name, text]) => [name, parseNumber(text)]));
}

export function getEntryValues(entry: NumericEntry): EntryValues {
  switch (entry.type) {
    case 'taps':
      return addCounts(entry.immediate, entry.deferred);
    case 'step':
      return { games: entry.games };
    case 'totals':
      return entry.values;
    case 'range':
      return { start: entry.start ?? null };
    case 'seat':
    case 'current':
      return { ...(entry.games !== undefined && { games: entry.games }), ...entry.progress };
  }
}

function selectNumbers(values: EntryValues): Record<string, number> {
  return Object.fromEntries(
    Object.entries(values).flatMap(([name, value]) => (value === null ? [] : [[name, value]])),
  );
}

export function setEntryValues(entry: NumericEntry, values: EntryValues): NumericEntry {
  const { games, ...others } = selectNumbers(values);
  switch (entry.type) {
    case 'taps':
      return {
        ...entry,
        deferred: filterValues(others, (key, count) => count > 0 && key in entry.deferred),
        immediate: filterValues(others, (key, count) => count > 0 && !(key in entry.deferred)),
      };
    case 'step':
      return { ...entry, games: games ?? 0 };
    case 'totals':
      return {
        ...entry,
        values: filterValues(values, (key, value) => value !== null || entry.values[key] === null),
      };
    case 'range':
      return { ...entry, start: others.start };
    case 'seat':
      return { ...entry, games: games ?? 0, progress: others };
    case 'current':
      return { ...entry, games, progress: others };
  }
}
