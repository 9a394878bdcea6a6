import { normalizeSearchText } from '@rokuscope/shared';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getSessionDate } from '@/utils/play-sessions/session-times';
import { sortNewestFirst } from '@/utils/sort-newest-first';
import { calculateTotals, type BalanceTotals } from './totals';

export type Grouping = 'month' | 'model' | 'hall';

/** `sessions` is not empty, and is sorted newest first. */
export type BalanceGroup = { key: string; sessions: PlaySession[]; totals: BalanceTotals };

const KEY_SELECTORS: Record<Grouping | 'day', (session: PlaySession) => string> = {
  day: getSessionDate,
  month: (session) => getSessionDate(session).slice(0, 7),
  model: ({ modelId, machineKind, modelName }) =>
    modelId ?? `${machineKind}:${normalizeSearchText(modelName)}`,
  hall: ({ hallId, hallName }) => hallId ?? `name:${normalizeSearchText(hallName ?? '')}`,
};

/**
 * Days and months are sorted newest first. Models and halls are sorted by absolute balance, so a loss ranks as
 * high as a win of the same size.
 */
export function groupSessions(sessions: PlaySession[], grouping: Grouping | 'day'): BalanceGroup[] {
  const sessionsByKey = new Map<string, PlaySession[]>();
  for (const session of sortNewestFirst(sessions, ({ startedAt }) => startedAt)) {
    const key = KEY_SELECTORS[grouping](session);
    const members = sessionsByKey.get(key);
    if (members) members.push(session);
    else sessionsByKey.set(key, [session]);
  }
  const groups = [...sessionsByKey].map(([key, members]) => ({
    key,
    sessions: members,
    totals: calculateTotals(members),
  }));
  if (grouping === 'day' || grouping === 'month') return groups;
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
