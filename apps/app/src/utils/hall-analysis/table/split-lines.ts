import Papa from 'papaparse';
import { hasFigures, normalizeCell } from './cells';

export type TableLine = {
  /** 1-based position in the source text. */
  lineNumber: number;
  cells: string[];
  /** A model name may then span several cells. */
  isSpaceSeparated: boolean;
};

const SPACE = ' ';

/** In order of precedence. ", " precedes "," so that "101, name, 5,120" keeps its thousands separator. */
const DELIMITERS = ['\t', ';', '|', '、', ', ', ',', '，', SPACE];

const MIN_CELL_COUNT = 3;
const SAMPLE_LINE_COUNT = 200;

/** Returns up to SAMPLE_LINE_COUNT evenly spaced items. */
export function sampleLines<Line>(lines: Line[]): Line[] {
  const step = Math.ceil(lines.length / SAMPLE_LINE_COUNT);
  return lines.filter((_, index) => index % step === 0);
}

/** Returns the delimiter under which `line` reads as a row of figures. */
function findLineDelimiter(line: string): string | undefined {
  const unquotedLine = line.replace(/"[^"]*"/g, (cell) => cell.replace(/[",]/g, ''));
  return DELIMITERS.find((delimiter) => {
    const cells = unquotedLine.split(delimiter);
    return cells.length >= MIN_CELL_COUNT && hasFigures(cells);
  });
}

/** Papa Parse's own detection reads the first ten lines, which in a pasted page are menus. */
function findTableDelimiter(text: string): string {
  const linesWithNumbers = text.split('\n').filter((line) => /[0-9０-９]/.test(line));
  const votes = sampleLines(linesWithNumbers).map(findLineDelimiter);
  const voteCounts = DELIMITERS.map((delimiter) => votes.filter((vote) => vote === delimiter).length);
  return DELIMITERS[voteCounts.indexOf(Math.max(...voteCounts))];
}

function splitRecords(text: string, delimiter: string): string[][] {
  // A writer that quotes cells has already protected its thousands separators.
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
    cells: isSpaceSeparated ? cells.filter((cell) => cell !== '') : cells,
  };
}

/** Typed rows may each use another delimiter than the table's. */
function splitLine(lineNumber: number, record: string[], tableDelimiter: string): TableLine {
  const line = createLine(lineNumber, record, tableDelimiter);
  if (hasFigures(line.cells)) return line;
  const text = record.join(tableDelimiter);
  const delimiter = findLineDelimiter(text);
  return delimiter ? createLine(lineNumber, splitRecords(text, delimiter)[0], delimiter) : line;
}

/** Splits `sourceText` into lines of normalised cells, without the empty lines. */
export function splitLines(sourceText: string): TableLine[] {
  const text = sourceText.replace(/\r\n?/g, '\n').replace(/[\u00a0\u3000]/g, SPACE);
  const delimiter = findTableDelimiter(text);
  const lines: TableLine[] = [];
  let lineNumber = 1;
  for (const record of splitRecords(text, delimiter)) {
    const content = record.join('');
    if (content.trim() !== '') lines.push(splitLine(lineNumber, record, delimiter));
    lineNumber += content.split('\n').length;
  }
  return lines;
}
