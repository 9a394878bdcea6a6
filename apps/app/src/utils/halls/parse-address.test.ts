import { parseAddress } from './parse-address';

it.each([
  '東京都港区1-2',
  ' 東京都　港区１－２',
  '〒105-0001 東京都港区1-2',
  '日本、〒105-0001 東京都港区1-2',
])('reads the prefecture of "%s"', (text) => {
  expect(parseAddress(text, null)).toEqual({ prefecture: '東京都', locality: '港区1-2' });
});

it('uses defaultPrefecture when the address names none', () => {
  expect(parseAddress('大阪市北区', '大阪府')).toEqual({ prefecture: '大阪府', locality: '大阪市北区' });
});
