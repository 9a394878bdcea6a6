import { normalizeSearchText } from '@rokuscope/shared';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getSessionDate } from '@/utils/play-sessions/session-times';
import { sortNewestFirst } from '@/utils/sort-newest-first';
import { calculateTotals, type BalanceTotals } from './totals';

export const GROUPINGS = ['month', 'model', 'hall', 'weekday', 'dateDigit', 'tag'] as const;

export type Grouping = (typeof GROUPINGS)[number];

/** `sessions` is not empty, and is sorted newest first. */
export type BalanceGroup = { key: string; sessions: PlaySession[]; totals: BalanceTotals };

/** The key of the sessions without a tag. It cannot collide with a tag, because parseTags splits at '#'. */
export const UNTAGGED_KEY = '#';

const KEY_SELECTORS: Record<Grouping | 'day' | 'import', (session: PlaySession) => string[]> = {
  day: (session) => [getSessionDate(session)],
  import: ({ importedAt }) => (importedAt ? [importedAt] : []),
  month: (session) => [getSessionDate(session).slice(0, 7)],
  model: ({ modelId, machineKind, modelName }) => [
    modelId ?? `${machineKind}:${normalizeSearchText(modelName)}`,
  ],
  hall: ({ hallId, hallName }) => [hallId ?? `name:${normalizeSearchText(hallName ?? '')}`],
  // The ISO weekday: 1 is Monday.
  weekday: (session) => [String(new Date(getSessionDate(session)).getUTCDay() || 7)],
  dateDigit: (session) => [getSessionDate(session).slice(-1)],
  tag: ({ tags }) => (tags?.length ? tags : [UNTAGGED_KEY]),
};

export function filterByGroup(sessions: PlaySession[], grouping: Grouping, key: string): PlaySession[] {
  return sessions.filter((session) => KEY_SELECTORS[grouping](session).includes(key));
}

/**
 * Days and months are sorted newest first, and weekdays and date digits in calendar order. The others are sorted by
 * absolute balance, so a loss ranks as high as a win of the same size. A session counts under each of its tags.
 */
export function groupSessions(sessions: PlaySession[], grouping: keyof typeof KEY_SELECTORS): BalanceGroup[] {
  const sessionsByKey = new Map<string, PlaySession[]>();
  for (const session of sortNewestFirst(sessions, ({ startedAt }) => startedAt)) {
    for (const key of KEY_SELECTORS[grouping](session)) {
      const members = sessionsByKey.get(key);
      if (members) members.push(session);
      else sessionsByKey.set(key, [session]);
    }
  }
  const groups = [...sessionsByKey].map(([key, members]) => ({
    key,
    sessions: members,
    totals: calculateTotals(members),
  }));
  if (grouping === 'day' || grouping === 'month') return groups;
  if (grouping === 'weekday' || grouping === 'dateDigit')
    return groups.sort((left, right) => Number(left.key) - Number(right.key));
  return groups.sort((left, right) => Math.abs(right.totals.balanceYen) - Math.abs(left.totals.balanceYen));
}

/** Returns 0 followed by the running total after each of `days`, oldest first. */
export function accumulateBalance(days: BalanceGroup[]): number[] {
  const cumulativeYen = [0];
  [...days]
    .reverse()
    .forEach(({ totals }, index) => cumulativeYen.push(cumulativeYen[index] + totals.balanceYen));
  return cumulativeYen;
}
