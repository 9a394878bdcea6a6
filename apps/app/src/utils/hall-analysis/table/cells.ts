import { parseNumber } from '@rokuscope/shared';

const BLANK_PATTERN = /^([-−ー‐–—―]*|#?n\/?a|null|nan|none)$/i;
const VISIBLE_ASCII_PATTERN = /^[!-~]*$/;
const LETTER_PATTERN = /\p{Letter}/u;
const DATE_PATTERN = /^\d+[-/年月]\d+/;
const RATING_MARKS_PATTERN = /^[▲△◯○〇◎●☆★\s]+/;

/** Apply it after splitting: NFKC turns a full-width comma into a separator. */
export function normalizeCell(cell: string): string {
  if (VISIBLE_ASCII_PATTERN.test(cell)) return cell;
  return cell
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u2060]|\p{Surrogate}/gu, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
}

/** True for an empty cell or a placeholder such as "-". */
export function isBlank(cell: string): boolean {
  return BLANK_PATTERN.test(cell);
}

export function isNumeric(cell: string): boolean {
  return parseNumber(cell) !== null;
}

export function isName(cell: string): boolean {
  return LETTER_PATTERN.test(cell) && !isBlank(cell) && !DATE_PATTERN.test(cell) && !isNumeric(cell);
}

export function removeRatingMarks(name: string): string {
  return name.replace(RATING_MARKS_PATTERN, '');
}

/** True when `cells` could be a unit's row: a number and at least one more figure or placeholder. */
export function hasFigures(cells: string[]): boolean {
  const numberIndex = cells.findIndex(isNumeric);
  return (
    numberIndex >= 0 &&
    cells.some((cell, index) => index !== numberIndex && cell !== '' && (isBlank(cell) || isNumeric(cell)))
  );
}
