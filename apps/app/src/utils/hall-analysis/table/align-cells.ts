import { isBlank, isName, isNumeric } from './cells';
import type { ColumnMapping } from './columns';
import type { TableLine } from './split-lines';

/** A number that can end a model name, as in "Funky Juggler 2". */
const SEQUEL_NUMBER_PATTERN = /^[1-9]\d?$/;
const SIGN_PATTERN = /^[▲△+±]$/;
const UNIT_PREFIX_PATTERN = /^no\.$/i;

/** Either a minus sign or a placeholder for a missing value. */
const DASH_PATTERN = /^[-−ー‐–—]$/;

function joinCells(cells: string[], start: number, end: number): string[] {
  return [...cells.slice(0, start), cells.slice(start, end).join(' '), ...cells.slice(end)];
}

/** Joins "▲ 1,350" and "No. 101" in a space-separated line. At the start of a line, ▲ is a rating mark. */
export function joinNumberPrefixes(line: TableLine): TableLine {
  if (!line.isSpaceSeparated) return line;
  const cells: string[] = [];
  for (const cell of line.cells) {
    const prefix = cells.at(-1) ?? '';
    const isPrefix = UNIT_PREFIX_PATTERN.test(prefix) || (cells.length > 1 && SIGN_PATTERN.test(prefix));
    if (isPrefix && isNumeric(cell)) cells[cells.length - 1] = prefix + cell;
    else cells.push(cell);
  }
  return { ...line, cells };
}

/** Joins "- 620" when the number is the cell at `diffIndex`, where a diff belongs. */
function joinMinusSign(cells: string[], diffIndex: number): string[] {
  const hasDetachedSign = DASH_PATTERN.test(cells[diffIndex - 1] ?? '') && isNumeric(cells[diffIndex]);
  return hasDetachedSign ? joinCells(cells, diffIndex - 1, diffIndex + 1) : cells;
}

/**
 * Joins a detached minus sign to the diff. A typed row ends with the diff, or with diff, BB and RB, so a dash is a
 * sign when 1 or 3 cells follow it. Before 2 cells, it stands for a missing diff.
 */
function joinTypedMinusSign(cells: string[]): string[] {
  const dashIndex = cells.findLastIndex((cell) => DASH_PATTERN.test(cell));
  const followsGames =
    cells.slice(0, dashIndex).filter(isNumeric).length >= 2 && isNumeric(cells[dashIndex - 1] ?? '');
  const precedesDiff = [1, 3].includes(cells.length - dashIndex - 1);
  return followsGames && precedesDiff ? joinMinusSign(cells, dashIndex + 1) : cells;
}

/** Joins the words of the model name, and a detached minus sign, in a space-separated line without a header. */
export function joinTypedCells(line: TableLine): TableLine {
  if (!line.isSpaceSeparated) return line;
  const cells = joinTypedMinusSign(line.cells);
  const start = cells.findIndex(isName);
  if (start < 0) return { ...line, cells };

  const end = cells.findLastIndex(isName) + 1;
  const values = cells.slice(end);
  // A typed row has 2 or 4 values after the name. When there are 3 or 5, the first can be the end of the name.
  const hasSequelNumber =
    start === 1 &&
    [3, 5].includes(values.length) &&
    values.every((cell) => isNumeric(cell) || isBlank(cell)) &&
    SEQUEL_NUMBER_PATTERN.test(values[0]);
  return { ...line, cells: joinCells(cells, start, hasSequelNumber ? end + 1 : end) };
}

/**
 * Reduces a space-separated line with more cells than `columns`, by joining a detached minus sign to the diff and
 * the words of the model name into one cell.
 */
function joinExtraCells(sourceCells: string[], columns: ColumnMapping): string[] {
  const start = columns.indexOf('modelName');
  const diffColumn = columns.indexOf('diff');
  const cells =
    diffColumn > start
      ? joinMinusSign(sourceCells, diffColumn + sourceCells.length - columns.length)
      : sourceCells;
  if (start < 0) return cells;

  const end = start + 1 + cells.length - columns.length;
  const areWords = cells
    .slice(start, end)
    .every((cell) => !isNumeric(cell) || SEQUEL_NUMBER_PATTERN.test(cell));
  return areWords ? joinCells(cells, start, end) : cells;
}

/** Returns the cells of `line`, one per column where the line allows it. */
export function alignCells({ cells, isSpaceSeparated }: TableLine, columns: ColumnMapping): string[] {
  if (isSpaceSeparated && cells.length > columns.length) return joinExtraCells(cells, columns);

  // Copying a web table omits a model cell that is merged with the one above.
  const nameIndex = columns.indexOf('modelName');
  if (cells.length !== columns.length - 1 || !isNumeric(cells[nameIndex] ?? '')) return cells;
  const filledCells = [...cells.slice(0, nameIndex), '', ...cells.slice(nameIndex)];
  const gamesCell = filledCells[columns.indexOf('games')] ?? '';
  return isNumeric(gamesCell) || isBlank(gamesCell) ? filledCells : cells;
}
