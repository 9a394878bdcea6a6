import { expect, it } from 'vitest';
import { useTestApp } from '../../test/support/test-app.ts';

const app = useTestApp();

it.each([
  ['新宿', '新宿'],
  ['新宿駅', '新宿'],
  ['しんじゅく', '新宿'],
  ['しんじゅくえき', '新宿'],
  ['JR新宿駅', '新宿'],
  ['マルハン 新宿駅', '新宿'],
  ['マルハン新宿駅', '新宿'],
  ['shin osaka station', '新大阪'],
  ['うえき', '植木'],
  ['Shinjuku Station', '新宿'],
  ['akihab', '秋葉原'],
  ['Ōmiya', '大宮'],
  ['Shimbashi', '新橋'],
  ['shinbashi', '新橋'],
  ['kashiwa', '柏'],
  ['하카타역', '博多'],
  ['텐진', '天神'],
])('ranks first for %j the station %s', async (q, expectedName) => {
  expect((await app.http.get('/stations').query({ q })).body.items[0].name).toBe(expectedName);
});

it('restricts stations to a prefecture', async () => {
  const { body } = await app.http.get('/stations').query({ q: '日本橋', prefecture: '大阪府' });
  expect(body.items).toMatchObject([{ nameLatin: 'Nipponbashi' }]);
});

it('returns nothing for a query of separators', async () => {
  expect((await app.http.get('/stations').query({ q: '・' })).body.items).toEqual([]);
});
