import { sumPlayTotals } from '@rokuscope/shared';
import { isBlank, isName, isNumeric, parseCellNumber } from './cells';
import type { ColumnField, ColumnMapping } from './columns';
import { isExplicitDate } from './dates';

/**
 * How games and diff were distinguished without a header:
 * - standard: the numbers confirm the order unit, model, games, diff.
 * - assumed: the columns fit that order, but nothing in the numbers confirms it.
 * - inferred: the numbers show another order.
 * - ambiguous: they were not distinguished, and are left unmapped.
 */
export type ColumnBasis = 'standard' | 'assumed' | 'inferred' | 'ambiguous';

const PAYOUT_RATE_TOLERANCE = 0.5;
const MIN_SEQUENCE_STEPS = 8;

function isMajority<Item>(items: Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length > items.length / 2;
}

function isSigned(cell: string): boolean {
  return cell.startsWith('+') || (parseCellNumber(cell) ?? 0) < 0;
}

function isSequence(cells: string[]): boolean {
  const numbers = cells.map((cell) => parseCellNumber(cell) ?? NaN);
  const steps = numbers.slice(1).map((number, index) => number - numbers[index]);
  return steps.length >= MIN_SEQUENCE_STEPS && isMajority(steps, (step) => step === 1);
}

function matchesPayoutRates(samples: string[][], gamesIndex: number, diffIndex: number): boolean {
  const rateErrors = samples.flatMap((cells) => {
    const rateCell = cells.find((cell) => cell.endsWith('%'));
    if (rateCell === undefined) return [];
    const row = {
      games: parseCellNumber(cells[gamesIndex] ?? '') ?? 0,
      diff: parseCellNumber(cells[diffIndex] ?? ''),
    };
    return Math.abs((sumPlayTotals([row]).payoutRate ?? Infinity) - parseFloat(rateCell));
  });
  return isMajority(rateErrors, (error) => error <= PAYOUT_RATE_TOLERANCE);
}

/**
 * Returns the index of the only column with signed numbers, or else of the column that reproduces the table's payout
 * rates when it is read as the diff.
 */
function findDiffIndex(samples: string[][], countIndexes: number[]): number | undefined {
  const signedIndexes = countIndexes.filter((index) => samples.some((cells) => isSigned(cells[index] ?? '')));
  if (signedIndexes.length === 1) return signedIndexes[0];
  const [first, second] = countIndexes;
  if (matchesPayoutRates(samples, first, second)) return second;
  return matchesPayoutRates(samples, second, first) ? first : undefined;
}

/** Maps the columns of a table without a header. `samples` holds the cells of some of its rows. */
export function inferColumns(samples: string[][]): { columns: ColumnMapping; basis: ColumnBasis } {
  const columnCount = Math.max(0, ...samples.map((cells) => cells.length));
  const values = Array.from({ length: columnCount }, (_, index) =>
    samples.map((cells) => cells[index] ?? '').filter((cell) => !isBlank(cell)),
  );
  const findColumns = (predicate: (cell: string) => boolean): number[] =>
    values.flatMap((cells, index) => (isMajority(cells, predicate) ? index : []));

  const dateIndex = findColumns(isExplicitDate).at(0);
  const numericIndexes = findColumns(isNumeric).filter((index) => index !== dateIndex);
  const unitIndex = numericIndexes.find((index) => isSequence(values[index])) ?? numericIndexes[0];
  const numberIndexes = numericIndexes.filter((index) => index !== unitIndex);
  // Of several text columns, such as the hall and the model, the model is the most varied.
  const modelIndex = findColumns(isName)
    .sort((left, right) => new Set(values[left]).size - new Set(values[right]).size)
    .pop();
  // Count columns come in pairs: games and diff, then BB and RB. An unpaired last column that is at least half empty
  // comes from malformed rows and is ignored.
  const isLastColumnSparse =
    numberIndexes.length % 2 === 1 &&
    values[numberIndexes[numberIndexes.length - 1]].length <= samples.length / 2;
  const countIndexes = isLastColumnSparse ? numberIndexes.slice(0, -1) : numberIndexes;

  function createMapping(diffIndex?: number): ColumnMapping {
    const [gamesIndex, bigIndex, regIndex] =
      diffIndex === undefined ? [] : countIndexes.filter((index) => index !== diffIndex);
    const fields = new Map<number | undefined, ColumnField>([
      [unitIndex, 'unit'],
      [modelIndex, 'modelName'],
      [gamesIndex, 'games'],
      [diffIndex, 'diff'],
      [bigIndex, 'big'],
      [regIndex, 'reg'],
      [dateIndex, 'date'],
    ]);
    return values.map((_, index) => fields.get(index) ?? null);
  }

  if (![2, 4].includes(countIndexes.length)) return { columns: createMapping(), basis: 'ambiguous' };

  const diffIndex = findDiffIndex(samples, countIndexes);
  const fitsStandardOrder = modelIndex === undefined || modelIndex === unitIndex + 1;
  if (diffIndex !== undefined) {
    const isStandard = fitsStandardOrder && diffIndex === countIndexes[1];
    return { columns: createMapping(diffIndex), basis: isStandard ? 'standard' : 'inferred' };
  }
  return fitsStandardOrder
    ? { columns: createMapping(countIndexes[1]), basis: 'assumed' }
    : { columns: createMapping(), basis: 'ambiguous' };
}
