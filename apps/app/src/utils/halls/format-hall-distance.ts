import { getDistanceMeters, type Coordinates } from '@rokuscope/shared';
import type { Hall } from '@/api/generated/client';
import { formatDistance } from '@/utils/format-distance';

/** Starts with "~" when the hall's position is approximate. */
export function formatHallDistance(origin: Coordinates, hall: Hall): string {
  return (hall.isLocationApproximate ? '~' : '') + formatDistance(getDistanceMeters(origin, hall));
}
