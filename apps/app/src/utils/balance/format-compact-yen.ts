import type { Language } from '@rokuscope/shared';
import { formatSignedNumber } from '@/utils/format-number';

/** A calendar cell has room for a sign and five characters. */
const MIN_ABBREVIATED_YEN = 10_000;
const MIN_ROUNDED_YEN = 100_000;

/** The abbreviation per language. Hermes on iOS does not support compact notation in Intl.NumberFormat. */
const UNITS: Record<Language, [unitYen: number, suffix: string]> = {
  ja: [10_000, '万'],
  en: [1000, 'k'],
  'zh-Hans': [10_000, '万'],
  'zh-Hant': [10_000, '萬'],
  ko: [10_000, '만'],
  es: [1000, 'k'],
};

export function formatCompactYen(yen: number, language: Language): string {
  if (Math.abs(yen) < MIN_ABBREVIATED_YEN) return formatSignedNumber(yen);
  const [unitYen, suffix] = UNITS[language];
  const stepYen = Math.abs(yen) < MIN_ROUNDED_YEN ? unitYen / 10 : unitYen;
  const roundedYen = Math.sign(yen) * Math.round(Math.abs(yen) / stepYen) * stepYen;
  return formatSignedNumber(roundedYen / unitYen) + suffix;
}
