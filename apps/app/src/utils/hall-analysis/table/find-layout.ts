import { alignCells, joinTypedCells } from './align-cells';
import { isName } from './cells';
import type { ClassifiedLine } from './classify-line';
import { hasRequiredColumns, type ColumnMapping } from './columns';
import { isExplicitDate } from './dates';
import { inferColumns, type ColumnBasis } from './infer-columns';
import { sampleLines, type TableLine } from './split-lines';

const SAMPLE_ROW_COUNT = 3;

export type Layout = {
  /** The mapping of the first table in the text, and the cells of its first rows. */
  columns: ColumnMapping;
  sampleCells: string[][];
  basis: ColumnBasis;
  /**
   * Headings above this line number are page titles. It is the first header's line, or 0 when there is no header or
   * a model heading precedes each header.
   */
  firstTableLineNumber: number;
  /** Applies the layout to any line of the text. */
  adaptLine: (entry: ClassifiedLine) => ClassifiedLine;
};

function listNumberLines(entries: ClassifiedLine[]): TableLine[] {
  return entries.flatMap(({ kind, line }) => (kind === 'numbers' ? line : []));
}

function inferLayout(entries: ClassifiedLine[], chosenColumns: ColumnMapping | undefined): Layout {
  const lines = listNumberLines(entries).map(joinTypedCells);
  const { columns, basis } = chosenColumns
    ? { columns: chosenColumns, basis: 'standard' as const }
    : inferColumns(sampleLines(lines).map(({ cells }) => cells));
  return {
    columns,
    basis,
    sampleCells: lines.slice(0, SAMPLE_ROW_COUNT).map((line) => alignCells(line, columns)),
    firstTableLineNumber: 0,
    adaptLine: (entry) => ({ ...entry, line: joinTypedCells(entry.line) }),
  };
}

/** Finds the columns from the first lines of a text. `chosenColumns` is the player's correction of them. */
export function findLayout(entries: ClassifiedLine[], chosenColumns: ColumnMapping | undefined): Layout {
  const headers = entries.filter((entry) => entry.kind === 'header');
  if (headers.length === 0) return inferLayout(entries, chosenColumns);

  const usableHeaders = headers.filter(({ columns }) => hasRequiredColumns(columns));
  const header =
    usableHeaders.find((entry) => entries[entries.indexOf(entry) + 1]?.kind === 'numbers') ??
    usableHeaders.at(0) ??
    headers[0];
  const tableEntries = entries.slice(entries.indexOf(header));
  const columns = chosenColumns ?? header.columns;
  const hasHeadingPerHeader = tableEntries.some(
    ({ kind }, index) => kind === 'heading' && tableEntries[index + 1]?.kind === 'header',
  );
  return {
    columns,
    basis: 'standard',
    sampleCells: listNumberLines(tableEntries)
      .slice(0, SAMPLE_ROW_COUNT)
      .map((line) => alignCells(line, columns)),
    firstTableLineNumber: hasHeadingPerHeader ? 0 : headers[0].line.lineNumber,
    adaptLine: (entry) =>
      entry.kind === 'header' && entry.columns.join() === header.columns.join()
        ? { ...entry, columns }
        : entry,
  };
}

/**
 * True when the text lists a hall's totals per day instead of its units: no header has a unit column, and most rows
 * start with a distinct date and name no model.
 */
export function areDailyTotals(entries: ClassifiedLine[]): boolean {
  if (entries.some((entry) => entry.kind === 'header' && entry.columns.includes('unit'))) return false;
  const lines = listNumberLines(entries);
  const dates = lines.flatMap(({ cells }) =>
    isExplicitDate(cells[0]) && !cells.some(isName) ? cells[0] : [],
  );
  return dates.length > Math.max(1, lines.length / 2) && new Set(dates).size === dates.length;
}
