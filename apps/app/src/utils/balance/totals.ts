import { calculateBalance, convertMedalsToYen, sumValues } from '@rokuscope/shared';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getPlayedMinutes, getSessionDate, sortOldestFirst } from '@/utils/play-sessions/session-times';
import { filterByDate } from './period';

/** Below this total playing time, `hourlyYen` is null, because it would mostly be extrapolation. */
const MIN_HOURLY_RESULT_MINUTES = 15;

export type BalanceTotals = {
  balanceYen: number;
  investmentYen: number;
  payoutYen: number;
  /** payoutYen ÷ investmentYen; null without an investment. */
  returnRate: number | null;
  /** The balance per hour of the sessions that have a playing time. */
  hourlyYen: number | null;
  /** The sum over winning sessions. */
  winYen: number;
  /** The sum over losing sessions, as a positive amount. */
  lossYen: number;
  sessionCount: number;
  winCount: number;
  lossCount: number;
  hours: number;
};

/**
 * Returns the yen value of the medals that one session paid out and a later one used as `investmentMedals`, on the
 * same day and at the same exchange rate.
 */
function calculateCarriedYen(sessions: PlaySession[]): number {
  if (!sessions.some(({ investmentMedals }) => investmentMedals > 0)) return 0;

  const heldMedalsByKey = new Map<string, number>();
  let carriedYen = 0;
  for (const session of sortOldestFirst(sessions)) {
    const key = `${getSessionDate(session)}/${session.machineKind}/${session.exchangeRate}`;
    const heldMedals = heldMedalsByKey.get(key) ?? 0;
    const carriedMedals = Math.min(heldMedals, session.investmentMedals);
    const keptMedals = session.receivedYen === undefined ? session.payout : 0;
    heldMedalsByKey.set(key, heldMedals - carriedMedals + keptMedals);
    carriedYen += convertMedalsToYen(carriedMedals, session.exchangeRate);
  }
  return carriedYen;
}

/**
 * Converts each session to yen at its own rates. Medals carried between two of `sessions` are subtracted from both
 * `investmentYen` and `payoutYen`.
 */
export function calculateTotals(sessions: PlaySession[]): BalanceTotals {
  const balances = sessions.map(calculateBalance);
  const balancesYen = balances.map(({ balanceYen }) => balanceYen);
  const wins = balancesYen.filter((yen) => yen > 0);
  const losses = balancesYen.filter((yen) => yen < 0).map(Math.abs);

  const carriedYen = calculateCarriedYen(sessions);
  const investmentYen = sumValues(balances.map((balance) => balance.investmentYen)) - carriedYen;
  const payoutYen = sumValues(balances.map((balance) => balance.payoutYen)) - carriedYen;

  const durations = sessions.map(getPlayedMinutes);
  const minutes = sumValues(durations);
  const timedYen = sumValues(balancesYen.filter((_, index) => durations[index] > 0));

  return {
    balanceYen: payoutYen - investmentYen,
    investmentYen,
    payoutYen,
    returnRate: investmentYen > 0 ? payoutYen / investmentYen : null,
    hourlyYen: minutes >= MIN_HOURLY_RESULT_MINUTES ? Math.round((timedYen * 60) / minutes) : null,
    winYen: sumValues(wins),
    lossYen: sumValues(losses),
    sessionCount: sessions.length,
    winCount: wins.length,
    lossCount: losses.length,
    hours: Math.round(minutes / 60),
  };
}

/** Returns the net loss over every machine played on `date`; 0 for a winning day. */
export function calculateDailyLoss(sessions: PlaySession[], date: string): number {
  return Math.max(0, -calculateTotals(filterByDate(sessions, date)).balanceYen);
}
