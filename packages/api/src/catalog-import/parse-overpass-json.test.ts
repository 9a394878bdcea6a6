import { expect, it } from 'vitest';
import { parseOverpassJson } from './parse-overpass-json.ts';

const AREA = { type: 'area', id: 1, tags: { name: '東京都' } };
const TAGS = { gambling: 'pachinko', name: 'テストホール' };
const NODE = { type: 'node', id: 2, lat: 35.5, lon: 139.5, tags: TAGS };
const BUILDING = { type: 'way', id: 3, center: { lat: 35.5002, lon: 139.5 }, tags: TAGS };

function parseExport(elements, remark) {
  return parseOverpassJson({ name: 'osm.json', text: JSON.stringify({ elements, remark }) });
}

it('reads the branch, address and daily hours of a building', () => {
  const tags = {
    ...TAGS,
    branch: '港店',
    'addr:city': '港区',
    'addr:quarter': '芝',
    'addr:block_number': '1',
    'addr:housenumber': '2',
    opening_hours: 'Mo-Su 9:00-23:00',
  };
  expect(parseExport([AREA, { ...BUILDING, tags }]).halls).toMatchObject([
    {
      name: 'テストホール 港店',
      address: '東京都港区芝1-2',
      lat: 35.5002,
      openTime: '09:00',
      closeTime: '23:00',
    },
  ]);
});

it('leaves hours unknown when they vary by day', () => {
  const tags = { ...TAGS, opening_hours: 'Mo-Fr 10:00-23:00; Sa-Su 09:00-23:00' };
  expect(parseExport([AREA, { ...NODE, tags }]).halls).toMatchObject([{ openTime: null, closeTime: null }]);
});

it('reads a node and its building as one hall', () => {
  expect(parseExport([AREA, NODE, BUILDING]).halls).toHaveLength(1);
});

it('skips and counts elements that are unnamed or not halls', () => {
  const elements = [AREA, { ...NODE, tags: { gambling: 'pachinko' } }, { ...NODE, tags: { name: 'Arcade' } }];
  expect(parseExport(elements)).toEqual({ halls: [], warnings: [expect.stringContaining('skipped 2')] });
});

it('names an element without a position', () => {
  expect(() => parseExport([AREA, { ...BUILDING, center: undefined }])).toThrow('osm.json, way 3, field lat');
});

it('names an element without a prefecture', () => {
  expect(() => parseExport([NODE])).toThrow('osm.json, node 2, field addr:province');
});

it('rejects an export that timed out', () => {
  expect(() => parseExport([AREA, NODE], 'runtime error: Query timed out')).toThrow('incomplete');
});
