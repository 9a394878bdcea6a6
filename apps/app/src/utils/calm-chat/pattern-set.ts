/**
 * `ja` and `zh` (both scripts) are matched against normalizeSearchText's output, in which katakana is hiragana and
 * whitespace is removed. The others are matched against lowercase words without apostrophes or Latin diacritics.
 */
export type PatternSet = Record<'ja' | 'zh' | 'ko' | 'en' | 'es', RegExp[]>;
