import type { CircleLayerSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-react-native';
import { getDistanceMeters, type Coordinates } from '@rokuscope/shared';
import { COLORS } from '@/constants/theme';
import { MAP_FONT } from './base-style';

export type MarkerSourceId = 'halls' | 'selection' | 'station' | 'user';

export type Marker = Coordinates & { id?: string };

export const CLUSTER_OPTIONS = { cluster: true, clusterRadius: 40, clusterMaxZoom: 12 };

function createDotLayer(source: MarkerSourceId, color: string, radius: number): CircleLayerSpecification {
  return {
    id: `${source}-dots`,
    type: 'circle',
    source,
    filter: ['!', ['has', 'point_count']],
    paint: {
      'circle-color': color,
      'circle-radius': radius,
      'circle-stroke-color': COLORS.textPrimary,
      'circle-stroke-width': 2,
    },
  };
}

function createHaloLayer(source: MarkerSourceId, color: string, radius: number): CircleLayerSpecification {
  return {
    id: `${source}-halos`,
    type: 'circle',
    source,
    paint: { 'circle-color': color, 'circle-radius': radius, 'circle-opacity': 0.22 },
  };
}

/** In drawing order. */
export const MARKER_LAYERS: Record<MarkerSourceId, (CircleLayerSpecification | SymbolLayerSpecification)[]> =
  {
    halls: [
      {
        id: 'halls-clusters',
        type: 'circle',
        source: 'halls',
        filter: ['has', 'point_count'],
        paint: {
          'circle-color': COLORS.primaryContainer,
          'circle-radius': ['step', ['get', 'point_count'], 13, 10, 15, 100, 18],
          'circle-stroke-color': COLORS.primary,
          'circle-stroke-width': 1.5,
        },
      },
      {
        id: 'halls-counts',
        type: 'symbol',
        source: 'halls',
        filter: ['has', 'point_count'],
        layout: {
          'text-field': ['to-string', ['get', 'point_count']],
          'text-font': [MAP_FONT],
          'text-size': 12,
          'text-allow-overlap': true,
        },
        paint: { 'text-color': COLORS.textPrimary },
      },
      createDotLayer('halls', COLORS.primary, 7),
    ],
    selection: [
      createHaloLayer('selection', COLORS.primary, 21),
      createDotLayer('selection', COLORS.primary, 10),
    ],
    station: [createHaloLayer('station', COLORS.warning, 22), createDotLayer('station', COLORS.warning, 8)],
    user: [createHaloLayer('user', COLORS.info, 15), createDotLayer('user', COLORS.info, 6)],
  };

export function createMarkerCollection(markers: (Marker | undefined)[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: markers
      .filter((marker) => marker !== undefined)
      .map(({ id, lat, lng }) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lng, lat] },
        properties: { hallId: id },
      })),
  };
}

type PressedMarker = Coordinates & { hallId?: string; clusterId?: number };

/** A press reports every feature within its hit box; this returns the one nearest to `target`. */
export function findPressedMarker(
  features: GeoJSON.Feature[],
  target: Coordinates,
): PressedMarker | undefined {
  const markers = features.map(({ geometry, properties }) => {
    const [lng, lat] = (geometry as GeoJSON.Point).coordinates;
    return { lat, lng, hallId: properties?.hallId, clusterId: properties?.cluster_id };
  });
  return markers.sort((left, right) => getDistanceMeters(target, left) - getDistanceMeters(target, right))[0];
}
