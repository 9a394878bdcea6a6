import { isName, isNumeric } from './cells';
import type { ColumnMapping } from './columns';
import type { TableLine } from './split-lines';

/** As in "Funky Juggler 2". */
const SEQUEL_NUMBER_PATTERN = /^[1-9]\d?$/;

function joinCells(cells: string[], start: number, end: number): string[] {
  return [...cells.slice(0, start), cells.slice(start, end).join(' '), ...cells.slice(end)];
}

/** Joins the words of the model name in a space-separated line whose columns are not known yet. */
export function joinNameWords(line: TableLine): TableLine {
  if (!line.isSpaceSeparated) return line;
  const { cells } = line;
  const nameFlags = cells.map(isName);
  const start = nameFlags.indexOf(true);
  if (start < 0) return line;

  const end = nameFlags.lastIndexOf(true) + 1;
  const figures = cells.slice(end);
  // A typed row has two or four figures after the name, so a third or fifth belongs to the name.
  const hasSequelNumber =
    start === 1 &&
    [3, 5].includes(figures.length) &&
    figures.every(isNumeric) &&
    SEQUEL_NUMBER_PATTERN.test(figures[0]);
  return { ...line, cells: joinCells(cells, start, hasSequelNumber ? end + 1 : end) };
}

/** Returns the cells of `line`, with the words by which it exceeds `columns` joined into the model name. */
export function alignCells({ cells, isSpaceSeparated }: TableLine, columns: ColumnMapping): string[] {
  const start = columns.indexOf('modelName');
  if (!isSpaceSeparated || start < 0 || cells.length <= columns.length) return cells;
  const end = start + 1 + cells.length - columns.length;
  const areWords = cells
    .slice(start, end)
    .every((cell) => !isNumeric(cell) || SEQUEL_NUMBER_PATTERN.test(cell));
  return areWords ? joinCells(cells, start, end) : cells;
}
