const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Folds width, case and kana, and removes whitespace and the separators that vary within names. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET))
    .replace(/[\s・'’\-‐–—−~〜:]/g, '');
}

/** Splits `query` at whitespace into normalised, non-empty terms. */
export function splitSearchTerms(query: string): string[] {
  return query
    .split(/\s+/)
    .map(normalizeSearchText)
    .filter((term) => term !== '');
}
