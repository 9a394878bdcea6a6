import {
  estimateSettings,
  findNearestCeiling,
  getBonusLikelihoods,
  getCeilingDistance,
  getHighProbability,
  hasHallBonusCounts,
  type CeilingDistance,
  type PlaySessionSnapshot,
  type SlotModel,
} from '@rokuscope/shared';
import { findMissesCeiling, getMaxCeilingCount, listCountedCeilings, type Seat } from './seats';

/** `score` is P(setting ≥ 4) for an estimate, and the completed share of the nearest ceiling for a distance. */
export type RankedSeat = { seat: Seat; score: number } & (
  | { kind: 'estimate'; payoutRate: number }
  | { kind: 'distance'; distance: CeilingDistance }
  | { kind: 'implausible' }
);

type Distribution = Pick<PlaySessionSnapshot, 'hallTendency' | 'settingDistribution'>;

function estimateSeat(model: SlotModel, seat: Seat, distribution: Distribution): RankedSeat {
  const { unit, games, big, reg } = seat;
  if (games > 0 && !getBonusLikelihoods(model, { unit, games, big, reg, modelName: model.name, diff: null }))
    return { seat, kind: 'implausible', score: 0 };

  const { probs, expectedPayoutRate } = estimateSettings(model, {
    games,
    big,
    reg,
    koyaku: {},
    ...distribution,
  });
  return { seat, kind: 'estimate', score: getHighProbability(probs), payoutRate: expectedPayoutRate };
}

function measureSeat(model: SlotModel, seat: Seat): RankedSeat {
  const missesCeiling = findMissesCeiling(model);
  const distance = findNearestCeiling([
    ...listCountedCeilings(model).map((ceiling) => getCeilingDistance(ceiling, seat.ceilingCount)),
    ...(missesCeiling ? [getCeilingDistance(missesCeiling, seat.misses)] : []),
  ]);
  // A deferred reward does not restart the count, so only such a ceiling can be far exceeded.
  const isOverrun = seat.ceilingCount > getMaxCeilingCount(model) && !distance?.ceiling.isRewardDeferred;
  if (!distance || isOverrun) return { seat, kind: 'implausible', score: 0 };
  return { seat, kind: 'distance', distance, score: 1 - distance.remaining / distance.limit };
}

/** Returns the best seat first. */
export function rankSeats(
  model: SlotModel,
  seats: Seat[],
  getDistribution: (unit: number) => Distribution,
): RankedSeat[] {
  return seats
    .map((seat) =>
      hasHallBonusCounts(model)
        ? estimateSeat(model, seat, getDistribution(seat.unit))
        : measureSeat(model, seat),
    )
    .sort(
      (left, right) =>
        right.score - left.score ||
        right.seat.ceilingCount - left.seat.ceilingCount ||
        right.seat.misses - left.seat.misses,
    );
}
