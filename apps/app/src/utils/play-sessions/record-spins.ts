import { recordTotals } from './entries/record-entries';
import type { PlaySession } from './play-session';
import { countOwnSpins, getSpinReadings, type SpinReading } from './spin-rate';

function countJackpots(readings: SpinReading[]): number {
  return readings.filter(({ type }) => type === 'jackpot').length;
}

/** Returns `changes` plus the totals, with `games` and `big` adjusted by the difference in spins and jackpots. */
function setSpinReadings(
  session: PlaySession,
  changes: Partial<PlaySession> & { spinReadings: SpinReading[] },
): Partial<PlaySession> {
  const spinChange = countOwnSpins({ ...session, ...changes }) - countOwnSpins(session);
  const jackpotChange = countJackpots(changes.spinReadings) - countJackpots(getSpinReadings(session));
  const totals = {
    games: Math.max(0, session.games + spinChange),
    big: Math.max(0, session.big + jackpotChange),
  };
  return { ...recordTotals(session, totals), ...changes };
}

/** Appends `reading` and copies its `investment` and `heldBalls` to the session's amounts. */
export function appendSpinReading(session: PlaySession, reading: SpinReading): Partial<PlaySession> {
  return setSpinReadings(session, {
    spinReadings: [...getSpinReadings(session), reading],
    investment: reading.investment,
    payout: reading.heldBalls,
    isPayoutTyped: true,
  });
}

/**
 * Deletes the reading when `replacement` is undefined. For the last reading of an active session, `investment` and
 * `payout` are updated too if they still equal that reading's amounts.
 */
export function replaceSpinReading(
  session: PlaySession,
  index: number,
  replacement?: SpinReading,
): Partial<PlaySession> {
  const readings = getSpinReadings(session);
  const spinReadings = readings.flatMap((reading, otherIndex) =>
    otherIndex === index ? (replacement ?? []) : reading,
  );
  const changes = { spinReadings, investment: session.investment, payout: session.payout };
  if (index === readings.length - 1 && session.status === 'active') {
    if (replacement && session.investment === readings[index].investment)
      changes.investment = replacement.investment;
    if (session.payout === readings[index].heldBalls) changes.payout = spinReadings.at(-1)?.heldBalls ?? 0;
  }
  return setSpinReadings(session, changes);
}
