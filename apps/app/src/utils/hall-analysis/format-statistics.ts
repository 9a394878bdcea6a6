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

export function formatDateRange(firstDate: string, lastDate: string, language: Language): string {
  return [...new Set([firstDate, lastDate])].map((date) => formatDate(parseISO(date), language)).join(' – ');
}

/** Formats a difference of payout rates, which is in percentage points. */
export function formatPoints(points: number): string {
  if (points === 0) return '±0.0%';
  return `${points > 0 ? '+' : ''}${points.toFixed(1)}%`;
}

export function formatDiff(diff: number | null): string {
  return diff === null ? NO_VALUE : formatSignedNumber(Math.round(diff));
}

export function formatAverageGames({ games, unitCount }: PlayTotals): string {
  return unitCount === 0 ? NO_VALUE : formatGames(games / unitCount);
}
