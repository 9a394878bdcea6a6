import { formatNumber } from './format-number';

/** Formats as 380m, 1.2km or 48km. */
export function formatDistance(distanceM: number): string {
  const meters = Math.round(distanceM);
  if (meters < 1000) return `${meters}m`;
  return meters < 9950 ? `${(meters / 1000).toFixed(1)}km` : `${formatNumber(Math.round(meters / 1000))}km`;
}
