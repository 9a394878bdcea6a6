import type { BonusCounts } from '@rokuscope/shared';
import type { EntryLog, PlayCounts, SessionEntry } from './entries/session-entry';
import { setEntries } from './entries/set-entries';

const FIELDS = ['games', 'big', 'reg'] as const;

/** Replaces the start counts. Typed totals stay as typed; taps and steps add to the new start. */
export function replaceStartCounts({ entries }: EntryLog, startCounts: BonusCounts): PlayCounts {
  return setEntries({ startCounts, entries }, entries);
}

/** Replaces the start counts and moves every typed total by the same amount, which keeps the player's own play. */
export function shiftStartCounts(log: EntryLog, startCounts: BonusCounts): PlayCounts {
  const shiftValue = (field: keyof BonusCounts, value: number): number =>
    Math.max(0, value + startCounts[field] - log.startCounts[field]);

  function shiftEntry(entry: SessionEntry): SessionEntry {
    if (entry.type === 'range' && entry.unit === 'games' && entry.start !== undefined)
      return { ...entry, start: shiftValue('games', entry.start) };
    if (entry.type !== 'totals') return entry;
    const values = { ...entry.values };
    for (const field of FIELDS) {
      const value = values[field];
      if (typeof value === 'number') values[field] = shiftValue(field, value);
    }
    return { ...entry, values };
  }

  return replaceStartCounts({ ...log, entries: log.entries.map(shiftEntry) }, startCounts);
}

/** True when the typed totals could either already include the changed `startCounts` or need shifting by them. */
export function isStartChangeAmbiguous(log: EntryLog, startCounts: BonusCounts): boolean {
  const kept = replaceStartCounts(log, startCounts);
  const shifted = shiftStartCounts(log, startCounts);
  return (
    FIELDS.some((field) => kept[field] !== shifted[field]) &&
    FIELDS.every((field) => kept[field] >= startCounts[field])
  );
}
