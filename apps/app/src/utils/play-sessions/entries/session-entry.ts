import type { Counter } from '@rokuscope/shared';
import type { PlaySession, SessionEntry } from '@/api/generated/client';

export type { SessionEntry };

export type EntryOfType<Type extends SessionEntry['type']> = Extract<SessionEntry, { type: Type }>;
export type HitEntry = EntryOfType<'hit'>;
export type HitEvent = HitEntry['event'];
export type TypedTotals = EntryOfType<'totals'>['values'];

/** The input from which every count of a session derives. */
export type EntryLog = Pick<PlaySession, 'startCounts' | 'entries'>;

/** An EntryLog with its derived totals. */
export type PlayCounts = EntryLog & Pick<PlaySession, 'games' | 'big' | 'reg' | 'koyaku'>;

export const CUSTOM_KEY_PREFIX = 'custom-';

/** Returns the key under which entries hold the count of `counter`. */
export function getCountKey(counter: Counter): string {
  return counter.role === 'koyaku' ? counter.key : counter.role;
}

export function isBonusKey(key: string): key is 'big' | 'reg' {
  return key === 'big' || key === 'reg';
}

export function isCustomKey(key: string): boolean {
  return key.startsWith(CUSTOM_KEY_PREFIX);
}

/** Returns the count keys that `entry` changes. */
export function listEntryKeys(entry: SessionEntry): string[] {
  if (entry.type === 'taps') return Object.keys({ ...entry.immediate, ...entry.deferred });
  if (entry.type === 'totals') return Object.keys(entry.values).filter((key) => key !== 'games');
  return entry.type === 'hit' ? entry.keys : [];
}

export function filterValues<Value>(
  values: Record<string, Value>,
  predicate: (key: string, value: Value) => boolean,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(values).filter(([key, value]) => predicate(key, value)));
}

/** Adds by key and omits sums of 0. */
export function addCounts(
  left: Record<string, number>,
  right: Record<string, number>,
): Record<string, number> {
  const sums = { ...left };
  for (const [key, count] of Object.entries(right)) sums[key] = (sums[key] ?? 0) + count;
  return filterValues(sums, (_, sum) => sum !== 0);
}
