import { getTokyoDate, getTokyoDayRange } from '@rokuscope/shared';
import type { PlaySession } from './play-session';

const MINUTE_MS = 60_000;

/** Hours from 24 continue past midnight, as Japanese timetables write them. */
const CLOCK_TIME_PATTERN = /^([0-3]?\d|4[0-7])(?:[:.時]?([0-5]\d)(?:分|:\d\d)?|時)?$/;

/** A session belongs to the Asia/Tokyo date on which it started. Returns YYYY-MM-DD. */
export function getSessionDate({ startedAt }: Pick<PlaySession, 'startedAt'>): string {
  return getTokyoDate(new Date(startedAt));
}

/**
 * Returns `now` if it is on the session's start date, and otherwise `updatedAt` if that is. The fallback is the
 * previous `endedAt`, or `startedAt`.
 */
export function getEndTime({ startedAt, endedAt, updatedAt }: PlaySession, now: Date): string {
  const startDate = getSessionDate({ startedAt });
  return (
    [now.toISOString(), updatedAt].find((time) => getTokyoDate(new Date(time)) === startDate) ??
    endedAt ??
    startedAt
  );
}

/** Returns 0 for a result without times. An active session counts until its last change. */
export function getPlayedMinutes(session: PlaySession): number {
  const endTime =
    session.status === 'active' ? getEndTime(session, new Date(session.updatedAt)) : session.endedAt;
  return endTime
    ? Math.max(0, Math.round((Date.parse(endTime) - Date.parse(session.startedAt)) / MINUTE_MS))
    : 0;
}

/** Returns the ISO time `minutes` after midnight of `date` in Asia/Tokyo. Midnight itself means "no start time". */
export function createTokyoTime(date: string, minutes = 0): string {
  return new Date(getTokyoDayRange(new Date(date)).start.getTime() + minutes * MINUTE_MS).toISOString();
}

export function hasStartTime(session: Pick<PlaySession, 'startedAt'>): boolean {
  return session.startedAt !== createTokyoTime(getSessionDate(session));
}

/** Formats `time` as H:MM, counted from the start of `date` in Asia/Tokyo. */
export function formatClockTime(time: string, date: string): string {
  const minutes = Math.floor((Date.parse(time) - Date.parse(createTokyoTime(date))) / MINUTE_MS);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Returns the minutes of "9", "930", "9:30" or "9時30分", and undefined for any other text. */
export function parseClockTime(text: string): number | undefined {
  const match = CLOCK_TIME_PATTERN.exec(text.normalize('NFKC').trim());
  return match ? Number(match[1]) * 60 + Number(match[2] ?? 0) : undefined;
}

/** Returns a sorted copy. Results of one day that have no times keep their order. */
export function sortOldestFirst(sessions: PlaySession[]): PlaySession[] {
  return [...sessions].sort(
    (left, right) => Number(left.startedAt > right.startedAt) - Number(left.startedAt < right.startedAt),
  );
}
