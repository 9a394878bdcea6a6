import { normalizeSearchText } from '@rokuscope/shared';
import {
  CHINESE_PATTERNS,
  ENGLISH_PATTERNS,
  JAPANESE_PATTERNS,
  KOREAN_PATTERNS,
  SPANISH_PATTERNS,
} from './support-patterns';

const UNSPACED_PATTERNS = [...JAPANESE_PATTERNS, ...CHINESE_PATTERNS];
const SPACED_PATTERNS = [...KOREAN_PATTERNS, ...ENGLISH_PATTERNS, ...SPANISH_PATTERNS];

/** Folds width and case, and removes apostrophes and Latin diacritics. Word boundaries are kept. */
function normalizeWords(text: string): string {
  return text
    .replace(/['’‘`´＇]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s+/g, ' ');
}

/** Checks every supported language, because a player may write in a language other than the app's. */
export function shouldOfferSupport(text: string): boolean {
  const unspacedText = normalizeSearchText(text);
  const spacedText = normalizeWords(text);
  return (
    UNSPACED_PATTERNS.some((pattern) => pattern.test(unspacedText)) ||
    SPACED_PATTERNS.some((pattern) => pattern.test(spacedText))
  );
}
