import type { Language } from '@rokuscope/shared';
import { parseISO } from 'date-fns/parseISO';
import { formatCalendarDate } from '@/utils/calendar';
import { formatDate } from '@/utils/format-date';
import type { PlaySession } from './play-session';
import { formatClockTime, getSessionDate, hasStartTime } from './session-times';

type SessionStart = Pick<PlaySession, 'startedAt'>;

/** Formats the Asia/Tokyo date and, when the session has one, the time. */
export function formatStartTime(session: SessionStart, language: Language): string {
  const date = getSessionDate(session);
  const dateText = formatDate(parseISO(date), language);
  return hasStartTime(session) ? `${dateText} ${formatClockTime(session.startedAt, date)}` : dateText;
}

/** Formats the Asia/Tokyo date with its weekday. */
export function formatStartDate(session: SessionStart, language: Language): string {
  const date = getSessionDate(session);
  return `${formatDate(parseISO(date), language)} (${formatCalendarDate(date, 'EEE', language)})`;
}

/** Formats as "10:05–14:25". Returns an empty string for a result without times. */
export function formatTimeRange(session: PlaySession): string {
  if (!hasStartTime(session)) return '';
  const date = getSessionDate(session);
  const endedAt = session.status === 'ended' ? session.endedAt : null;
  return `${formatClockTime(session.startedAt, date)}–${endedAt ? formatClockTime(endedAt, date) : ''}`;
}
