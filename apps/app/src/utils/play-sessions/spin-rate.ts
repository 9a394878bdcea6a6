import { convertYenToMedals, DEFAULT_BALL_RATES, getOwnMedals, sumValues } from '@rokuscope/shared';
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

/** The state on sitting down. */
export function getStartReading({ startCounts }: PlaySession): SpinReading {
  return { type: 'resume', displayedSpins: startCounts.games, investment: 0, ownBalls: 0, heldBalls: 0 };
}

/** App version 1.0 stored totals only. They make one reading, unless a jackpot added an unknown number of balls. */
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

/** The balls that went into the machine between two readings. Totals that were corrected downwards cap a reading. */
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

/** Spins that were entered before their balls join the next segment, or else take the pending balls. */
export function listSpinSegments(session: PlaySession): SpinSegment[] {
  const readings = [getStartReading(session), ...getSpinReadings(session)];
  const getCostYen = (ballCount: number): number => (Math.max(0, ballCount) * 1000) / session.lendingRate;
  const segments: SpinSegment[] = [];
  let spinCount = 0;
  for (const [index, reading] of readings.entries()) {
    if (reading.type === 'resume') continue;
    spinCount += Math.max(0, reading.displayedSpins - readings[index - 1].displayedSpins);
    const costYen = getCostYen(countUsedBalls(session, readings[index - 1], reading));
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

export function compareWithBorder(
  { lowerBound, upperBound }: SpinRate,
  border: number,
): 'above' | 'below' | 'undecided' {
  if (lowerBound > border) return 'above';
  return upperBound < border ? 'below' : 'undecided';
}
