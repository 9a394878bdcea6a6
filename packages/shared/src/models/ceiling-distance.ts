import type { Ceiling, CeilingCountUnit } from './ceilings.ts';

export type CeilingConditions = {
  /** The count has not restarted since a setting change. */
  isAfterReset?: boolean;
  /** A REG restarted the count. */
  isAfterReg?: boolean;
};

/** `count`, `limit` and `remaining` are in the ceiling's `countUnit`. */
export type CeilingDistance = { ceiling: Ceiling; count: number; limit: number; remaining: number };

export function getCeilingLimit(ceiling: Ceiling, conditions: CeilingConditions = {}): number {
  if (conditions.isAfterReg) return ceiling.afterRegLimit ?? ceiling.limit;
  return conditions.isAfterReset ? (ceiling.resetLimit ?? ceiling.limit) : ceiling.limit;
}

export function getCeilingDistance(
  ceiling: Ceiling,
  count: number,
  conditions?: CeilingConditions,
): CeilingDistance {
  const limit = getCeilingLimit(ceiling, conditions);
  return { ceiling, count, limit, remaining: Math.max(0, limit - count) };
}

function getComparableUnit({ countUnit }: Ceiling): CeilingCountUnit {
  return countUnit === 'displayedGames' ? 'games' : countUnit;
}

/** Compares ceilings with the same unit by `remaining`, and those with different units by `remaining` ÷ `limit`. */
export function findNearestCeiling(distances: CeilingDistance[]): CeilingDistance | undefined {
  return distances
    .filter(({ ceiling, remaining }) =>
      distances.every(
        (other) =>
          getComparableUnit(other.ceiling) !== getComparableUnit(ceiling) || other.remaining >= remaining,
      ),
    )
    .sort((left, right) => left.remaining / left.limit - right.remaining / right.limit)[0];
}
