import { getDistanceMeters, type Coordinates, type Prefecture } from '@rokuscope/shared';

/** A station or a listed hall. */
export type ReferencePoint = Coordinates & { prefecture: Prefecture };

/** Near a border, the nearest reference point can lie on its other side. */
const BORDER_TOLERANCE_FACTOR = 2;
const BORDER_TOLERANCE_M = 1500;
/** Large enough for most inhabited islands that have neither a station nor a listed hall. */
const MAX_REFERENCE_DISTANCE_M = 100_000;

function getNearestDistance(position: Coordinates, points: ReferencePoint[]): number {
  return points.reduce((nearestM, point) => Math.min(nearestM, getDistanceMeters(position, point)), Infinity);
}

/**
 * True when the nearest of `points` in `prefecture` is not much farther from `position` than the nearest in any
 * prefecture. A position just across a border therefore passes.
 */
export function isInPrefecture(
  position: Coordinates,
  prefecture: Prefecture,
  points: ReferencePoint[],
): boolean {
  const prefecturePoints = points.filter((point) => point.prefecture === prefecture);
  const toleratedM = getNearestDistance(position, points) * BORDER_TOLERANCE_FACTOR + BORDER_TOLERANCE_M;
  return getNearestDistance(position, prefecturePoints) <= Math.min(toleratedM, MAX_REFERENCE_DISTANCE_M);
}
