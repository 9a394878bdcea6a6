import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { normalizeSearchText } from '@rokuscope/shared';
import { parse } from 'csv-parse/sync';
import { beforeAll, expect, it } from 'vitest';
import { createCommandContext } from '../../dev/database.ts';
import { CatalogImportModule } from '../../src/catalog-import/catalog-import.module.ts';
import { CatalogImportService } from '../../src/catalog-import/catalog-import.service.ts';
import { Database } from '../../src/database/database.ts';
import rowsByTable from './database-rows.json' with { type: 'json' };
import { createUpgradedDatabase } from './released-database.ts';

function readHalls(fileName) {
  return parse(readFileSync(`data/${fileName}`, 'utf8').normalize('NFKC'), { columns: true }).map((row) => ({
    id: row.id,
    name: row.name,
    search_name: normalizeSearchText(row.name),
    prefecture: row.prefecture,
    address: row.address,
    lat: Number(row.lat),
    lng: Number(row.lng),
    is_location_approximate: row.is_location_approximate === 'true',
    source: row.source,
    confirmation_dates: {},
    ...(row.is_unconfirmed && { is_unconfirmed: row.is_unconfirmed === 'true' }),
  }));
}

const RELEASED_HALL_COUNT = 1748;
const RELEASED_HALLS = readHalls('previous-halls.csv').slice(0, RELEASED_HALL_COUNT);
const BUNDLED_HALLS = new Map(readHalls('halls.csv').map((hall) => [hall.id, hall]));

function findCorrectedHall(field, index = 0) {
  return RELEASED_HALLS.filter((hall) => BUNDLED_HALLS.get(hall.id)[field] !== hall[field])[index];
}

const RENAMED_HALL = { ...findCorrectedHall('name'), name: '運営が直した名前' };
const CONFIRMED_POSITION_HALL = {
  ...findCorrectedHall('lat', 1),
  confirmation_dates: { position: '2027-01-01' },
};
const CONFIRMED_HOURS_HALL = {
  ...RELEASED_HALLS.findLast(({ id }) => BUNDLED_HALLS.get(id).is_unconfirmed),
  confirmation_dates: { hours: '2027-01-01', installedModels: '2027-01-01' },
};
const { is_unconfirmed: _, ...NEW_ROW } = BUNDLED_HALLS.get('hall_16c9a5cde1');
const MEMBER_HALL = { ...NEW_ROW, id: 'hall_member', name: `${NEW_ROW.name}店`, source: 'member' };
const EDITED_HALLS = [RENAMED_HALL, CONFIRMED_POSITION_HALL, CONFIRMED_HOURS_HALL, MEMBER_HALL];

const VISITED_HALL = findCorrectedHall('name', 20);
const [USER] = rowsByTable.users;
const TIME = '2027-01-02T03:00:00Z';
const LISTED_MODEL = { modelId: null, modelName: 'テスト機', units: 2 };

let context;

function importCatalog() {
  return context.get(CatalogImportService).importCatalog();
}

async function queryRows(sql, ...values) {
  return (await context.get(Database).query(sql, values)).rows;
}

async function findHall({ id }) {
  return (await queryRows('SELECT * FROM halls WHERE id = $1', id))[0];
}

beforeAll(async () => {
  const hallId = CONFIRMED_HOURS_HALL.id;
  const testDatabase = await createUpgradedDatabase({
    users: [USER],
    halls: [...new Map([...RELEASED_HALLS, ...EDITED_HALLS].map((hall) => [hall.id, hall])).values()],
    hall_models: [{ hall_id: hallId, model_name: LISTED_MODEL.modelName, units: LISTED_MODEL.units }],
    hall_suggestions: [
      {
        user_id: USER.id,
        hall_id: hallId,
        change: { kind: 'installedModels', hallId, installedModels: [{ ...LISTED_MODEL, units: 3 }] },
        observed_on: '2027-01-02',
      },
    ],
    posts: [
      {
        id: randomUUID(),
        author_id: USER.id,
        text: '投稿',
        search_text: '投稿',
        tag: 'other',
        hall_id: VISITED_HALL.id,
        created_at: TIME,
      },
    ],
    checkins: [
      {
        user_id: USER.id,
        hall_id: VISITED_HALL.id,
        at: TIME,
        tokyo_date: '2027-01-02',
        lat: 35,
        lng: 139,
        accuracy_m: 10,
      },
    ],
  });
  context = await createCommandContext(testDatabase.url, CatalogImportModule);
  await importCatalog();
  return async () => {
    await context.close();
    await testDatabase.drop();
  };
});

it('gives every unedited hall its bundled values', async () => {
  const editedIds = [...EDITED_HALLS, NEW_ROW].map(({ id }) => id);
  const describeHall = (hall) =>
    [
      hall.id,
      hall.name,
      normalizeSearchText(hall.address),
      hall.lat,
      hall.lng,
      hall.is_location_approximate,
      hall.is_unconfirmed,
    ].join();
  const storedHalls = await queryRows('SELECT * FROM halls WHERE id <> ALL ($1)', editedIds);
  const expectedHalls = [...BUNDLED_HALLS.values()].filter(({ id }) => !editedIds.includes(id));
  expect(storedHalls.map(describeHall).sort()).toEqual(expectedHalls.map(describeHall).sort());
});

it("keeps an operator's name", async () => {
  expect((await findHall(RENAMED_HALL)).name).toBe(RENAMED_HALL.name);
});

it('keeps a position that a member confirmed', async () => {
  expect((await findHall(CONFIRMED_POSITION_HALL)).lat).toBe(CONFIRMED_POSITION_HALL.lat);
});

it('does not mark a hall with an approved suggestion as unconfirmed', async () => {
  expect((await findHall(CONFIRMED_HOURS_HALL)).is_unconfirmed).toBe(false);
});

it('does not repeat a hall that a member added', async () => {
  const rows = await queryRows('SELECT id, name FROM halls WHERE id IN ($1, $2)', NEW_ROW.id, MEMBER_HALL.id);
  expect(rows).toEqual([{ id: MEMBER_HALL.id, name: MEMBER_HALL.name }]);
});

it("keeps a post, searchable by its hall's corrected name", async () => {
  expect(await queryRows('SELECT hall_id, hall_search_name FROM posts')).toEqual([
    { hall_id: VISITED_HALL.id, hall_search_name: BUNDLED_HALLS.get(VISITED_HALL.id).search_name },
  ]);
});

it('keeps a check-in', async () => {
  expect(await queryRows('SELECT hall_id FROM checkins')).toEqual([{ hall_id: VISITED_HALL.id }]);
});

it('gives a pending list the models that its member saw', async () => {
  expect(await queryRows('SELECT status, change FROM hall_suggestions')).toMatchObject([
    { status: 'pending', change: { baseModels: [LISTED_MODEL] } },
  ]);
});

it('dates approved values, so that older suggestions do not replace them', async () => {
  expect((await findHall(CONFIRMED_HOURS_HALL)).observation_keys).toMatchObject({
    hours: '2027-01-01',
    'model:テスト機': '2027-01-01',
  });
});

it('changes nothing in a second import', async () => {
  expect(await importCatalog()).toContain('(0 added, 0 updated)');
});
