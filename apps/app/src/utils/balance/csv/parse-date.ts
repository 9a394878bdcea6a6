export const DATE_ORDERS = ['yearFirst', 'monthFirst', 'dayFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The player's answers for dates that do not determine their year or their order. */
export type DateOptions = { year?: number; dateOrder?: DateOrder };

export type DateError = 'noDate' | 'invalidDate' | 'missingYear' | 'ambiguousDate';

const MIN_YEAR = 1980;
const REIWA_OFFSET_YEARS = 2018;

const REIWA_PATTERN = /^(?:令和|R) ?(\d{1,2}|元)(?=\D)/i;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;

/** Two or three numbers, optionally followed by a weekday or a time. */
const DATE_PATTERN = /^(\d{1,4}) ?[-/.年月] ?(\d{1,2})(?: ?[-/.月] ?(\d{1,4}))?(?:$|[日(T, ])/;

const DATE_LIKE_PATTERN = /^ ?(?:(?:令和|R)? ?(?:\d{1,4}|元) ?[-/.年月] ?\d[^,;、|\t]*|\d{8})$/;

/** True when the whole of `cell` has the form of a date, valid or not. */
export function isDateLike(cell: string): boolean {
  return DATE_LIKE_PATTERN.test(cell.normalize('NFKC'));
}

/** Returns the year, month and day. */
function orderParts(
  [first, second, third]: string[],
  { year, dateOrder }: DateOptions,
): string[] | DateError {
  if (first.length === 4) return third ? [first, second, third] : 'noDate';
  if (!third) return year ? [String(year), first, second] : 'missingYear';
  if (!dateOrder) return 'ambiguousDate';
  return {
    yearFirst: [first, second, third],
    monthFirst: [third, first, second],
    dayFirst: [third, second, first],
  }[dateOrder];
}

/** Reads a normalised cell as YYYY-MM-DD. */
export function parseDate(cell: string, options: DateOptions = {}): { date: string } | { error: DateError } {
  const text = cell.replace(REIWA_PATTERN, (_, eraYear) =>
    String(REIWA_OFFSET_YEARS + (Number(eraYear) || 1)),
  );
  const match = DATE_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (!match) return { error: /\d/.test(text) ? 'invalidDate' : 'noDate' };

  const parts = orderParts(match.slice(1), options);
  if (typeof parts === 'string') return { error: parts };
  const [year, month, day] = [parts[0].padStart(4, '200'), parts[1], parts[2]].map(Number);
  const time = new Date(Date.UTC(year, month - 1, day));
  const isValid = year >= MIN_YEAR && time.getUTCMonth() === month - 1 && time.getUTCDate() === day;
  return isValid ? { date: time.toISOString().slice(0, 10) } : { error: 'invalidDate' };
}
