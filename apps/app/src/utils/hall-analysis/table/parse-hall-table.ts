import { getTokyoDate, runToCompletion } from '@rokuscope/shared';
import { joinNumberPrefixes } from './align-cells';
import { classifyLine, type ClassifiedLine } from './classify-line';
import { hasRequiredColumns, type ColumnMapping } from './columns';
import { areDailyTotals, findLayout, type Layout } from './find-layout';
import { joinCards } from './join-cards';
import { LineReader, type SkippedLine, type TableRow } from './line-reader';
import type { HeadingChoice, HeadingOptions } from './model-headings';
import { iterateLines } from './split-lines';
import { findExceededLimit, getLineWarnings, getRowWarnings, type HallTableWarning } from './warnings';

/** A year of a hall with 1,300 units fits these limits. */
export const MAX_TABLE_MEGABYTES = 60;
export const MAX_TABLE_LINES = 500_000;
export const MAX_TABLE_HALLS = 50;

const MAX_TABLE_BYTES = MAX_TABLE_MEGABYTES * 1024 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** The number of lines from which the columns are detected. */
const LAYOUT_LINE_COUNT = 2000;
const LINES_PER_STEP = 200;

export type HallTable = Pick<Layout, 'columns' | 'sampleCells'> & {
  rows: TableRow[];
  /** `rows` again, in one array per hall and date. */
  days: TableRow[][];
  warnings: HallTableWarning[];
  skippedLines: SkippedLine[];
  headingChoices: HeadingChoice[];
};

export type HallTableOptions = HeadingOptions & {
  /** Replaces the detected `columns`. */
  columns?: ColumnMapping;
  /** YYYY-MM-DD. Gives the year to a date without one. Default: the current date in Asia/Tokyo. */
  today?: string;
};

function createEmptyTable(code: HallTableWarning['code'], layout?: Layout): HallTable {
  const { columns = [], sampleCells = [] } = layout ?? {};
  return {
    rows: [],
    days: [],
    warnings: [{ code }],
    skippedLines: [],
    headingChoices: [],
    columns,
    sampleCells,
  };
}

function isTooLarge(text: string): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_TABLE_BYTES) return false;
  return text.length > MAX_TABLE_BYTES || new TextEncoder().encode(text).length > MAX_TABLE_BYTES;
}

function hasTooManyLines(text: string): boolean {
  let lineCount = 0;
  for (let index = text.indexOf('\n'); index >= 0; index = text.indexOf('\n', index + 1)) {
    lineCount += 1;
    if (lineCount > MAX_TABLE_LINES) return true;
  }
  return false;
}

function* classifyLines(text: string): Generator<ClassifiedLine> {
  for (const line of joinCards(iterateLines(text))) yield classifyLine(joinNumberPrefixes(line));
}

function* createTable(reader: LineReader, layout: Layout, hasLines: boolean): Generator<void, HallTable> {
  const days: TableRow[][] = [];
  const rows: TableRow[] = [];
  for (const rowsByUnit of reader.rowsByDay.values()) {
    const dayRows = [...rowsByUnit.values()];
    const exceededLimit = findExceededLimit(dayRows);
    if (exceededLimit) return createEmptyTable(exceededLimit, layout);
    days.push(dayRows);
    for (const row of dayRows) rows.push(row);
    yield;
  }
  if (new Set(days.map(([row]) => row.hallName)).size > MAX_TABLE_HALLS)
    return createEmptyTable('tooManyHalls', layout);

  const { columns, sampleCells, basis } = layout;
  const { skippedLines } = reader;
  const warnings = [...getLineWarnings(skippedLines), ...getRowWarnings(rows, days.length)];
  if (rows.length === 0 && hasLines) warnings.unshift({ code: 'noRows' });
  if (rows.length > 0 && basis !== 'standard') warnings.unshift({ code: `${basis}Columns` });
  const headingChoices = [...reader.headingChoices.values()];
  return { rows, days, warnings, skippedLines, headingChoices, columns, sampleCells };
}

/** Like parseHallTable, but yields regularly, so that the caller can render while a long text is read. */
export function* parseHallTableInSteps(text: string, options: HallTableOptions): Generator<void, HallTable> {
  if (isTooLarge(text)) return createEmptyTable('textTooLarge');
  if (hasTooManyLines(text)) return createEmptyTable('tooManyRows');

  const remainingEntries = classifyLines(text);
  const firstEntries: ClassifiedLine[] = [];
  while (firstEntries.length < LAYOUT_LINE_COUNT) {
    const step = remainingEntries.next();
    if (step.done) break;
    if (firstEntries.push(step.value) % LINES_PER_STEP === 0) yield;
  }
  if (areDailyTotals(firstEntries)) return createEmptyTable('dailyTotals');

  const layout = findLayout(firstEntries, options.columns);
  if (layout.sampleCells.length > 0 && !hasRequiredColumns(layout.columns))
    return createEmptyTable(layout.basis === 'ambiguous' ? 'ambiguousColumns' : 'missingColumns', layout);

  const reader = new LineReader(layout.columns, {
    ...options,
    today: options.today ?? getTokyoDate(new Date()),
    firstTableLineNumber: layout.firstTableLineNumber,
  });
  let lineCount = 0;
  for (const entries of [firstEntries, remainingEntries]) {
    for (const entry of entries) {
      lineCount += 1;
      reader.readLine(layout.adaptLine(entry));
      if (lineCount % LINES_PER_STEP === 0) yield;
    }
  }
  reader.finishText();
  return yield* createTable(reader, layout, lineCount > 0);
}

/** Reads units from pasted or typed text; docs/hall-analysis.md lists the formats. Never throws. */
export function parseHallTable(text: string, options: HallTableOptions = {}): HallTable {
  return runToCompletion(parseHallTableInSteps(text, options));
}
