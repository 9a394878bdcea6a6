import Papa from 'papaparse';
import { hasNumbers, normalizeCell } from './cells';

export type TableLine = {
  /** 1-based position in the source text. */
  lineNumber: number;
  cells: string[];
  /** The cells before normalizeCell, empty ones included. */
  rawCells: string[];
  /** True when the delimiter is a space, in which case a model name can span several cells. */
  isSpaceSeparated: boolean;
};

/** Returns true when `cells` look like a data row. A delimiter is chosen by whether its cells pass this test. */
type RowTest = (cells: string[]) => boolean;

const SPACE = ' ';

/** In order of precedence. ", " precedes "," so that "101, name, 5,120" keeps its thousands separator. */
const DELIMITERS = ['\t', ';', '|', '、', ', ', ',', '，', SPACE];

const MIN_CELL_COUNT = 3;
const SAMPLE_LINE_COUNT = 200;

/** A long text is split about this many characters at a time. */
const CHUNK_LENGTH = 60_000;

/**
 * A quotation mark that is not closed within this many lines is treated as prose, not as the start of a quoted cell.
 */
const MAX_CELL_LINE_COUNT = 20;

/** Returns up to SAMPLE_LINE_COUNT evenly spaced items. */
export function sampleLines<Line>(lines: Line[]): Line[] {
  const step = Math.ceil(lines.length / SAMPLE_LINE_COUNT);
  return lines.filter((_, index) => index % step === 0);
}

/** Returns the delimiter under which `line` reads as a data row. */
function findLineDelimiter(line: string, isRow: RowTest): string | undefined {
  // Quotes need not pair up within a line, because a quoted cell can hold a line break.
  const unquotedLine = line.replaceAll('"', '');
  return DELIMITERS.find((delimiter) => {
    const cells = unquotedLine.split(delimiter);
    return cells.length >= MIN_CELL_COUNT && isRow(cells);
  });
}

/**
 * Returns the delimiter that most sampled lines use. Papa Parse's own detection reads only the first ten lines,
 * which in a pasted page are menus.
 */
function findTableDelimiter(text: string, isRow: RowTest): string {
  const linesWithNumbers = text.split('\n').filter((line) => /[0-9０-９]/.test(line));
  const votes = sampleLines(linesWithNumbers).map((line) => findLineDelimiter(line, isRow));
  const voteCounts = DELIMITERS.map((delimiter) => votes.filter((vote) => vote === delimiter).length);
  return DELIMITERS[voteCounts.indexOf(Math.max(...voteCounts))];
}

function splitRecords(text: string, delimiter: string): string[][] {
  // When the text has quoted cells, thousands separators are inside the quotes, so "," is a safe delimiter.
  if (delimiter === ', ' && text.includes('"')) return splitRecords(text.replaceAll(', "', ',"'), ',');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors.length === 0) return data;
  // An unbalanced quote in the page's prose would merge the following lines into one cell, so confine it to its line.
  return text
    .split('\n')
    .map((line) => Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data[0] ?? []);
}

function createLine(lineNumber: number, record: string[], delimiter: string): TableLine {
  const isSpaceSeparated = delimiter === SPACE;
  const cells = record.map(normalizeCell);
  return {
    lineNumber,
    isSpaceSeparated,
    rawCells: record,
    cells: isSpaceSeparated ? cells.filter((cell) => cell !== '') : cells,
  };
}

/**
 * When `record` is not a data row under `tableDelimiter`, tries the other delimiters, because typed rows can mix
 * them.
 */
function splitLine(lineNumber: number, record: string[], tableDelimiter: string, isRow: RowTest): TableLine {
  const line = createLine(lineNumber, record, tableDelimiter);
  if (isRow(line.cells)) return line;
  const text = record.join(tableDelimiter);
  const delimiter = findLineDelimiter(text, isRow);
  return delimiter ? createLine(lineNumber, splitRecords(text, delimiter)[0], delimiter) : line;
}

function countQuotes(text: string): number {
  return text.split('"').length - 1;
}

/**
 * Returns the index after the first line break that is at least CHUNK_LENGTH past `start` and outside a quoted cell.
 */
function findChunkEnd(text: string, start: number): number {
  const lineBreakPattern = /\r\n?|\n/g;
  lineBreakPattern.lastIndex = start + CHUNK_LENGTH;
  let end = start;
  let quoteCount = 0;
  for (let lineCount = 0; lineCount < MAX_CELL_LINE_COUNT; lineCount += 1) {
    if (!lineBreakPattern.test(text)) return text.length;
    quoteCount += countQuotes(text.slice(end, lineBreakPattern.lastIndex));
    end = lineBreakPattern.lastIndex;
    if (quoteCount % 2 === 0) break;
  }
  return end;
}

/** Yields the non-empty lines of `text` as normalised cells. It splits only as much as the caller reads. */
export function* iterateLines(text: string, isRow: RowTest = hasNumbers): Generator<TableLine> {
  let delimiter: string | undefined;
  let lineNumber = 1;
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = findChunkEnd(text, start);
    const chunk = text
      .slice(start, end)
      .replace(/\r\n?/g, '\n')
      .replace(/[\u00a0\u3000]/g, SPACE)
      .replace(/\n$/, '');
    delimiter ??= findTableDelimiter(chunk, isRow);
    for (const record of splitRecords(chunk, delimiter)) {
      const content = record.join('');
      if (content.trim() !== '') yield splitLine(lineNumber, record, delimiter, isRow);
      lineNumber += content.split('\n').length;
    }
  }
}
