import { normalizeSearchText } from '@rokuscope/shared';
import { parse, type CsvError, type Options } from 'csv-parse/sync';
import type { z } from 'zod';
import type { ImportFile } from './import-file.ts';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 20;
const MIN_HEADER_COLUMN_COUNT = 2;
const EMPTY_CELL_PATTERN = /^([-–—―ー]|#?n\/?a|null|不明)?$/i;
const TOTALS_LABEL_PATTERN =
  /^[【(]?(総?合 ?計|総 ?計|小 ?計|計|平 ?均|(grand |sub)?total|sum|average)[】):]?( ?\(.*\))?$/i;
const PARSE_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

export type TableFormat<Schema extends z.ZodObject> = {
  /** Its keys are the column names. An empty cell is passed as undefined. */
  rowSchema: Schema;
  headerAliases?: Partial<Record<keyof Schema['shape'], string[]>>;
};

export type Table<Row> = { rows: (Row & { rowNumber: number })[]; warnings: string[] };

/** `rowNumber` counts from 1, as in a spreadsheet. */
export function createCellError(file: ImportFile, rowNumber: number, column: string, message: string): Error {
  return new Error(`${file.name}, row ${rowNumber}, column ${column}: ${message}`);
}

function normalizeHeader(header: string): string {
  return normalizeSearchText(header).replace(/[_\u200b]/g, '');
}

function identifyColumns(
  cells: string[],
  { rowSchema, headerAliases }: TableFormat<z.ZodObject>,
): (string | undefined)[] {
  return cells.map((cell) =>
    Object.keys(rowSchema.shape).find((column) =>
      [column, ...(headerAliases?.[column] ?? [])].map(normalizeHeader).includes(normalizeHeader(cell)),
    ),
  );
}

/** Returns the first delimiter and row index with at least MIN_HEADER_COLUMN_COUNT known column names. */
function findHeader(
  file: ImportFile,
  format: TableFormat<z.ZodObject>,
): { delimiter: string; headerIndex: number } {
  for (const delimiter of DELIMITERS) {
    const records = parse(file.text, {
      ...PARSE_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    });
    const headerIndex = records.findIndex(
      (cells) => identifyColumns(cells, format).filter(Boolean).length >= MIN_HEADER_COLUMN_COUNT,
    );
    if (headerIndex >= 0) return { delimiter, headerIndex };
  }
  throw new Error(
    `${file.name}: no header row names the columns (${Object.keys(format.rowSchema.shape).join(', ')})`,
  );
}

function parseRecords(file: ImportFile, delimiter: string): string[][] {
  try {
    return parse(file.text, { ...PARSE_OPTIONS, delimiter });
  } catch (error) {
    const { records, message } = error as CsvError;
    throw new Error(`${file.name}, row ${Number(records) + 1}: ${message}`);
  }
}

function normalizeCell(cell = ''): string | undefined {
  const text = cell
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  return EMPTY_CELL_PATTERN.test(text) ? undefined : text;
}

/** Parses a table saved from a spreadsheet. Throws at the first invalid cell. */
export function parseTable<Schema extends z.ZodObject>(
  file: ImportFile,
  format: TableFormat<Schema>,
): Table<z.output<Schema>> {
  const { delimiter, headerIndex } = findHeader(file, format);
  const [headers, ...records] = parseRecords(file, delimiter).slice(headerIndex);
  const columns = identifyColumns(headers, format);
  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (repeatedColumn)
    throw createCellError(file, headerIndex + 1, repeatedColumn, 'occurs twice in the header');

  const warnings = headers
    .filter((header, index) => header !== '' && !columns[index])
    .map((header) => `${file.name}: ignored the unknown column "${header}"`);
  const rows = records.flatMap((record, index) => {
    const rowNumber = headerIndex + index + 2;
    const cells = record.map((cell) => normalizeCell(cell));
    if (!cells.some(Boolean) || record.join() === headers.join()) return [];
    if (cells.some((cell) => cell && TOTALS_LABEL_PATTERN.test(cell))) {
      warnings.push(`${file.name}: ignored the totals in row ${rowNumber}`);
      return [];
    }
    if (cells.slice(headers.length).some(Boolean))
      throw createCellError(
        file,
        rowNumber,
        String(cells.length),
        `has no header; quote values that contain "${delimiter}"`,
      );

    const values = Object.fromEntries(columns.map((column, columnIndex) => [column, cells[columnIndex]]));
    const result = format.rowSchema.safeParse(values);
    if (result.success) return { ...result.data, rowNumber };
    const [{ path, message }] = result.error.issues;
    const column = String(path[0]);
    const reason = values[column] === undefined ? 'a value is required' : `"${values[column]}" ${message}`;
    throw createCellError(file, rowNumber, headers[columns.indexOf(column)] ?? column, reason);
  });
  return { rows, warnings };
}
