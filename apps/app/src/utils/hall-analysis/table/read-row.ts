import {
  MAX_BONUS_COUNT,
  MAX_DIFF,
  MAX_GAMES,
  MAX_HALL_MODEL_NAME_LENGTH,
  MAX_UNIT_NUMBER,
  parseNumber,
  type HallRow,
} from '@rokuscope/shared';
import { isBlank, isNumeric, removeRatingMarks } from './cells';
import type { ColumnField, ColumnMapping } from './columns';

export type SkipReason =
  | 'notARow'
  | 'summary'
  | 'cellCount'
  | 'invalidNumber'
  | 'outOfRange'
  | 'missingValue'
  | 'bonusesExceedGames'
  | 'nameTooLong'
  | 'duplicateUnit';

/** `cell` is the value at fault, where a single one is. */
export type RowError = { reason: SkipReason; cell?: string };

type FigureField = Exclude<ColumnField, 'modelName'>;

const RANGES: Record<FigureField, { min: number; max: number }> = {
  unit: { min: 0, max: MAX_UNIT_NUMBER },
  games: { min: 0, max: MAX_GAMES },
  diff: { min: -MAX_DIFF, max: MAX_DIFF },
  big: { min: 0, max: MAX_BONUS_COUNT },
  reg: { min: 0, max: MAX_BONUS_COUNT },
};

/** Wins out of units, such as "4/6", which only a model's summary has. */
const WIN_RATIO_PATTERN = /^\d+\/\d+$/;

/** An unquoted thousands separator or an omitted name shifts the cells, which must not be read by index. */
function areCellsShifted(cells: string[], columns: ColumnMapping): boolean {
  const hasSurplus = cells.length > columns.length && !cells.slice(columns.length).every(isBlank);
  const endsAfterBig =
    columns[cells.length] === 'reg' &&
    columns[cells.length - 1] === 'big' &&
    !isBlank(cells[cells.length - 1]);
  const lacksName = cells.length < columns.length && isNumeric(cells[columns.indexOf('modelName')] ?? '');
  return hasSurplus || endsAfterBig || lacksName;
}

/** `heading` is the model name when `columns` has none. */
export function readRow(cells: string[], columns: ColumnMapping, heading: string): HallRow | RowError {
  // Several words in place of a unit number belong to another table of the page.
  const unitCell = cells[columns.indexOf('unit')] ?? '';
  if (unitCell.includes(' ') && !isNumeric(unitCell)) return { reason: 'notARow' };
  if (areCellsShifted(cells, columns)) return { reason: 'cellCount' };

  const figures: Partial<Record<FigureField, number>> = {};
  for (const [index, field] of columns.entries()) {
    const cell = cells[index] ?? '';
    if (field === null || field === 'modelName' || isBlank(cell)) continue;
    const value = parseNumber(cell);
    if (value === null || !Number.isInteger(value)) {
      return WIN_RATIO_PATTERN.test(cell) ? { reason: 'summary' } : { reason: 'invalidNumber', cell };
    }
    if (value < RANGES[field].min || value > RANGES[field].max) return { reason: 'outOfRange', cell };
    // Adding 0 turns -0 into 0.
    figures[field] = value + 0;
  }

  const { unit, games = 0, diff = null, big, reg } = figures;
  if (unit === undefined || (figures.games === undefined && diff)) return { reason: 'missingValue' };
  if (games > 0 && (big ?? 0) + (reg ?? 0) > games) return { reason: 'bonusesExceedGames' };

  const nameCell = columns.includes('modelName') ? (cells[columns.indexOf('modelName')] ?? '') : heading;
  const modelName = isBlank(nameCell) ? '' : removeRatingMarks(nameCell);
  if (modelName.length > MAX_HALL_MODEL_NAME_LENGTH) return { reason: 'nameTooLong' };

  const row: HallRow = { unit, modelName, games, diff };
  if (big !== undefined) row.big = big;
  if (reg !== undefined) row.reg = reg;
  return row;
}
