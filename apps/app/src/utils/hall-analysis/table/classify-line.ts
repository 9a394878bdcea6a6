import { hasNumbers, isName, isNumeric, trimModelName } from './cells';
import { readHeader, type ColumnMapping } from './columns';
import type { TableLine } from './split-lines';

type LineKind =
  | { kind: 'numbers' | 'summary' | 'summaryHeader' | 'text' }
  | { kind: 'header'; columns: ColumnMapping }
  | { kind: 'heading'; name: string };

export type ClassifiedLine = LineKind & { line: TableLine };

/** A line with more cells is treated as text, which bounds the cost of column inference and of the preview. */
const MAX_CELL_COUNT = 60;

const SUMMARY_CELL_PATTERN =
  /^((全体|全台)?(平均|合計|総計|小計)|(grand |sub)?total|average|末尾.*|ゾロ目.*):?$/i;
const SUMMARY_HEADER_PATTERN = /^(平均(差枚|g数|回転|ゲーム)数?|勝率|末尾.*)$/i;

export function classifyLine(line: TableLine): ClassifiedLine {
  const { cells, isSpaceSeparated } = line;
  const isSummary = cells.some((cell) => SUMMARY_CELL_PATTERN.test(cell));
  if (cells.length > MAX_CELL_COUNT) return { line, kind: 'text' };
  if (hasNumbers(cells)) return { line, kind: isSummary ? 'summary' : 'numbers' };

  const columns = readHeader(cells);
  const words = cells.filter((cell) => cell !== '');
  const isSummaryHeader = words.length > 2 && words.some((word) => SUMMARY_HEADER_PATTERN.test(word));
  if (columns && (columns.includes('unit') || !isSummaryHeader)) return { line, kind: 'header', columns };
  if (isSummaryHeader) return { line, kind: 'summaryHeader' };
  if (isSummary) return { line, kind: 'summary' };

  const name = trimModelName(words.join(' '));
  if ((words.length === 1 || isSpaceSeparated) && isName(name)) return { line, kind: 'heading', name };
  // An unplayed unit may have its number and otherwise empty cells.
  return { line, kind: cells.length > words.length && words.some(isNumeric) ? 'numbers' : 'text' };
}
