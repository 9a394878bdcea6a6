import {
  convertMedalsToYen,
  MAX_AMOUNT,
  MAX_UNIT_NUMBER,
  parseNumber,
  type MedalRates,
} from '@rokuscope/shared';
import { isBlank } from '@/utils/hall-analysis/table/cells';
import type { TableLine } from '@/utils/hall-analysis/table/split-lines';
import type { MachineKind } from '@/utils/play-sessions/play-session';
import { parseClockTime } from '@/utils/play-sessions/session-times';
import { MAX_MEMO_LENGTH, parseTags } from '../tags';
import type { BalanceField } from './columns';
import { removeFormulaEscape } from './formula-escape';
import { parseDate, type DateError, type DateOptions } from './parse-date';

const MAX_MINUTES = 48 * 60;

/** In UTF-16 code units. MAX_MEMO_LENGTH counts characters, and one character can take several units. */
const MAX_ROW_LENGTH = 4 * MAX_MEMO_LENGTH;

const SCALED_YEN_PATTERN = /^(.*\d) ?(万|千|k)円?$/i;
const HOURS_AND_MINUTES_PATTERN = /^(?:(\d+(?:\.\d+)?) ?(?::|時間|h))? ?(?:(\d+)(?:分|min|m|:\d\d)?)?$/i;
const PACHINKO_PATTERN = /パチンコ|ぱちんこ|pachinko|スマパチ|\dパチ|^(パチ|P)$/i;
const SLOT_PATTERN = /スロ|slot|^S$/i;
const OTHER_GAMBLING_PATTERN =
  /^(競馬|地方競馬|競艇|ボート(レース)?|競輪|オート(レース)?|麻雀|宝くじ|ロト\d?|toto|カジノ|ポーカー|FX|株)$/i;

export type BalanceRow = {
  lineNumber: number;
  /** YYYY-MM-DD. */
  date: string;
  investmentYen: number;
  payoutYen: number;
  hallName: string;
  modelName: string;
  machineKind: MachineKind | undefined;
  unit: number | undefined;
  /** Minutes after the start of `date`. */
  startMinutes: number | undefined;
  playedMinutes: number | undefined;
  tags: string[];
  memo: string;
  /** The parts of the amounts that were medals. Only this app's own export has them. */
  medals: (MedalRates & { carried: number; payout: number | undefined }) | undefined;
};

export type SkipReason =
  | DateError
  | 'futureDate'
  | 'noAmounts'
  | 'invalidAmount'
  | 'balanceMismatch'
  | 'otherGambling'
  | 'extraCells'
  | 'tooLong';

export type SkippedRow = { lineNumber: number; reason: SkipReason; cell: string; text: string };

export type RowFormat = DateOptions & {
  indexes: Partial<Record<BalanceField, number>>;
  columnCount: number;
  /** The minutes in one unit of a plain number in the duration column. */
  durationUnitMinutes: number;
  /** YYYY-MM-DD. A row with a later date is skipped. */
  today?: string;
};

type CellReader = (field: BalanceField) => string;

/** Returns null for text that is not a whole number of yen, such as a medal count. */
export function parseYen(cell: string): number | null {
  const [, digits = cell, scale] = SCALED_YEN_PATTERN.exec(cell) ?? [];
  // Accounting formats put a negative amount in parentheses.
  const number = cell.endsWith('枚') ? null : parseNumber(digits.replace(/^\((.+)\)$/, '-$1'));
  if (number === null) return null;
  if (scale) return Math.round(number * (scale === '万' ? 10_000 : 1000));
  return Number.isInteger(number) ? number : null;
}

function parseCount(cell: string, max: number): number | undefined {
  const count = cell === '' ? null : parseNumber(cell);
  return count !== null && Number.isInteger(count) && count >= 0 && count <= max ? count : undefined;
}

function parseDuration(cell: string, unitMinutes: number): number {
  if (cell === '') return 0;
  const number = parseNumber(cell.replace(/,(?=\d\d?$)/, '.')) ?? Number(cell);
  if (Number.isFinite(number)) return number * unitMinutes;
  const [, hours = 0, minutes = 0] = HOURS_AND_MINUTES_PATTERN.exec(cell) ?? [];
  return Number(hours) * 60 + Number(minutes);
}

