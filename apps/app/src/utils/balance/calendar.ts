import type { Language } from '@rokuscope/shared';
import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DATE_LOCALES } from '@/utils/format-date';
import { formatSignedNumber } from '@/utils/format-number';

/** From this amount, a calendar cell has no room for a decimal. */
const MIN_ROUNDED_YEN = 100_000;

/** Returns the whole weeks that cover `yearMonth`, as YYYY-MM-DD, starting on the language's first weekday. */
export function getCalendarWeeks(yearMonth: string, language: Language): string[][] {
  const start = parseISO(yearMonth);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { locale: DATE_LOCALES[language] }).map(
    (weekStart) =>
      Array.from({ length: 7 }, (_, dayIndex) => format(addDays(weekStart, dayIndex), 'yyyy-MM-dd')),
  );
}

/** Formats `date` (YYYY-MM-DD) with a date-fns `pattern`, independently of the device's time zone. */
export function formatCalendarDate(date: string, pattern: string, language: Language): string {
  return format(parseISO(date), pattern, { locale: DATE_LOCALES[language] });
}

/** Formats `yen` in thousands. A non-zero amount is at least 0.1, so that it keeps its sign. */
export function formatThousands(yen: number): string {
  const stepYen = Math.abs(yen) < MIN_ROUNDED_YEN ? 100 : 1000;
  const stepCount = Math.max(1, Math.round(Math.abs(yen) / stepYen));
  return formatSignedNumber((Math.sign(yen) * stepCount * stepYen) / 1000);
}
