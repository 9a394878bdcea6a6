import { normalizeSearchText } from '@rokuscope/shared';
import { GAMBLING_PROBLEM_PATTERNS } from './gambling-problem-patterns';
import { SELF_HARM_PATTERNS } from './self-harm-patterns';

const PATTERN_SETS = [GAMBLING_PROBLEM_PATTERNS, ...SELF_HARM_PATTERNS];
const UNSPACED_PATTERNS = PATTERN_SETS.flatMap(({ ja, zh }) => [...ja, ...zh]);
const SPACED_PATTERNS = PATTERN_SETS.flatMap(({ ko, en, es }) => [...ko, ...en, ...es]);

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
