import { expect, it } from 'vitest';
import { parseAddress } from './parse-address.ts';

it.each([
  '東京都新宿区3-1',
  '〒160-0022 東京都新宿区3-1',
  '〒１６０−００２２　東京都新宿区３－１',
  '日本、〒160-0022 東京都 新宿区3-1',
  '1600022東京都新宿区3-1',
])('splits %j', (text) => {
  expect(parseAddress(text, null)).toEqual({ prefecture: '東京都', locality: '新宿区3-1' });
});

it('uses defaultPrefecture when the address names none', () => {
  expect(parseAddress('〒530-0001 大阪市', '大阪府')).toEqual({ prefecture: '大阪府', locality: '大阪市' });
});
