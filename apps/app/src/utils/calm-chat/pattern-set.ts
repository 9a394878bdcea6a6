/**
 * `ja` and `zh` (both scripts) are matched against normalizeSearchText's output, in which katakana is converted to
 * hiragana and whitespace is removed. The others are matched against normalizeWords' output: lowercase words without
 * apostrophes or Latin diacritics.
 */
export type PatternSet = Record<'ja' | 'zh' | 'ko' | 'en' | 'es', RegExp[]>;
