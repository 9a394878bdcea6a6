const WEEKDAYS = '日月火水木金土';

/** Captures the year, month, day and weekday. A time of day may follow. */
const DATE_PATTERN =
  /^(?:(\d{4})[-/.年] ?)?(\d{1,2})[-/.月] ?(\d{1,2})日? ?(?:\((.)[^)]*\))?(?:T?\d{1,2}:\d\d[\d:.+Z]*)?$/;
const COMPACT_DATE_PATTERN = /^(20\d\d)(\d\d)(\d\d)$/;
const BARE_DATE_PATTERN = /^\d{1,2}[-/.]\d{1,2}$/;

/** How many years, counting back from the current one, are searched for a date that states no year. */
const SEARCHED_YEAR_COUNT = 6;

function createDate(year: number, month: number, day: number): Date | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date : undefined;
}

function formatIsoDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

/**
 * Returns YYYY-MM-DD for a date in the order year, month, day. Without a year, it is the latest such date up to
 * `today` that has the stated weekday. Returns undefined for anything else, such as the ambiguous 01/05/2026.
 */
export function parseTableDate(text: string, today: string): string | undefined {
  const match = DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text);
  if (!match) return undefined;

  const [, year, month, day, weekday] = match;
  if (year) {
    const date = createDate(Number(year), Number(month), Number(day));
    return date && formatIsoDate(date);
  }
  const weekdayIndex = weekday ? WEEKDAYS.indexOf(weekday) : -1;
  for (let age = 0; age < SEARCHED_YEAR_COUNT; age += 1) {
    const date = createDate(Number(today.slice(0, 4)) - age, Number(month), Number(day));
    if (date && formatIsoDate(date) <= today && (weekdayIndex < 0 || date.getUTCDay() === weekdayIndex))
      return formatIsoDate(date);
  }
  return undefined;
}

/** False for a bare "4/6", which can also be a rate, a count of wins or a page number. */
export function isExplicitDate(text: string): boolean {
  return COMPACT_DATE_PATTERN.test(text) || (DATE_PATTERN.test(text) && !BARE_DATE_PATTERN.test(text));
}
