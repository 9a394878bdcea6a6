import { getDistanceMeters, type Coordinates } from '@rokuscope/shared';
import { MIN_ZOOM } from './base-style';

export type MapCamera = Coordinates & { zoom: number };

export const JAPAN_CAMERA: MapCamera = { lat: 38.3, lng: 137, zoom: 3.3 };
export const NEIGHBORHOOD_ZOOM = 14.2;

/** At the equator, with MapLibre's 512-point tiles. */
const METERS_PER_POINT_AT_ZOOM_0 = 78_271;
/** The radius of the map area that the search field and the list leave uncovered on a small phone. */
const VISIBLE_RADIUS_POINTS = 100;
const FRAMED_HALL_COUNT = 4;
/** Beyond this distance from every hall, the origin is probably abroad, where the map is blank. */
const MAX_ORIGIN_DISTANCE_M = 150_000;

function frameAround({ lat, lng }: Coordinates, points: Coordinates[]): MapCamera {
  const radiusM = Math.max(...points.map((point) => getDistanceMeters({ lat, lng }, point)));
  const visibleRadiusM = VISIBLE_RADIUS_POINTS * METERS_PER_POINT_AT_ZOOM_0 * Math.cos((lat * Math.PI) / 180);
  return {
    lat,
    lng,
    zoom: Math.max(MIN_ZOOM, Math.min(NEIGHBORHOOD_ZOOM, Math.log2(visibleRadiusM / radiusM))),
  };
}

function getMidrange(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/**
 * Centres on `origin` and zooms to show the first FRAMED_HALL_COUNT of `halls`, which must be sorted by distance.
 * Shows all `halls` when `origin` is undefined or beyond MAX_ORIGIN_DISTANCE_M.
 */
export function frameHalls(halls: Coordinates[], origin?: Coordinates): MapCamera | undefined {
  if (halls.length === 0) return origin && frameAround(origin, [origin]);
  if (origin && getDistanceMeters(origin, halls[0]) < MAX_ORIGIN_DISTANCE_M)
    return frameAround(origin, halls.slice(0, FRAMED_HALL_COUNT));
  return frameAround(
    { lat: getMidrange(halls.map(({ lat }) => lat)), lng: getMidrange(halls.map(({ lng }) => lng)) },
    halls,
  );
}
