export const MAX_TAG_COUNT = 10;
export const MAX_TAG_LENGTH = 20;
export const MAX_MEMO_LENGTH = 5000;

/** Splits typed or imported tags at commas and number signs, and removes repeats. */
export function parseTags(text: string): string[] {
  const tags = text
    .normalize('NFKC')
    .split(/[,、#]/)
    .map((tag) => tag.trim());
  return [...new Set(tags)].filter((tag) => tag !== '');
}

export function formatTags(tags: string[] = []): string {
  return tags.join(', ');
}
