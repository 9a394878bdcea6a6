import { createHash } from 'node:crypto';
import { getDistanceMeters, normalizeSearchText } from '@rokuscope/shared';
import { describe, expect, it } from 'vitest';
import { createHall } from '../../../test/support/halls.ts';
import { useTestApp } from '../../../test/support/test-app.ts';
import { HallsRepository } from '../halls.repository.ts';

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
  return (
    await app.database.query(
      'SELECT id, name, prefecture, address, lat, lng, is_unconfirmed FROM halls ORDER BY address, id',
    )
  ).rows;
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
  it('equals a haversine sort at 20 random positions', async () => {
    const halls = (await listStoredHalls()).filter((hall) => !hall.is_unconfirmed);
    for (let seed = 0; seed < 20; seed += 1) {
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
    const matches = (await listStoredHalls()).filter((hall) => hall.name.includes('キコーナ'));
    const expectedHalls = sortByDistance(matches, origin).sort(
      (left, right) => left.is_unconfirmed - right.is_unconfirmed,
    );
    expect(getIds(await listAllPages('/halls/nearby', { ...origin, q: 'キコーナ' }))).toEqual(
      getIds(expectedHalls),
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

  it('restricts the halls to a prefecture', async () => {
    const { body } = await app.http
      .get('/halls/nearby')
      .query({ lat: 35.69, lng: 139.7, prefecture: '大阪府' });
    expect(new Set(body.items.map((hall) => hall.prefecture))).toEqual(new Set(['大阪府']));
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
});

describe('GET /halls', () => {
  async function findNames(q) {
    return (await listAllPages('/halls', { q })).map(({ name }) => name);
  }

  it.each([
    'まるはん 新宿',
    'ﾏﾙﾊﾝ新宿',
    '新宿　マルハン',
    ' マルハン新宿東宝ビル店 ',
    'しんじゅくえき',
    'JR新宿駅',
    '新宿駅東口 パチンコ',
    'マルハン 新宿駅',
    'マルハン新宿駅',
    'マルハン しんじゅく',
    'まるはんしんじゅく',
    'Maruhan Shinjuku Station',
    'maruhan kabukichō',
    '마루한 신주쿠',
  ])('finds マルハン新宿東宝ビル by %j', async (q) => {
    expect(await findNames(q)).toContainEqual(expect.stringContaining('マルハン新宿東宝ビル'));
  });

  it.each([
    ['maruhan', 'マルハン'],
    ['らくえん', '楽園'],
    ['espace', 'エスパス'],
    ['ゼント', 'ZENT'],
    ['d station', "D'station"],
    ['Dステ', "D'station"],
  ])('finds by %j every hall of %s', async (q, chainName) => {
    const expectedNames = (await listStoredHalls())
      .map(({ name }) => name)
      .filter((name) => name.startsWith(chainName));
    expect(expectedNames.length).toBeGreaterThan(10);
    expect(await findNames(q)).toEqual(expect.arrayContaining(expectedNames));
  });

  it('does not find 東京都 by the reading of 京都', async () => {
    expect(await listAllPages('/halls', { q: 'きょうと', prefecture: '東京都' })).toEqual([]);
  });

  it('ignores the case and width of Latin letters', async () => {
    const { id } = await createHall(app, { name: 'Test Palace' });
    expect(getIds(await listAllPages('/halls', { q: 'ＴＥＳＴpalace' }))).toEqual([id]);
  });

  it.each(['大阪市', '3-3', '%', '_', '\\'])('returns every match of %j once', async (q) => {
    const matches = (await listStoredHalls()).filter(({ name, address }) =>
      [name, address].some((text) => normalizeSearchText(text).includes(normalizeSearchText(q))),
    );
    expect(getIds(await listAllPages('/halls', { q })).sort()).toEqual(getIds(matches).sort());
  });

  it('restricts the matches to a prefecture', async () => {
    const matches = (await listStoredHalls()).filter(
      (hall) => hall.prefecture === '京都府' && hall.name.includes('マルハン'),
    );
    expect(getIds(await listAllPages('/halls', { q: 'マルハン', prefecture: '京都府' })).sort()).toEqual(
      getIds(matches).sort(),
    );
  });
});

it.each([
  ['/halls', 'tokyo-ghoul', {}],
  ['/halls', 'monkey-turn-v', { q: 'テスト' }],
  ['/halls/nearby', 'shin-hanabi', { lat: 35, lng: 139 }],
])('restricts %s to the halls that have %s', async (path, modelId, query) => {
  const { id: hallId } = await createHall(app);
  await app.nest
    .get(HallsRepository)
    .replaceInstalledModels(app.database, [{ hallId, modelId, modelName: modelId, units: 1 }]);

  const { body } = await app.http.get(path).query({ ...query, modelId });

  expect(body.items).toMatchObject([{ id: hallId }]);
});
