import { MAX_HALL_MODEL_NAME_LENGTH, type HallRow } from '@rokuscope/shared';
import { alignCells } from './align-cells';
import { isBlank, trimModelName } from './cells';
import type { ClassifiedLine } from './classify-line';
import { TEXT_FIELDS, type ColumnMapping, type TextField } from './columns';
import { parseTableDate } from './dates';
import { selectModelHeading, type Heading, type HeadingChoice, type HeadingOptions } from './model-headings';
import { findAlignmentError, readRow, type RowError } from './read-row';
import { readTitle, type Title } from './read-title';
import type { TableLine } from './split-lines';

/** `date` and `hallName` are present when the text states them. */
export type TableRow = HallRow & { date?: string; hallName?: string };

export type SkippedLine = RowError & { lineNumber: number; text: string };

type LineReaderOptions = HeadingOptions & {
  today: string;
  /** A heading above this line number is a page title, unless it is the name of a model in the catalogue. */
  firstTableLineNumber: number;
};

const MAX_SKIPPED_TEXT_LENGTH = 120;

/** Reads each row under the header, model heading and title that last preceded it. */
export class LineReader {
  /** The outer key is "date/hallName", and the inner key is the unit number. */
  readonly rowsByDay = new Map<string, Map<number, TableRow>>();
  readonly skippedLines: SkippedLine[] = [];
  readonly headingChoices = new Map<string, HeadingChoice>();

  /**
   * The current value of each text field. An empty cell leaves it unchanged, because a spreadsheet exports a merged
   * cell only in its first row.
   */
  private readonly texts: Record<TextField, string> = { modelName: '', date: '', hallName: '' };
  private readonly datesByText = new Map<string, string | undefined>();
  private pendingHeadings: Heading[] = [];
  private pendingTitle: Title | undefined;
  private isSummaryTable = false;

  constructor(
    private columns: ColumnMapping,
    private readonly options: LineReaderOptions,
  ) {}

  readLine(entry: ClassifiedLine): void {
    if (entry.kind === 'header') {
      this.columns = entry.columns;
      this.isSummaryTable = false;
    } else if (entry.kind === 'heading' || entry.kind === 'text') {
      this.readText(entry.line, entry.kind === 'heading' ? entry.name : undefined);
    } else if (entry.kind === 'numbers' && !this.isSummaryTable) {
      const error = this.readNumbers(entry.line);
      if (error) this.skipLine(entry.line, error);
    } else {
      if (entry.kind === 'summaryHeader') this.isSummaryTable = true;
      this.skipLine(entry.line, { reason: 'summary' });
    }
  }

  /** Must be called after the last line. Records the unused headings as skipped and sorts skippedLines. */
  finishText(): void {
    for (const { line } of this.pendingHeadings) this.skipLine(line, { reason: 'notARow' });
    this.skippedLines.sort((left, right) => left.lineNumber - right.lineNumber);
  }

  private skipLine({ lineNumber, cells }: TableLine, error: RowError): void {
    const text = cells.join(' ').trim().slice(0, MAX_SKIPPED_TEXT_LENGTH);
    this.skippedLines.push({ ...error, lineNumber, text });
  }

  private addHeading(line: TableLine, name: string): void {
    this.pendingHeadings.push({
      line,
      name,
      isAboveTable: line.lineNumber < this.options.firstTableLineNumber,
    });
  }

  private readText(line: TableLine, headingName: string | undefined): void {
    const title = readTitle(line, this.options.today);
    if (title?.name && this.options.isModelName?.(title.name)) {
      this.pendingTitle = { ...this.pendingTitle, date: title.date };
      this.addHeading(line, title.name);
    } else if (title) {
      // A lone date below a title that names a hall is the page's publication date.
      if (title.name || !this.pendingTitle?.name) this.pendingTitle = title;
    } else if (headingName === undefined) {
      this.skipLine(line, { reason: 'notARow' });
    } else {
      this.addHeading(line, headingName);
    }
  }

  private applyPendingHeadings(): void {
    const candidates = this.columns.includes('modelName') ? [] : this.pendingHeadings;
    const { heading, choices } = selectModelHeading(candidates, this.options);
    if (heading) this.texts.modelName = heading.name;
    for (const choice of choices) this.headingChoices.set(choice.name, choice);
    for (const { line } of this.pendingHeadings) {
      if (line !== heading?.line) this.skipLine(line, { reason: 'notARow' });
    }
    this.pendingHeadings = [];
  }

  private updateTexts(cells: string[]): void {
    if (this.pendingHeadings.length > 0) this.applyPendingHeadings();
    if (this.pendingTitle && !this.columns.includes('date')) {
      this.texts.date = this.pendingTitle.date;
      this.texts.hallName = this.pendingTitle.name ?? this.texts.hallName;
    }
    this.pendingTitle = undefined;
    for (const field of TEXT_FIELDS) {
      const cell = cells[this.columns.indexOf(field)];
      if (!cell || cell === this.texts[field]) continue;
      const text = field === 'modelName' ? trimModelName(cell) : cell;
      this.texts[field] = isBlank(cell) ? '' : text;
    }
  }

  private parseDate(text: string): string | undefined {
    if (!this.datesByText.has(text)) this.datesByText.set(text, parseTableDate(text, this.options.today));
    return this.datesByText.get(text);
  }

  private readNumbers(line: TableLine): RowError | undefined {
    const cells = alignCells(line, this.columns);
    const alignmentError = findAlignmentError(cells, this.columns);
    if (alignmentError) return alignmentError;

    this.updateTexts(cells);
    const { modelName, hallName, date: dateText } = this.texts;
    const row: TableRow | RowError = readRow(cells, this.columns, modelName);
    if ('reason' in row) return row;
    if (Math.max(modelName.length, hallName.length) > MAX_HALL_MODEL_NAME_LENGTH)
      return { reason: 'nameTooLong' };

    const date = this.parseDate(dateText);
    if (dateText !== '' && date === undefined) return { reason: 'invalidDate', cell: dateText };
    if (date !== undefined && date > this.options.today) return { reason: 'futureDate', cell: dateText };
    if (date !== undefined) row.date = date;
    if (hallName !== '') row.hallName = hallName;
    return this.addRow(row);
  }

  private addRow(row: TableRow): RowError | undefined {
    const dayKey = `${row.date}/${row.hallName}`;
    const rowsByUnit = this.rowsByDay.get(dayKey) ?? new Map<number, TableRow>();
    if (rowsByUnit.has(row.unit)) return { reason: 'duplicateUnit' };
    this.rowsByDay.set(dayKey, rowsByUnit.set(row.unit, row));
    return undefined;
  }
}
