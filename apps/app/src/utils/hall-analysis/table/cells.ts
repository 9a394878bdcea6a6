import { parseNumber } from '@rokuscope/shared';

const BLANK_PATTERN = /^([-−ー‐–—―]*|#?n\/?a|null|nan|none)$/i;
const VISIBLE_ASCII_PATTERN = /^[!-~]*$/;
const LETTER_PATTERN = /\p{Letter}/u;
const DATE_PATTERN = /^\d+[-/年月]\d+/;
const UNIT_PREFIX_PATTERN = /^(no\.?|#) ?(?=\d+$)/i;
const RATING_MARKS_PATTERN = /^[▲△◯○〇◎●☆★■◆▼\s]+/;
const UNIT_COUNT_PATTERN = /\s*([([【]全?\d+台[)\]】]|\s全?\d+台)$/;

/**
 * Call this only after the line is split into cells, because NFKC turns a full-width comma into the delimiter ",".
 */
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

/** Like parseNumber, but also reads a unit number such as "No.101". */
export function parseCellNumber(cell: string): number | null {
  return parseNumber(cell.replace(UNIT_PREFIX_PATTERN, ''));
}

export function isNumeric(cell: string): boolean {
  return parseCellNumber(cell) !== null;
}

export function isName(cell: string): boolean {
  return LETTER_PATTERN.test(cell) && !isBlank(cell) && !DATE_PATTERN.test(cell) && !isNumeric(cell);
}

/** Removes the rating marks, brackets and unit count that pages put around a model's name. */
export function trimModelName(name: string): string {
  return name
    .replace(RATING_MARKS_PATTERN, '')
    .replace(UNIT_COUNT_PATTERN, '')
    .replace(/^【(.+)】$/, '$1');
}

/** True when `cells` could be a unit's row: a number and at least one more number or placeholder. */
export function hasNumbers(cells: string[]): boolean {
  // Searches from the end, because names and dates, which are slow to reject, usually come first.
  const numberIndex = cells.findLastIndex(isNumeric);
  return (
    numberIndex >= 0 &&
    cells.findLastIndex(
      (cell, index) => index !== numberIndex && cell !== '' && (isBlank(cell) || isNumeric(cell)),
    ) >= 0
  );
}
