/** Returns the n-grams of split_into_ngrams that narrow a search for `term`: its bigrams, or its only character. */
export function getNgrams(term: string): string[] {
  const characters = Array.from(term);
  if (characters.length === 1) return characters;
  return characters.slice(1).map((character, index) => characters[index] + character);
}

/** Returns a LIKE pattern that matches `term` literally at any position. */
export function createSubstringPattern(term: string): string {
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
}