function readTimes(
  getCell: CellReader,
  format: RowFormat,
): Pick<BalanceRow, 'startMinutes' | 'playedMinutes'> {
  const [startMinutes, endMinutes] = [getCell('startTime'), getCell('endTime')].map((cell) =>
    cell ? parseClockTime(cell) : undefined,
  );
  const minutes = Math.round(
    parseDuration(getCell('minutes'), 1) ||
      parseDuration(getCell('duration'), format.durationUnitMinutes) ||
      (startMinutes !== undefined && endMinutes !== undefined ? endMinutes - startMinutes : 0),
  );
  return { startMinutes, playedMinutes: minutes > 0 && minutes <= MAX_MINUTES ? minutes : undefined };
}

/**
 * Returns undefined without valid rates. Drops a medal count that disagrees with `investmentYen` or `payoutYen`, as
 * after an edit in a spreadsheet.
 */
function readMedals(getCell: CellReader, investmentYen: number, payoutYen: number): BalanceRow['medals'] {
  const [lendingRate, exchangeRate] = [getCell('lendingRate'), getCell('exchangeRate')].map(Number);
  if (![lendingRate, exchangeRate].every((rate) => Number.isFinite(rate) && rate > 0)) return undefined;
  const carried = parseCount(getCell('carriedMedals'), MAX_AMOUNT) ?? 0;
  const payout = parseCount(getCell('payoutMedals'), MAX_AMOUNT);
  return {
    lendingRate,
    exchangeRate,
    carried: convertMedalsToYen(carried, exchangeRate) <= investmentYen ? carried : 0,
    payout:
      payout !== undefined && convertMedalsToYen(payout, exchangeRate) === payoutYen ? payout : undefined,
  };
}

function findMachineKind(labels: string[]): MachineKind | undefined {
  const label = labels.find((text) => PACHINKO_PATTERN.test(text) || SLOT_PATTERN.test(text));
  return label === undefined ? undefined : PACHINKO_PATTERN.test(label) ? 'pachinko' : 'slot';
}

export function readRow(line: TableLine, format: RowFormat): BalanceRow | SkippedRow {
  const { lineNumber, cells, rawCells, isSpaceSeparated } = line;
  const getCell = (field: BalanceField, source = cells): string => {
    const index = format.indexes[field];
    return index === undefined ? '' : (source[index] ?? '');
  };
  const getText: CellReader = (field) => removeFormulaEscape(getCell(field));
  const skipRow = (reason: SkipReason, cell = ''): SkippedRow => ({
    lineNumber,
    reason,
    cell,
    text: cells.join(' ').trim(),
  });

  const parsedDate = parseDate(getCell('date'), format);
  if ('error' in parsedDate) return skipRow(parsedDate.error, getCell('date'));
  const { date } = parsedDate;
  if (format.today && date > format.today) return skipRow('futureDate', getCell('date'));
  if (cells.slice(format.columnCount).some((cell) => cell !== '')) return skipRow('extraCells');
  if (cells.join('').length > MAX_ROW_LENGTH) return skipRow('tooLong');

  const amountCells = [getCell('investment'), getCell('payout')];
  if (amountCells.every(isBlank)) return skipRow('noAmounts');
  const [signedInvestmentYen, payoutYen] = amountCells.map((cell) =>
    /^[-−ー–—]?$/.test(cell) ? 0 : parseYen(cell),
  );
  // Some spreadsheets write an investment as a negative amount.
  const investmentYen = Math.abs(signedInvestmentYen ?? Infinity);
  if (investmentYen > MAX_AMOUNT) return skipRow('invalidAmount', amountCells[0]);
  if (payoutYen === null || payoutYen < 0 || payoutYen > MAX_AMOUNT)
    return skipRow('invalidAmount', amountCells[1]);

  const balanceYen = getCell('balance') === '' ? null : parseYen(getCell('balance'));
  if (balanceYen !== null && balanceYen !== payoutYen - investmentYen)
    return skipRow('balanceMismatch', getCell('balance'));

  const tags = parseTags(getText('tags'));
  const kindLabels = [getCell('kind'), ...tags];
  const machineKind = findMachineKind(kindLabels);
  const otherGambling = kindLabels.find((label) => OTHER_GAMBLING_PATTERN.test(label));
  if (otherGambling && !machineKind) return skipRow('otherGambling', otherGambling);

  return {
    lineNumber,
    date,
    investmentYen,
    payoutYen,
    hallName: getText('hallName'),
    modelName: getText('modelName'),
    machineKind,
    unit: parseCount(getCell('unit'), MAX_UNIT_NUMBER),
    ...readTimes(getCell, format),
    tags,
    memo: removeFormulaEscape(getCell('memo', isSpaceSeparated ? cells : rawCells).trim()),
    medals: readMedals(getCell, investmentYen, payoutYen),
  };
}
