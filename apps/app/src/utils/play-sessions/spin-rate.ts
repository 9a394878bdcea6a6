import {
  convertYenToMedals,
  DEFAULT_BALL_RATES,
  getOwnMedals,
  sumValues,
  type MedalRates,
} from '@rokuscope/shared';
import type { SpinReading } from '@/api/generated/client';
import type { PlaySession } from './play-session';

export type { SpinReading };

/** The normal quantile of a two-sided 95% range. */
const Z_SCORE = 1.96;

/** Normal play between two readings. `costYen` values every ball at the lending price. */
export type SpinSegment = { spinCount: number; costYen: number };

/** Spins per 1,000 yen, with the range that sampling error allows. */
export type SpinRate = { rate: number; lowerBound: number; upperBound: number };

/** Returns a reading of `session`'s current amounts. */
export function createSpinReading(
  session: PlaySession,
  type: SpinReading['type'],
  displayedSpins: number,
): SpinReading {
  const { investment, payout } = session;
  return { type, displayedSpins, investment, ownBalls: getOwnMedals(session), heldBalls: payout };
}

/** Returns the implicit reading at sitting down, which precedes `spinReadings`. */
export function getStartReading({ startCounts }: PlaySession): SpinReading {
  return { type: 'resume', displayedSpins: startCounts.games, investment: 0, ownBalls: 0, heldBalls: 0 };
}

/**
 * App version 1.0 stored totals instead of `spinReadings`. They convert to one reading, or to none after a jackpot,
 * whose balls are unknown.
 */
export function getSpinReadings(session: PlaySession): SpinReading[] {
  const { spinReadings, games, big, startCounts } = session;
  if (spinReadings) return spinReadings;
  return games > startCounts.games && big === startCounts.big
    ? [createSpinReading(session, 'spins', games)]
    : [];
}

export function isJackpotInProgress(session: PlaySession): boolean {
  const lastReading = getSpinReadings(session).at(-1);
  return lastReading ? lastReading.type === 'jackpot' : session.big > session.startCounts.big;
}

/**
 * Returns the balls spent between two readings. A reading's cash and own balls are capped at the session's, which
 * the player may have corrected downwards since.
 */
export function countUsedBalls(session: PlaySession, earlier: SpinReading, later: SpinReading): number {
  const countNetBalls = ({ investment, ownBalls, heldBalls }: SpinReading): number =>
    convertYenToMedals(Math.min(investment, session.investment), session.lendingRate) +
    Math.min(ownBalls, getOwnMedals(session)) -
    heldBalls;
  return countNetBalls(later) - countNetBalls(earlier);
}

/** The balls spent after the last reading. Their spins are not known yet. */
export function countPendingBalls(session: PlaySession): number {
  const lastReading = getSpinReadings(session).at(-1) ?? getStartReading(session);
  return isJackpotInProgress(session)
    ? 0
    : countUsedBalls(session, lastReading, createSpinReading(session, 'spins', 0));
}

/** Cash and own balls that are entered during a jackpot count as spent before it, because a jackpot pays balls. */
function addJackpotSpending(reading: SpinReading, nextReading: SpinReading | undefined): SpinReading {
  return reading.type === 'jackpot' && nextReading?.type === 'resume'
    ? { ...reading, investment: nextReading.investment, ownBalls: nextReading.ownBalls }
    : reading;
}

/**
 * Spins between two readings that cost nothing are added to the next segment. If there is none, they form a last
 * segment whose cost is countPendingBalls.
 */
export function listSpinSegments(session: PlaySession): SpinSegment[] {
  const readings = [getStartReading(session), ...getSpinReadings(session)];
  const getCostYen = (ballCount: number): number => (Math.max(0, ballCount) * 1000) / session.lendingRate;
  const segments: SpinSegment[] = [];
  let spinCount = 0;
  for (const [index, reading] of readings.entries()) {
    const previous = readings[index - 1];
    if (reading.type === 'resume' || previous.type === 'jackpot') continue;
    spinCount += Math.max(0, reading.displayedSpins - previous.displayedSpins);
    const costYen = getCostYen(
      countUsedBalls(session, previous, addJackpotSpending(reading, readings[index + 1])),
    );
    if (costYen === 0) continue;
    segments.push({ spinCount, costYen });
    spinCount = 0;
  }
  return spinCount > 0
    ? [...segments, { spinCount, costYen: getCostYen(countPendingBalls(session)) }]
    : segments;
}

export function countOwnSpins(session: PlaySession): number {
  return sumValues(listSpinSegments(session).map(({ spinCount }) => spinCount));
}

/** Spins are a Poisson count, and the range is its score interval. Returns undefined until balls have been spent. */
export function calculateSpinRate(session: PlaySession): SpinRate | undefined {
  const segments = listSpinSegments(session).filter(({ costYen }) => costYen > 0);
  if (segments.length === 0) return undefined;

  const spinCount = sumValues(segments.map((segment) => segment.spinCount));
  const thousandsOfYen = sumValues(segments.map(({ costYen }) => costYen)) / 1000;
  const center = spinCount + Z_SCORE ** 2 / 2;
  const margin = Z_SCORE * Math.sqrt(spinCount + Z_SCORE ** 2 / 4);
  return {
    rate: spinCount / thousandsOfYen,
    lowerBound: (center - margin) / thousandsOfYen,
    upperBound: (center + margin) / thousandsOfYen,
  };
}

/** The catalogue's border is for 4-yen balls; 1,000 yen buys more balls at a lower price. */
export function scaleBorder(catalogBorder: number, lendingRate: number): number {
  return (catalogBorder * lendingRate) / DEFAULT_BALL_RATES.lendingRate;
}

/** Returns the border for balls bought with cash. It exceeds `equalBorder` where a hall pays less than it charges. */
export function getCashBorder(equalBorder: number, { lendingRate, exchangeRate }: MedalRates): number {
  return equalBorder * Math.max(1, (exchangeRate * 10) / lendingRate);
}

/** The true border lies between `border` and `maxBorder`, depending on the share of play with won balls. */
export function compareWithBorder(
  { lowerBound, upperBound }: SpinRate,
  border: number,
  maxBorder = border,
): 'above' | 'below' | 'undecided' {
  if (lowerBound > maxBorder) return 'above';
  return upperBound < border ? 'below' : 'undecided';
}
