import { getDistanceMeters, MAX_CHECKIN_ACCURACY_M, type Coordinates } from '@rokuscope/shared';
import { ApiError } from '../http/api-error.ts';
import type { Hall } from './halls.schemas.ts';

export function validateAccuracy(reportedAccuracyM: number): void {
  const accuracyM = Math.ceil(reportedAccuracyM);
  if (accuracyM > MAX_CHECKIN_ACCURACY_M) {
    const message = `accuracyM (${accuracyM}) exceeds ${MAX_CHECKIN_ACCURACY_M}`;
    throw new ApiError('location_inaccurate', message, { accuracyM });
  }
}

/** Accuracy is checked first, because an inaccurate position gives a misleading distance. */
export function validatePosition(
  position: Coordinates & { accuracyM: number },
  hall: Hall,
  maxDistanceM: number,
): void {
  validateAccuracy(position.accuracyM);
  const distanceM = Math.ceil(getDistanceMeters(position, hall));
  if (distanceM > maxDistanceM) {
    const message = `distanceM (${distanceM}) to hall (${hall.id}) exceeds ${maxDistanceM}`;
    throw new ApiError('too_far_from_hall', message, { distanceM });
  }
}
