import { calculateBalance, getTokyoDate, sumValues } from '@rokuscope/shared';
import type { PlaySession } from './play-session';

const HOUR_MS = 3_600_000;

export type MonthSummary = {
  balanceYen: number;
  sessionCount: number;
  winCount: number;
  lossCount: number;
  hours: number;
  /** Starts at 0 and has one more value per session. */
  cumulativeYen: number[];
};

/** Returns YYYY-MM in Asia/Tokyo. */
export function getTokyoMonth(time: Date): string {
  return getTokyoDate(time).slice(0, 7);
}

export function summarizeMonth(sessions: PlaySession[], yearMonth: string): MonthSummary {
  const monthSessions = sessions
    .filter(({ startedAt }) => getTokyoMonth(new Date(startedAt)) === yearMonth)
    .sort((left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt));
  const balances = monthSessions.map((session) => calculateBalance(session).balanceYen);
  const durations = monthSessions.map(
    ({ startedAt, endedAt, updatedAt }) => Date.parse(endedAt ?? updatedAt) - Date.parse(startedAt),
  );
  const cumulativeYen = [0];
  balances.forEach((balance, index) => cumulativeYen.push(cumulativeYen[index] + balance));

  return {
    balanceYen: sumValues(balances),
    sessionCount: balances.length,
    winCount: balances.filter((balance) => balance > 0).length,
    lossCount: balances.filter((balance) => balance < 0).length,
    hours: Math.round(sumValues(durations) / HOUR_MS),
    cumulativeYen,
  };
}
