import type { Language } from '@rokuscope/shared';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DATE_LOCALES } from '@/utils/format-date';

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

export function shiftMonth(yearMonth: string, monthCount: number): string {
  return format(addMonths(parseISO(yearMonth), monthCount), 'yyyy-MM');
}
