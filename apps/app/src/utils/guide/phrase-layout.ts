/**
 * Matches the end of a word: spaces, a comma, or a Japanese particle. Hermes lacks Intl.Segmenter, so a particle is
 * recognised by the change of script beside it.
 */
const WORD_END_PATTERN = / +|[、，を]|[一-龥ァ-ー]は|[はがにでとのもへ](?=[一-龥ァ-ヶA-Za-z0-9])/g;
const SENTENCE_END_PATTERN = /[。？！]+[」』）]?/g;

/** Upper bounds of a bold character's average width, in em. */
const CHARACTER_WIDTHS = { latin: 0.66, cjk: 1.02 };
const MIN_FONT_SIZE = 20;
const MAX_SHORT_TEXT_LENGTH = 40;
/** The largest font size as a fraction of the line width. */
const FONT_SIZE_RATIOS = { short: 0.14, long: 0.085 };

function splitAfter(text: string, pattern: RegExp): string[] {
  return text
    .replace(pattern, '$&\n')
    .split('\n')
    .filter((part) => part.trim() !== '');
}

/** Splits `text` into sentences, and each sentence into words. A word includes its trailing space. */
export function splitPhrase(text: string): string[][] {
  return splitAfter(text, SENTENCE_END_PATTERN).map((sentence) => splitAfter(sentence, WORD_END_PATTERN));
}

function getWordWidth(word: string): number {
  const latinCount = word.match(/[ -ÿ]/g)?.length ?? 0;
  return latinCount * CHARACTER_WIDTHS.latin + (word.length - latinCount) * CHARACTER_WIDTHS.cjk;
}

/** Returns the largest font size at which every word of `text` fits in `lineWidth`. */
export function getPhraseFontSize(text: string, lineWidth: number): number {
  const maxSize = lineWidth * FONT_SIZE_RATIOS[text.length > MAX_SHORT_TEXT_LENGTH ? 'long' : 'short'];
  const fittingSize = lineWidth / Math.max(...splitPhrase(text).flat().map(getWordWidth));
  return Math.max(MIN_FONT_SIZE, Math.floor(Math.min(maxSize, fittingSize)));
}
