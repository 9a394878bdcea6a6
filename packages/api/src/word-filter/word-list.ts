export type WordList = { blockedWords: string[]; allowedPhrases: string[] };

/**
 * Folds width and case, and removes Latin accents and invisible characters. Each Latin word gets a space on both
 * sides, so that a substring search matches it only as a whole word.
 */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[a-z]+/g, ' $& ')
    .replace(/\s+/g, ' ');
}

/** The format is described in data/blocked-words.txt. */
export function parseWordList(fileText: string): WordList {
  const lines = fileText
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !line.startsWith('#'));
  return {
    blockedWords: lines.filter((line) => !line.startsWith('!')).map(normalizeText),
    allowedPhrases: lines
      .filter((line) => /^!./.test(line))
      .map((line) => normalizeText(line.slice(1).trim())),
  };
}

export function findBlockedWord(
  { blockedWords, allowedPhrases }: WordList,
  text: string,
): string | undefined {
  let checkedText = normalizeText(text);
  for (const phrase of allowedPhrases) checkedText = checkedText.replaceAll(phrase, ' ');
  return blockedWords.find((word) => checkedText.includes(word))?.trim();
}
