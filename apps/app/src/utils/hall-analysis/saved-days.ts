import { isSameHallDay, type HallAnalysis, type HallDay } from './hall-analysis';

/** `group` is the key with which hallAnalysisCollection loads the day's analysis. */
export type SavedDay = HallDay & { group: string };

/** What to do with new rows for a hall and date that are already saved. */
export type OverlapResolution = 'merge' | 'replace' | 'skip';

/**
 * Returns the analysis's group key, from which the saved days can be listed without loading their tables. A record's
 * table never changes, so a key that includes `createdAt` is also a cache key for results computed from the table.
 */
export function getAnalysisGroup({ date, hallId, createdAt }: HallAnalysis): string {
  return `${date}/${hallId}/${createdAt}`;
}

export function parseAnalysisGroup(group: string): SavedDay {
  const parts = group.split('/');
  return { group, date: parts[0], hallId: parts.slice(1, -1).join('/') };
}

/**
 * `groups` and the result are newest first. Of several analyses of one hall and date, only the latest is returned.
 */
export function listSavedDays(groups: string[]): SavedDay[] {
  return groups
    .map(parseAnalysisGroup)
    .filter((day, index, days) => index === 0 || !isSameHallDay(day, days[index - 1]));
}
