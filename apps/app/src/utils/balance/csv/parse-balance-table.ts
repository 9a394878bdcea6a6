import { isBlank } from '@/utils/hall-analysis/table/cells';
import { sampleLines, splitLines, type TableLine } from '@/utils/hall-analysis/table/split-lines';
import { hasRequiredColumns, readHeader, type BalanceColumns } from './columns';
import { isDateLike, type DateOptions } from './parse-date';
import { parseYen, readRow, type BalanceRow, type RowFormat, type SkippedRow } from './read-row';

export const MAX_BALANCE_MEGABYTES = 10;

/** 50,000 rows, with room for titles, empty lines and line breaks inside memos. */
export const MAX_BALANCE_LINES = 60_000;

const HEADER_SEARCH_LINE_COUNT = 50;
const SAMPLE_ROW_COUNT = 3;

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

/** Any number other than a time counts as an amount, so that an invalid one is reported with its row. */
function hasDateAndAmount(cells: string[]): boolean {
  const dateIndex = cells.findIndex(isDateLike);
  return (
    dateIndex >= 0 &&
    cells.some((cell, index) => index !== dateIndex && /[0-9０-９]/.test(cell) && !cell.includes(':'))
  );
}

/** Without a header, only a date with exactly two amounts is unambiguous. pShare adds a memo to them. */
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

/** pRecord writes hours or minutes under one label. Balance ÷ hourly result decides, or else the largest value. */
function findDurationUnit(
  lines: TableLine[],
  { duration, balance = -1, hourly = -1 }: RowFormat['indexes'],
): number {
  if (duration === undefined) return 60;
  for (const { cells } of lines) {
    const hours = (parseYen(cells[balance] ?? '') ?? 0) / Number(cells[hourly]?.replace(/[¥,円]/g, ''));
    const ratio = Number(cells[duration]) / hours;
    if (Number.isFinite(ratio) && ratio > 0) return Math.abs(ratio - 60) < Math.abs(ratio - 1) ? 1 : 60;
  }
  return lines.some(({ cells }) => Number(cells[duration]) > 24) ? 1 : 60;
}

/** A summary above the table can name some of the same fields, so a header with the required ones wins. */
function findHeaderIndex(lines: TableLine[]): number {
  const headers = lines.slice(0, HEADER_SEARCH_LINE_COUNT).map(({ cells }) => readHeader(cells));
  const completeIndex = headers.findIndex((columns) => columns && hasRequiredColumns(columns));
  return completeIndex >= 0 ? completeIndex : headers.findIndex(Boolean);
}

/** Reads results from a balance app's export or a spreadsheet; docs/balance.md lists the formats. Never throws. */
export function parseBalanceTable(text: string, options: BalanceTableOptions = {}): BalanceTable {
  if (text.length > MAX_BALANCE_MEGABYTES * 1024 * 1024) return createErrorTable('tooLarge');
  if (
    ['\n', '\r'].some(
      (lineBreak) => text.split(lineBreak, MAX_BALANCE_LINES + 2).length > MAX_BALANCE_LINES + 1,
    )
  )
    return createErrorTable('tooLarge');

  // Shift_JIS has one code for the backslash and the yen sign.
  const allLines = splitLines(text.replace(/([,;\t" ][+-]?)\\(?=[+-]?\d)/g, '$1¥'), hasDateAndAmount);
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
    durationUnitMinutes: findDurationUnit(lines, indexes),
  };
  const table: BalanceTable = { rows: [], skippedRows: [], columns, sampleCells };
  for (const line of lines) {
    const result = readRow(line, format);
    if ('reason' in result) table.skippedRows.push(result);
    else table.rows.push(result);
  }
  return table;
}
