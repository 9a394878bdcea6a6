import { calculateBalance, convertMedalsToYen, sumValues } from '@rokuscope/shared';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getPlayedMinutes, getSessionDate, sortOldestFirst } from '@/utils/play-sessions/session-times';
import { filterByDate } from './period';

/** An hourly result from less playing time would mostly be extrapolation. */
const MIN_HOURLY_RESULT_MINUTES = 15;

export type BalanceTotals = {
  balanceYen: number;
  investmentYen: number;
  payoutYen: number;
  /** payoutYen ÷ investmentYen; null without an investment. */
  returnRate: number | null;
  /** Over the sessions that have a playing time. */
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

/** The value of the medals that one of `sessions` paid out and a later one of the same day and rate took in. */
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

/** Each session is converted to yen at its own rates. A carry between two of `sessions` is neither in nor out. */
export function calculateTotals(sessions: PlaySession[]): BalanceTotals {
  const balances = sessions.map(calculateBalance);
  const results = balances.map(({ balanceYen }) => balanceYen);
  const wins = results.filter((yen) => yen > 0);
  const losses = results.filter((yen) => yen < 0).map(Math.abs);

  const carriedYen = calculateCarriedYen(sessions);
  const investmentYen = sumValues(balances.map((balance) => balance.investmentYen)) - carriedYen;
  const payoutYen = sumValues(balances.map((balance) => balance.payoutYen)) - carriedYen;

  const durations = sessions.map(getPlayedMinutes);
  const minutes = sumValues(durations);
  const timedYen = sumValues(results.filter((_, index) => durations[index] > 0));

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
