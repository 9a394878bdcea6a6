import { getTokyoDate } from '@rokuscope/shared';
import type { PlaySession } from './play-session';

/** A session belongs to the Asia/Tokyo date on which it started. Returns YYYY-MM-DD. */
export function getSessionDate({ startedAt }: Pick<PlaySession, 'startedAt'>): string {
  return getTokyoDate(new Date(startedAt));
}

/** A session left open overnight or resumed on a later day ends at its last known time on its own day. */
export function getEndTime({ startedAt, endedAt, updatedAt }: PlaySession, now: Date): string {
  const startDate = getSessionDate({ startedAt });
  return (
    [now.toISOString(), updatedAt].find((time) => getTokyoDate(new Date(time)) === startDate) ??
    endedAt ??
    startedAt
  );
}

/** Moves a session to `date` (YYYY-MM-DD in Asia/Tokyo), keeping its time of day and duration. */
export function moveToDate(
  { startedAt, endedAt }: PlaySession,
  date: string,
): Pick<PlaySession, 'startedAt' | 'endedAt'> {
  const offsetMs = Date.parse(date) - Date.parse(getSessionDate({ startedAt }));
  const shiftTime = (time: string): string => new Date(Date.parse(time) + offsetMs).toISOString();
  return { startedAt: shiftTime(startedAt), endedAt: endedAt && shiftTime(endedAt) };
}
