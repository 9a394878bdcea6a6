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
import { findMissesCeiling, listCountedCeilings, listKnownCeilings, type Seat } from './seats';

/** `score` is P(setting ≥ 4) for an estimate, and the completed share of the nearest ceiling for a distance. */
export type RankedSeat = { seat: Seat; score: number } & (
  | { kind: 'estimate'; payoutRate: number }
  | { kind: 'distance'; distance: CeilingDistance }
  | { kind: 'implausible' }
);

type Distribution = Pick<PlaySessionSnapshot, 'hallTendency' | 'settingDistribution'>;

function scoreSeatBySetting(model: SlotModel, seat: Seat, distribution: Distribution): RankedSeat {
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

function scoreSeatByCeiling(model: SlotModel, seat: Seat): RankedSeat {
  const knownCeilings = listKnownCeilings(model, seat.ceilingCount);
  const missesCeiling = findMissesCeiling(model);
  const distance = findNearestCeiling([
    ...knownCeilings.map((ceiling) => getCeilingDistance(ceiling, seat.ceilingCount)),
    ...(missesCeiling ? [getCeilingDistance(missesCeiling, seat.misses)] : []),
  ]);
  const isCountTooHigh = listCountedCeilings(model).length > 0 && knownCeilings.length === 0;
  const hasTooManyMisses = missesCeiling !== undefined && seat.misses > missesCeiling.limit;
  if (!distance || isCountTooHigh || hasTooManyMisses) return { seat, kind: 'implausible', score: 0 };
  return { seat, kind: 'distance', distance, score: 1 - distance.remaining / distance.limit };
}

/** Sorts by descending score, with the implausible seats last. */
export function rankSeats(
  model: SlotModel,
  seats: Seat[],
  getDistribution: (unit: number) => Distribution,
): RankedSeat[] {
  return seats
    .map((seat) =>
      hasHallBonusCounts(model)
        ? scoreSeatBySetting(model, seat, getDistribution(seat.unit))
        : scoreSeatByCeiling(model, seat),
    )
    .sort(
      (left, right) =>
        Number(left.kind === 'implausible') - Number(right.kind === 'implausible') ||
        right.score - left.score ||
        right.seat.ceilingCount - left.seat.ceilingCount ||
        right.seat.misses - left.seat.misses,
    );
}
