import { createHash } from 'node:crypto';
import { getDistanceMeters, normalizeSearchText } from '@rokuscope/shared';
import { describe, expect, it } from 'vitest';
import { createHall } from '../../test/support/halls.ts';
import { useTestApp } from '../../test/support/test-app.ts';

const app = useTestApp();

/** Returns a reproducible position in Japan's bounding box. */
function createRandomPosition(seed) {
  const bytes = createHash('sha256').update(String(seed)).digest();
  return {
    lat: 26 + (19 * bytes.readUInt32BE(0)) / 2 ** 32,
    lng: 127 + (19 * bytes.readUInt32BE(4)) / 2 ** 32,
  };
}

function getIds(halls) {
  return halls.map((hall) => hall.id);
}

async function listStoredHalls() {
  return (await app.database.query('SELECT id, name, prefecture, address, lat, lng FROM halls ORDER BY id'))
    .rows;
}

function sortByDistance(halls, origin) {
  return halls.toSorted((left, right) => getDistanceMeters(origin, left) - getDistanceMeters(origin, right));
}

async function listAllPages(path, query) {
  const { body } = await app.http.get(path).query(query);
  if (!body.nextCursor) return body.items;
  return [...body.items, ...(await listAllPages(path, { ...query, cursor: body.nextCursor }))];
}

describe('GET /halls/nearby', () => {
  it('equals a haversine sort at 100 random positions', async () => {
    const halls = await listStoredHalls();
    for (let seed = 0; seed < 100; seed += 1) {
      const origin = createRandomPosition(seed);
      const { body } = await app.http.get('/halls/nearby').query(origin);
      const expected = sortByDistance(halls, origin)
        .slice(0, 20)
        .map((hall) => ({ id: hall.id, distanceM: Math.round(getDistanceMeters(origin, hall)) }));
      expect(body.items).toMatchObject(expected);
    }
  });

  it('pages through the matches of q by distance', async () => {
    const origin = { lat: 35.69, lng: 139.7 };
    const matches = (await listStoredHalls()).filter((hall) =>
      (hall.name + hall.address).includes('マルハン'),
    );
    expect(getIds(await listAllPages('/halls/nearby', { ...origin, q: 'マルハン' }))).toEqual(
      getIds(sortByDistance(matches, origin)),
    );
  });

  it('pages through halls at one position without gaps or repeats', async () => {
    const origin = { lat: 21, lng: 150 };
    const halls = await Promise.all(Array.from({ length: 30 }, () => createHall(app, origin)));

    const { body: firstPage } = await app.http.get('/halls/nearby').query(origin);
    const { body: secondPage } = await app.http
      .get('/halls/nearby')
      .query({ ...origin, cursor: firstPage.nextCursor });

    expect(getIds([...firstPage.items, ...secondPage.items.slice(0, 10)]).sort()).toEqual(
      getIds(halls).sort(),
    );
  });

  it.each([
    'lng=139',
    'lat=&lng=139',
    'lat=91&lng=139',
    'lat=north&lng=139',
    'lat=35&lng=1e999',
    'lat=35&lng=139&cursor=%00',
    'lat=35&lng=139&q=%00',
  ])('returns 400 for %s', async (query) => {
    expect((await app.http.get(`/halls/nearby?${query}`)).status).toBe(400);
  });

  it('accepts coordinates that are barely above zero', async () => {
    expect((await app.http.get('/halls/nearby?lat=89.99999&lng=1e-320')).status).toBe(200);
  });
});

describe('GET /halls', () => {
  it.each(['まるはん 新宿', 'ﾏﾙﾊﾝ新宿', '新宿　マルハン', ' マルハン新宿店 ', '新宿３－３７－１４'])(
    'finds マルハン新宿店 by %j',
    async (q) => {
      const { body } = await app.http.get('/halls').query({ q });
      expect(body.items.map((hall) => hall.name)).toContain('マルハン新宿店');
    },
  );

  it('ignores the case and width of Latin letters', async () => {
    const { id } = await createHall(app, { name: 'Test Palace' });
    expect(getIds(await listAllPages('/halls', { q: 'ＴＥＳＴpalace' }))).toEqual([id]);
  });

  it.each(['ダイナム', '大阪', '栄', '%', '_', '\\'])('returns every match of %j once', async (q) => {
    const matches = (await listStoredHalls()).filter(({ name, address }) =>
      [name, address].some((text) => normalizeSearchText(text).includes(normalizeSearchText(q))),
    );
    expect(getIds(await listAllPages('/halls', { q })).sort()).toEqual(getIds(matches).sort());
  });

  it.each(['', 'パチンコ'])('restricts the matches of %j to a prefecture', async (q) => {
    const matches = (await listStoredHalls()).filter(
      (hall) => hall.prefecture === '京都府' && (hall.name + hall.address).includes(q),
    );
    expect(getIds(await listAllPages('/halls', { q, prefecture: '京都府' })).sort()).toEqual(
      getIds(matches).sort(),
    );
  });
});

describe('GET /stations', () => {
  it.each([
    ['新宿', '新宿'],
    ['新宿駅', '新宿'],
    ['しんじゅく', '新宿'],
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
});
