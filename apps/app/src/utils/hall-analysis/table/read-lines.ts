import type { HallRow } from '@rokuscope/shared';
import type { ClassifiedLine } from './classify-line';
import type { ColumnMapping } from './columns';
import { alignCells } from './join-name-cells';
import { readRow, type RowError } from './read-row';
import type { TableLine } from './split-lines';

export type SkippedLine = RowError & { lineNumber: number; text: string };

const MAX_SKIPPED_TEXT_LENGTH = 120;

/** Reads each line of figures under the header, and the model heading, that last preceded it. */
export function readLines(
  lines: ClassifiedLine[],
  initialColumns: ColumnMapping,
): { rows: HallRow[]; skippedLines: SkippedLine[] } {
  const rowsByUnit = new Map<number, HallRow>();
  const skippedLines: SkippedLine[] = [];
  let columns = initialColumns;
  let heading = '';
  let isSummaryTable = false;

  function skipLine({ lineNumber, cells }: TableLine, error: RowError): void {
    skippedLines.push({
      ...error,
      lineNumber,
      text: cells.join(' ').trim().slice(0, MAX_SKIPPED_TEXT_LENGTH),
    });
  }

  function readFigures(line: TableLine): void {
    const result = readRow(alignCells(line, columns), columns, heading);
    if ('reason' in result) skipLine(line, result);
    else if (rowsByUnit.has(result.unit)) skipLine(line, { reason: 'duplicateUnit' });
    else rowsByUnit.set(result.unit, result);
  }

  for (const entry of lines) {
    switch (entry.kind) {
      case 'header':
        columns = entry.columns;
        isSummaryTable = false;
        break;
      case 'heading':
        heading = entry.name;
        if (columns.includes('modelName')) skipLine(entry.line, { reason: 'notARow' });
        break;
      case 'text':
        skipLine(entry.line, { reason: 'notARow' });
        break;
      default:
        if (entry.kind === 'summaryHeader') isSummaryTable = true;
        if (entry.kind === 'figures' && !isSummaryTable) readFigures(entry.line);
        else skipLine(entry.line, { reason: 'summary' });
    }
  }
  return { rows: [...rowsByUnit.values()], skippedLines };
}
