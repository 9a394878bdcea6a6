export type Coordinates = { lat: number; lng: number };

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

function getHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** Returns the great-circle distance on a spherical Earth. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeFactor = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = getHaversine(to.lat - from.lat) + latitudeFactor * getHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
