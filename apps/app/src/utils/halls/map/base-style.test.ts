import styleReference from '@maplibre/maplibre-gl-style-spec/src/reference/v8.json';
import { createBaseStyle } from './base-style';
import { MARKER_LAYERS } from './marker-layers';

const layers = [
  ...createBaseStyle('file:///map.pmtiles', true).layers,
  ...Object.values(MARKER_LAYERS).flat(),
];

function isSupportedOnPhones(reference) {
  const { android, ios } = reference['sdk-support']['basic functionality'];
  return /^\d/.test(android) && /^\d/.test(ios);
}

function listOperators(value) {
  if (!Array.isArray(value)) return [];
  return [value[0], ...value.flatMap(listOperators)].filter(
    (name) => name in styleReference.expression_name.values,
  );
}

it('uses only layer properties that MapLibre Native supports', () => {
  const unsupportedProperties = layers.flatMap((layer) =>
    ['paint', 'layout'].flatMap((group) =>
      Object.keys(layer[group] ?? {}).filter(
        (name) => !isSupportedOnPhones(styleReference[`${group}_${layer.type}`][name]),
      ),
    ),
  );
  expect(unsupportedProperties).toEqual([]);
});

it('uses only expressions that MapLibre Native supports', () => {
  const operators = layers
    .flatMap(({ paint, layout, filter }) => Object.values({ ...paint, ...layout, filter }))
    .flatMap(listOperators);
  expect(operators).toContain('interpolate');
  expect(
    operators.filter((name) => !isSupportedOnPhones(styleReference.expression_name.values[name])),
  ).toEqual([]);
});
