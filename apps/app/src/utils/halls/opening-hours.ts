import { getTokyoDayRange } from '@rokuscope/shared';

const MINUTE_MS = 60_000;

function parseMinuteOfDay(clockTime: string): number {
  const [hour, minute] = clockTime.split(':').map(Number);
  return hour * 60 + minute;
}

/** The hours are HH:MM in Asia/Tokyo. A `closeTime` that is not after `openTime` lies on the next day. */
export function isOpenAt(openTime: string, closeTime: string, time: Date): boolean {
  const minute = (time.getTime() - getTokyoDayRange(time).start.getTime()) / MINUTE_MS;
  const hasOpened = minute >= parseMinuteOfDay(openTime);
  const isBeforeClosing = minute < parseMinuteOfDay(closeTime);
  return openTime < closeTime ? hasOpened && isBeforeClosing : hasOpened || isBeforeClosing;
}
