import { calculateBalance, sumValues } from '@rokuscope/shared';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { filterByDate } from './period';

const HOUR_MS = 3_600_000;

export type BalanceTotals = {
  balanceYen: number;
  investmentYen: number;
  payoutYen: number;
  /** The sum over winning sessions. */
  winYen: number;
  /** The sum over losing sessions, as a positive amount. */
  lossYen: number;
  sessionCount: number;
  winCount: number;
  lossCount: number;
  hours: number;
};

/** Each session is converted to yen at its own rates. */
export function calculateTotals(sessions: PlaySession[]): BalanceTotals {
  const balances = sessions.map(calculateBalance);
  const wins = balances.map(({ balanceYen }) => balanceYen).filter((yen) => yen > 0);
  const losses = balances.map(({ balanceYen }) => -balanceYen).filter((yen) => yen > 0);
  const durations = sessions.map(
    ({ startedAt, endedAt, updatedAt }) => Date.parse(endedAt ?? updatedAt) - Date.parse(startedAt),
  );
  const winYen = sumValues(wins);
  const lossYen = sumValues(losses);

  return {
    balanceYen: winYen - lossYen,
    investmentYen: sumValues(balances.map(({ investmentYen }) => investmentYen)),
    payoutYen: sumValues(balances.map(({ payoutYen }) => payoutYen)),
    winYen,
    lossYen,
    sessionCount: sessions.length,
    winCount: wins.length,
    lossCount: losses.length,
    hours: Math.round(sumValues(durations) / HOUR_MS),
  };
}

/** Returns the net loss over every machine played on `date`; 0 for a winning day. */
export function calculateDailyLoss(sessions: PlaySession[], date: string): number {
  return Math.max(0, -calculateTotals(filterByDate(sessions, date)).balanceYen);
}
