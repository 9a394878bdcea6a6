import type { StyleSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-react-native';
import { COLORS } from '@/constants/theme';

export const MAP_FONT = 'NotoSans';
export const MAP_ATTRIBUTION = '© OpenStreetMap contributors';
export const MIN_ZOOM = 2.5;
export const MAX_ZOOM = 17;

const SOURCE_ID = 'basemap';

type LabelLayout = NonNullable<SymbolLayerSpecification['layout']>;

const BILINGUAL_NAME: LabelLayout['text-field'] = [
  'case',
  ['==', ['coalesce', ['get', 'name_latin'], ''], ''],
  ['get', 'name'],
  ['concat', ['get', 'name'], '\n', ['get', 'name_latin']],
];

/** The source layers are those that tools/basemap writes. */
export function createBaseStyle(archiveUrl: string, hasLatinLabels: boolean): StyleSpecification {
  function createLabelLayer(
    sourceLayer: string,
    color: string,
    layout: LabelLayout,
  ): SymbolLayerSpecification {
    return {
      id: `${sourceLayer}-labels`,
      type: 'symbol',
      source: SOURCE_ID,
      'source-layer': sourceLayer,
      layout: {
        'text-field': hasLatinLabels ? BILINGUAL_NAME : ['get', 'name'],
        'text-font': [MAP_FONT],
        'text-size': 12,
        ...layout,
      },
      paint: { 'text-color': color, 'text-halo-color': COLORS.surface, 'text-halo-width': 1.5 },
    };
  }

  return {
    version: 8,
    sources: { [SOURCE_ID]: { type: 'vector', url: `pmtiles://${archiveUrl}` } },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': COLORS.background } },
      {
        id: 'land',
        type: 'fill',
        source: SOURCE_ID,
        'source-layer': 'land',
        paint: { 'fill-color': COLORS.surfaceRaised, 'fill-opacity': 0.8 },
      },
      {
        id: 'coastline',
        type: 'line',
        source: SOURCE_ID,
        'source-layer': 'land',
        paint: { 'line-color': COLORS.border },
      },
      {
        id: 'railways',
        type: 'line',
        source: SOURCE_ID,
        'source-layer': 'railways',
        paint: {
          'line-color': COLORS.secondary,
          'line-opacity': 0.35,
          'line-width': ['interpolate', ['linear'], ['zoom'], 6, 0.4, 11, 1, 16, 3],
        },
      },
      {
        id: 'stations',
        type: 'circle',
        source: SOURCE_ID,
        'source-layer': 'stations',
        minzoom: 11.5,
        paint: {
          'circle-color': COLORS.textTertiary,
          'circle-radius': ['step', ['get', 'line_count'], 2.5, 3, 4],
          'circle-stroke-color': COLORS.surface,
          'circle-stroke-width': 1.5,
        },
      },
      { ...createLabelLayer('prefectures', COLORS.textTertiary, {}), maxzoom: 8.5 },
      {
        ...createLabelLayer('municipalities', COLORS.textTertiary, {
          'text-padding': 12,
          'text-letter-spacing': 0.1,
        }),
        minzoom: 8.5,
      },
      {
        ...createLabelLayer('stations', COLORS.textSecondary, {
          'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
          'text-radial-offset': 0.6,
          'text-padding': 6,
          'symbol-sort-key': ['-', 0, ['get', 'line_count']],
        }),
        minzoom: 11.5,
      },
    ],
  };
}
