import { isSameHallDay, type HallAnalysis, type HallDay } from './hall-analysis';

/** `group` loads the day's analysis. */
export type SavedDay = HallDay & { group: string };

/** What to do with new rows for a hall and date that are already saved. */
export type OverlapResolution = 'merge' | 'replace' | 'skip';

/**
 * The groups list the saved days without loading their tables. A record's table never changes, so `createdAt`
 * makes the group a cache key for anything computed from the table.
 */
export function getAnalysisGroup({ date, hallId, createdAt }: HallAnalysis): string {
  return `${date}/${hallId}/${createdAt}`;
}

export function parseAnalysisGroup(group: string): SavedDay {
  const parts = group.split('/');
  return { group, date: parts[0], hallId: parts.slice(1, -1).join('/') };
}

/** `groups` and the result are newest first. When two devices saved one hall and date, the later analysis counts. */
export function listSavedDays(groups: string[]): SavedDay[] {
  return groups
    .map(parseAnalysisGroup)
    .filter((day, index, days) => index === 0 || !isSameHallDay(day, days[index - 1]));
}
