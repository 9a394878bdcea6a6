import { getTokyoDayRange } from '@rokuscope/shared';
import { shiftMonth } from '@/utils/calendar';
import { isConflictCopy, type PlaySession } from '@/utils/play-sessions/play-session';

export const PERIOD_UNITS = ['month', 'year', 'all'] as const;

/** The month or year in Asia/Tokyo that contains `yearMonth` (YYYY-MM), or all time. */
export type Period = { unit: (typeof PERIOD_UNITS)[number]; yearMonth: string };

export const ALL_TIME: Period = { unit: 'all', yearMonth: '1970-01' };

export function getMonthPeriod(date: string): Period {
  return { unit: 'month', yearMonth: date.slice(0, 7) };
}

/** Returns YYYY-MM-DD. */
export function getFirstDate({ unit, yearMonth }: Period): string {
  return unit === 'year' ? `${yearMonth.slice(0, 4)}-01-01` : `${yearMonth}-01`;
}

export function shiftPeriod(period: Period, offset: number): Period {
  return {
    ...period,
    yearMonth: shiftMonth(getFirstDate(period).slice(0, 7), offset * (period.unit === 'year' ? 12 : 1)),
  };
}

/** A conflict copy duplicates its origin's amounts, so it enters no total until the player keeps it. */
function omitConflictCopies(sessions: PlaySession[]): PlaySession[] {
  return sessions.filter((session) => !isConflictCopy(session));
}

/** `end` is exclusive. UTC ISO strings are compared as text, so no session's time is parsed. */
function filterByStartTime(sessions: PlaySession[], start: Date, end: Date): PlaySession[] {
  const startTime = start.toISOString();
  const endTime = end.toISOString();
  return omitConflictCopies(
    sessions.filter(({ startedAt }) => startedAt >= startTime && startedAt < endTime),
  );
}

export function filterByDate(sessions: PlaySession[], date: string): PlaySession[] {
  const { start, end } = getTokyoDayRange(new Date(date));
  return filterByStartTime(sessions, start, end);
}

function getPeriodStart(period: Period): Date {
  return getTokyoDayRange(new Date(getFirstDate(period))).start;
}

export function filterByPeriod(sessions: PlaySession[], period: Period): PlaySession[] {
  if (period.unit === 'all') return omitConflictCopies(sessions);
  return filterByStartTime(sessions, getPeriodStart(period), getPeriodStart(shiftPeriod(period, 1)));
}
