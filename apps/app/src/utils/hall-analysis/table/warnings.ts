import {
  assessDiffs,
  MAX_HALL_MODELS,
  MAX_HALL_ROWS,
  type DiffAssessment,
  type DiffQuality,
  type HallRow,
} from '@rokuscope/shared';
import type { ColumnBasis } from './infer-columns';
import type { SkippedLine } from './line-reader';

export type HallTableWarning = {
  code:
    | 'textTooLarge'
    | 'tooManyRows'
    | 'tooManyModels'
    | 'tooManyHalls'
    | 'noRows'
    | 'dailyTotals'
    | 'missingColumns'
    | `${Exclude<ColumnBasis, 'standard'>}Columns`
    | 'duplicateUnits'
    | 'unreadableRows'
    | 'missingModel'
    | `${Exclude<DiffQuality, 'complete'>}Diffs`;
  /** The number of rows affected, where only some are. */
  rowCount?: number;
};

/** Returns the per-day limit that `rows` exceed, if any. `rows` must belong to one hall and date. */
export function findExceededLimit(rows: HallRow[]): 'tooManyRows' | 'tooManyModels' | undefined {
  if (rows.length > MAX_HALL_ROWS) return 'tooManyRows';
  return new Set(rows.map(({ modelName }) => modelName)).size > MAX_HALL_MODELS ? 'tooManyModels' : undefined;
}

export function getDiffWarnings({ quality, missingCount }: DiffAssessment): HallTableWarning[] {
  return quality === 'complete' ? [] : [{ code: `${quality}Diffs`, rowCount: missingCount }];
}

/** Diffs are assessed per day, so `rows` of several days get no diff warning. */
export function getRowWarnings(rows: HallRow[], dayCount: number): HallTableWarning[] {
  const diffWarnings = dayCount === 1 ? getDiffWarnings(assessDiffs(rows)) : [];
  const unnamedCount = rows.filter(({ modelName }) => modelName === '').length;
  return unnamedCount === 0
    ? diffWarnings
    : [...diffWarnings, { code: 'missingModel', rowCount: unnamedCount }];
}

export function getLineWarnings(skippedLines: SkippedLine[]): HallTableWarning[] {
  const rejectedLines = skippedLines.filter(isRejectedRow);
  const duplicateCount = rejectedLines.filter(({ reason }) => reason === 'duplicateUnit').length;
  const warnings: Required<HallTableWarning>[] = [
    { code: 'duplicateUnits', rowCount: duplicateCount },
    { code: 'unreadableRows', rowCount: rejectedLines.length - duplicateCount },
  ];
  return warnings.filter(({ rowCount }) => rowCount > 0);
}

/** True for a unit's row that could not be used; false for page text and summary lines. */
export function isRejectedRow({ reason }: SkippedLine): boolean {
  return reason !== 'notARow' && reason !== 'summary';
}
