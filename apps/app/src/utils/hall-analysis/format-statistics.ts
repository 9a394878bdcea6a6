import type { Language, PlayTotals } from '@rokuscope/shared';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ColorName } from '@/constants/theme';
import { DATE_LOCALES, formatDate } from '@/utils/format-date';
import { formatNumber, formatPercent, formatSignedNumber, NO_VALUE } from '@/utils/format-number';

/** Formats `date`, given as YYYY-MM-DD, with its weekday. */
export function formatCalendarDate(date: string, language: Language): string {
  const day = parseISO(date);
  return `${formatDate(day, language)} (${format(day, 'EEE', { locale: DATE_LOCALES[language] })})`;
}

export function formatDiff(diff: number | null): string {
  return diff === null ? NO_VALUE : formatSignedNumber(Math.round(diff));
}

export function getDiffColor(diff: number | null): ColorName {
  if (!diff) return 'textTertiary';
  return diff > 0 ? 'success' : 'error';
}

export function formatPayoutRate(payoutRate: number | null): string {
  return payoutRate === null ? NO_VALUE : formatPercent(payoutRate / 100, 1);
}

export function formatGames(games: number): string {
  return `${formatNumber(Math.round(games))}G`;
}

export function formatAverageGames({ games, unitCount }: PlayTotals): string {
  return unitCount === 0 ? NO_VALUE : formatGames(games / unitCount);
}
