import type { Language, PlayTotals } from '@rokuscope/shared';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DATE_LOCALES, formatDate } from '@/utils/format-date';
import { formatGames, formatSignedNumber, NO_VALUE } from '@/utils/format-number';

/** Formats `date`, given as YYYY-MM-DD, with its weekday. */
export function formatDateWithWeekday(date: string, language: Language): string {
  const day = parseISO(date);
  return `${formatDate(day, language)} (${format(day, 'EEE', { locale: DATE_LOCALES[language] })})`;
}

export function formatDiff(diff: number | null): string {
  return diff === null ? NO_VALUE : formatSignedNumber(Math.round(diff));
}

export function formatAverageGames({ games, unitCount }: PlayTotals): string {
  return unitCount === 0 ? NO_VALUE : formatGames(games / unitCount);
}
