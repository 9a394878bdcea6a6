import { MAX_BONUS_COUNT, MAX_DIFF, MAX_GAMES, MAX_UNIT_NUMBER, type HallRow } from '@rokuscope/shared';
import { isBlank, isName, isNumeric, parseCellNumber } from './cells';
import type { ColumnField, ColumnMapping } from './columns';

export type SkipReason =
  | 'notARow'
  | 'summary'
  | 'cellCount'
  | 'invalidNumber'
  | 'invalidDate'
  | 'futureDate'
  | 'outOfRange'
  | 'missingValue'
  | 'bonusesExceedGames'
  | 'nameTooLong'
  | 'duplicateUnit';

/** `cell` is the invalid value, when a single cell is the cause. */
export type RowError = { reason: SkipReason; cell?: string };

const RANGES: Partial<Record<ColumnField, { min: number; max: number }>> = {
  unit: { min: 0, max: MAX_UNIT_NUMBER },
  games: { min: 0, max: MAX_GAMES },
  diff: { min: -MAX_DIFF, max: MAX_DIFF },
  big: { min: 0, max: MAX_BONUS_COUNT },
  reg: { min: 0, max: MAX_BONUS_COUNT },
};

/** Wins out of units, such as "4/6", which only a model's summary has. */
const WIN_RATIO_PATTERN = /^\d+\/\d+$/;

/**
 * True when the cells cannot be read by column index, because an unquoted thousands separator has added a cell or an
 * omitted value has removed one.
 */
function areCellsShifted(cells: string[], columns: ColumnMapping): boolean {
  const hasExtraCells = cells.length > columns.length && !cells.slice(columns.length).every(isBlank);
  const endsAfterBig =
    columns[cells.length] === 'reg' &&
    columns[cells.length - 1] === 'big' &&
    !isBlank(cells[cells.length - 1]);
  const hasNumberAsName =
    cells.length < columns.length && isNumeric(cells[columns.indexOf('modelName')] ?? '');
  return hasExtraCells || endsAfterBig || hasNumberAsName;
}

/** Returns an error unless `cells` line up with `columns`. */
export function findAlignmentError(cells: string[], columns: ColumnMapping): RowError | undefined {
  // A line belongs to another table of the page when its unit cell is not a number and another number column has a
  // word.
  const isOtherTable =
    !isNumeric(cells[columns.indexOf('unit')] ?? '') &&
    columns.some(
      (field, index) => field !== null && field !== 'unit' && field in RANGES && isName(cells[index] ?? ''),
    );
  if (isOtherTable) return { reason: 'notARow' };
  return areCellsShifted(cells, columns) ? { reason: 'cellCount' } : undefined;
}

export function readRow(cells: string[], columns: ColumnMapping, modelName: string): HallRow | RowError {
  const numbers: Partial<Record<ColumnField, number>> = {};
  for (let index = 0; index < columns.length; index += 1) {
    const field = columns[index];
    const range = field && RANGES[field];
    const cell = cells[index] ?? '';
    if (!range || isBlank(cell)) continue;
    const value = parseCellNumber(cell);
    if (value === null || !Number.isInteger(value)) {
      return WIN_RATIO_PATTERN.test(cell) ? { reason: 'summary' } : { reason: 'invalidNumber', cell };
    }
    if (value < range.min || value > range.max) return { reason: 'outOfRange', cell };
    // Adding 0 turns -0 into 0.
    numbers[field] = value + 0;
  }

  const { unit, games = 0, diff = null, big, reg } = numbers;
  if (unit === undefined || (numbers.games === undefined && diff)) return { reason: 'missingValue' };
  if (games > 0 && (big ?? 0) + (reg ?? 0) > games) return { reason: 'bonusesExceedGames' };

  const row: HallRow = { unit, modelName, games, diff };
  if (big !== undefined) row.big = big;
  if (reg !== undefined) row.reg = reg;
  return row;
}
