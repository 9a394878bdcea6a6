import { calculateBalance, type Language } from '@rokuscope/shared';
import Papa from 'papaparse';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import {
  formatClockTime,
  getPlayedMinutes,
  getSessionDate,
  hasStartTime,
  sortOldestFirst,
} from '@/utils/play-sessions/session-times';
import { formatTags } from '../tags';
import { HEADER_LABELS, type BalanceField } from './columns';
import { FORMULA_PATTERN } from './formula-escape';

/** Without it, Japanese Excel reads a CSV file as Shift_JIS. */
const BYTE_ORDER_MARK = '\ufeff';

const JAPANESE_KINDS = { slot: 'スロット', pachinko: 'パチンコ' };

type Cell = string | number | null | undefined;

const COLUMNS: [BalanceField, (session: PlaySession, isJapanese: boolean) => Cell][] = [
  ['date', (session) => getSessionDate(session).replaceAll('-', '/')],
  ['hallName', ({ hallName }) => hallName],
  ['modelName', ({ modelName }) => modelName],
  ['kind', ({ machineKind }, isJapanese) => (isJapanese ? JAPANESE_KINDS[machineKind] : machineKind)],
  ['unit', ({ unit }) => unit],
  ['investment', (session) => calculateBalance(session).investmentYen],
  ['payout', (session) => calculateBalance(session).payoutYen],
  ['balance', (session) => calculateBalance(session).balanceYen],
  [
    'startTime',
    (session) => (hasStartTime(session) ? formatClockTime(session.startedAt, getSessionDate(session)) : null),
  ],
  ['minutes', (session) => getPlayedMinutes(session) || null],
  ['tags', ({ tags }) => formatTags(tags)],
  ['memo', ({ memo }) => memo],
  ['carriedMedals', ({ investmentMedals }) => investmentMedals],
  ['payoutMedals', ({ payout, receivedYen }) => (receivedYen === undefined ? payout : null)],
  ['lendingRate', ({ lendingRate }) => lendingRate],
  ['exchangeRate', ({ exchangeRate }) => exchangeRate],
];

/** One row per session, oldest first. The header is in Japanese for that language, and otherwise in English. */
export function formatBalanceCsv(sessions: PlaySession[], language: Language): string {
  const isJapanese = language === 'ja';
  const fields = COLUMNS.map(([field]) => HEADER_LABELS[field][isJapanese ? 0 : 1]);
  const data = sortOldestFirst(sessions).map((session) =>
    COLUMNS.map(([, getCell]) => getCell(session, isJapanese)),
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
