import { MAX_HALL_ROWS, type HallRow } from '@rokuscope/shared';
import { classifyLine, type ClassifiedLine } from './classify-line';
import { hasRequiredColumns, type ColumnMapping } from './columns';
import { inferColumns, type ColumnBasis } from './infer-columns';
import { alignCells, joinNameWords } from './join-name-cells';
import { readLines, type SkippedLine } from './read-lines';
import { sampleLines, splitLines } from './split-lines';
import { findExceededLimit, getLineWarnings, getRowWarnings, type HallTableWarning } from './warnings';

export const MAX_TABLE_MEGABYTES = 2;

const MAX_TABLE_BYTES = MAX_TABLE_MEGABYTES * 1024 * 1024;
const SAMPLE_ROW_COUNT = 3;

/** Refuses a huge text before parsing it, while leaving room for empty lines and line breaks inside cells. */
const MAX_LINE_COUNT = 4 * MAX_HALL_ROWS;

export type HallTable = {
  rows: HallRow[];
  warnings: HallTableWarning[];
  skippedLines: SkippedLine[];
  /** The mapping of the first table in the text, and the cells of its first rows. */
  columns: ColumnMapping;
  sampleCells: string[][];
};

export type HallTableOptions = {
  /** Replaces the detected `columns`. */
  columns?: ColumnMapping;
  /** Decides whether the line above a table's only header is its model. By default it is a title. */
  isModelName?: (text: string) => boolean;
};

type Layout = { lines: ClassifiedLine[]; columns: ColumnMapping; basis: ColumnBasis; firstRowIndex: number };

function createRefusal(code: HallTableWarning['code']): HallTable {
  return { rows: [], warnings: [{ code }], skippedLines: [], columns: [], sampleCells: [] };
}

function inferLayout(sourceLines: ClassifiedLine[], options: HallTableOptions): Layout {
  const lines = sourceLines.map((entry) => ({ ...entry, line: joinNameWords(entry.line) }));
  if (options.columns) return { lines, columns: options.columns, basis: 'standard', firstRowIndex: 0 };
  const samples = sampleLines(lines.filter(({ kind }) => kind === 'figures')).map(({ line }) => line.cells);
  return { lines, ...inferColumns(samples), firstRowIndex: 0 };
}

function findLayout(sourceLines: ClassifiedLine[], options: HallTableOptions): Layout {
  const headers = sourceLines.filter((entry) => entry.kind === 'header');
  if (headers.length === 0) return inferLayout(sourceLines, options);

  const header = headers.find(({ columns }) => hasRequiredColumns(columns)) ?? headers[0];
  const headerIndex = sourceLines.indexOf(header);
  const columns = options.columns ?? header.columns;
  const hasHeadingPerHeader = sourceLines.some(
    ({ kind }, index) =>
      index > headerIndex && kind === 'header' && sourceLines[index - 1].kind === 'heading',
  );
  const lines = sourceLines.map((entry, index): ClassifiedLine => {
    if (entry.kind === 'header' && entry.columns.join() === header.columns.join())
      return { ...entry, columns };
    const isTitle =
      entry.kind === 'heading' &&
      index < headerIndex &&
      !hasHeadingPerHeader &&
      !options.isModelName?.(entry.name);
    return isTitle ? { line: entry.line, kind: 'text' } : entry;
  });
  return { lines, columns, basis: 'standard', firstRowIndex: headerIndex };
}

/** Reads one day's units from pasted or typed text; docs/hall-analysis.md lists the formats. Never throws. */
export function parseHallTable(text: string, options: HallTableOptions = {}): HallTable {
  if (text.length > MAX_TABLE_BYTES || new TextEncoder().encode(text).length > MAX_TABLE_BYTES) {
    return createRefusal('textTooLarge');
  }
  if (text.split('\n', MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT) return createRefusal('tooManyRows');

  const { lines, columns, basis, firstRowIndex } = findLayout(splitLines(text).map(classifyLine), options);
  if (lines.filter(({ kind }) => kind === 'figures').length > MAX_HALL_ROWS)
    return createRefusal('tooManyRows');

  const sampleCells = lines
    .filter(({ kind }, index) => kind === 'figures' && index >= firstRowIndex)
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ line }) => alignCells(line, columns));
  if (sampleCells.length > 0 && !hasRequiredColumns(columns)) {
    return {
      ...createRefusal(basis === 'ambiguous' ? 'ambiguousColumns' : 'missingColumns'),
      columns,
      sampleCells,
    };
  }

  const { rows, skippedLines } = readLines(lines, columns);
  const exceededLimit = findExceededLimit(rows);
  if (exceededLimit) return { ...createRefusal(exceededLimit), columns, sampleCells };

  const warnings = [...getLineWarnings(skippedLines), ...getRowWarnings(rows)];
  if (rows.length === 0 && lines.length > 0) warnings.unshift({ code: 'noRows' });
  if (rows.length > 0 && basis !== 'standard') warnings.unshift({ code: `${basis}Columns` });
  return { rows, warnings, skippedLines, columns, sampleCells };
}
