export const DAY_MS = 86_400_000;

/** Asia/Tokyo has a fixed UTC offset and no daylight saving time. */
const TOKYO_OFFSET_MS = 9 * 3_600_000;

/** Returns the calendar date in Asia/Tokyo as YYYY-MM-DD. */
export function getTokyoDate(time: Date): string {
  return new Date(time.getTime() + TOKYO_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the Asia/Tokyo calendar day that contains `time`; `end` is exclusive. */
export function getTokyoDayRange(time: Date): { start: Date; end: Date } {
  const startMs = Date.parse(getTokyoDate(time)) - TOKYO_OFFSET_MS;
  return { start: new Date(startMs), end: new Date(startMs + DAY_MS) };
}
