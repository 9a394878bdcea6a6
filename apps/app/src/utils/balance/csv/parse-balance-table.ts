import { isBlank } from '@/utils/hall-analysis/table/cells';
import { iterateLines, sampleLines, type TableLine } from '@/utils/hall-analysis/table/split-lines';
import { hasRequiredColumns, readHeader, type BalanceColumns } from './columns';
import { isDateLike, type DateOptions } from './parse-date';
import { parseYen, readRow, type BalanceRow, type RowFormat, type SkippedRow } from './read-row';

export const MAX_BALANCE_MEGABYTES = 10;

/** 50,000 rows, with room for titles, empty lines and line breaks inside memos. */
export const MAX_BALANCE_LINES = 60_000;

const HEADER_SEARCH_LINE_COUNT = 50;
const SAMPLE_ROW_COUNT = 3;
const LINES_PER_STEP = 100;

export type BalanceTable = {
  rows: BalanceRow[];
  skippedRows: SkippedRow[];
  /** Present when no row was read for a reason that concerns the whole text. */
  errorCode?: 'tooLarge' | 'noTable' | 'missingColumns';
  columns: BalanceColumns;
  /** The header, if any, and the first rows. */
  sampleCells: string[][];
};

export type BalanceTableOptions = DateOptions &
  Pick<RowFormat, 'today'> & {
    /** Replaces the detected `columns`. */
    columns?: BalanceColumns;
  };

function createErrorTable(errorCode: BalanceTable['errorCode']): BalanceTable {
  return { rows: [], skippedRows: [], errorCode, columns: [], sampleCells: [] };
}

/** Any cell with a digit and no colon counts as an amount, so that readRow can report an invalid amount. */
function hasDateAndAmount(cells: string[]): boolean {
  const dateIndex = cells.findIndex(isDateLike);
  return (
    dateIndex >= 0 &&
    cells.some((cell, index) => index !== dateIndex && /[0-9０-９]/.test(cell) && !cell.includes(':'))
  );
}

/**
 * Infers the columns of a table without a header. Investment and payout are assigned only when exactly two amount
 * columns follow the date. The next column is then the memo, as in pShare's export.
 */
function inferColumns(lines: TableLine[]): BalanceColumns {
  const rows = sampleLines(lines)
    .map(({ cells }) => cells)
    .filter((cells) => cells.some(isDateLike));
  const columns: BalanceColumns = Array(Math.max(0, ...rows.map(({ length }) => length))).fill(null);
  const findIndexes = (isMatch: (cell: string) => boolean): number[] =>
    [...columns.keys()].filter((index) => {
      const cells = rows.map((row) => row[index] ?? '').filter((cell) => !isBlank(cell));
      return cells.filter(isMatch).length > cells.length / 2;
    });

  const [dateIndex] = findIndexes(isDateLike);
  if (dateIndex === undefined) return columns;
  columns[dateIndex] = 'date';

  const amountIndexes = findIndexes((cell) => parseYen(cell) !== null).filter((index) => index > dateIndex);
  if (amountIndexes.length !== 2) return columns;
  columns[amountIndexes[0]] = 'investment';
  columns[amountIndexes[1]] = 'payout';
  if (amountIndexes[1] + 1 < columns.length) columns[amountIndexes[1] + 1] = 'memo';
  return columns;
}

/**
 * Returns 60 when the duration column holds hours and 1 when it holds minutes; pRecord uses one label for both.
 * Balance ÷ hourly result gives a row's hours. Without those columns, any duration above 24 means minutes.
 */
function findDurationUnitMinutes(
  lines: TableLine[],
  { duration, balance, hourly }: RowFormat['indexes'],
): number {
  if (duration === undefined) return 60;
  if (balance !== undefined && hourly !== undefined) {
    for (const { cells } of lines) {
      const hours = (parseYen(cells[balance] ?? '') ?? 0) / Number(cells[hourly]?.replace(/[¥,円]/g, ''));
      const ratio = Number(cells[duration]) / hours;
      if (Number.isFinite(ratio) && ratio > 0) return Math.abs(ratio - 60) < Math.abs(ratio - 1) ? 1 : 60;
    }
  }
  return lines.some(({ cells }) => Number(cells[duration]) > 24) ? 1 : 60;
}

/** Prefers a line with all required fields, because a summary above the table can also name some. -1 without a header. */
function findHeaderIndex(lines: TableLine[]): number {
  const headers = lines.slice(0, HEADER_SEARCH_LINE_COUNT).map(({ cells }) => readHeader(cells));
  const completeIndex = headers.findIndex((columns) => columns && hasRequiredColumns(columns));
  return completeIndex >= 0 ? completeIndex : headers.findIndex(Boolean);
}

function isTooLarge(text: string): boolean {
  if (text.length > MAX_BALANCE_MEGABYTES * 1024 * 1024) return true;
  // A final line break adds one empty element.
  const maxElementCount = MAX_BALANCE_LINES + 1;
  return ['\n', '\r'].some(
    (lineBreak) => text.split(lineBreak, maxElementCount + 1).length > maxElementCount,
  );
}

/** Shift_JIS encodes the yen sign with the backslash's byte, so a backslash before an amount is a yen sign. */
function restoreYenSigns(text: string): string {
  return text.replace(/([,;\t" ][+-]?)\\(?=[+-]?\d)/g, '$1¥');
}

/**
 * Reads results from a balance app's export or a spreadsheet; docs/balance.md lists the formats. Yields after every
 * LINES_PER_STEP lines, for runInSlices. Never throws.
 */
export function* parseBalanceTableInSteps(
  text: string,
  options: BalanceTableOptions = {},
): Generator<void, BalanceTable> {
  if (isTooLarge(text)) return createErrorTable('tooLarge');

  const allLines: TableLine[] = [];
  for (const line of iterateLines(restoreYenSigns(text), hasDateAndAmount)) {
    allLines.push(line);
    if (allLines.length % LINES_PER_STEP === 0) yield;
  }
  const headerIndex = findHeaderIndex(allLines);
  const lines = allLines.slice(headerIndex + 1);
  const columns = options.columns ?? readHeader(allLines[headerIndex]?.cells ?? []) ?? inferColumns(lines);
  if (lines.length === 0 || columns.length < 3) return createErrorTable('noTable');

  const sampleCells = allLines
    .slice(Math.max(0, headerIndex), headerIndex + 1 + SAMPLE_ROW_COUNT)
    .map(({ cells }) => cells);
  if (!hasRequiredColumns(columns)) return { ...createErrorTable('missingColumns'), columns, sampleCells };

  const indexes = Object.fromEntries(columns.flatMap((field, index) => (field ? [[field, index]] : [])));
  const format = {
    ...options,
    indexes,
    columnCount: columns.length,
    durationUnitMinutes: findDurationUnitMinutes(lines, indexes),
  };
  const table: BalanceTable = { rows: [], skippedRows: [], columns, sampleCells };
  for (const [index, line] of lines.entries()) {
    if (index % LINES_PER_STEP === 0) yield;
    const result = readRow(line, format);
    if ('reason' in result) table.skippedRows.push(result);
    else table.rows.push(result);
  }
  return table;
}
