import { describe, expect, it } from 'vitest';
import { useCommandService } from '../../test/support/command-service.ts';
import { createHall } from '../../test/support/halls.ts';
import { useTestApp } from '../../test/support/test-app.ts';
import { CatalogImportModule } from './catalog-import.module.ts';
import { CatalogImportService } from './catalog-import.service.ts';

const app = useTestApp();
const getImportService = useCommandService(app, CatalogImportModule, CatalogImportService);

const MARUHAN_SHINJUKU_ID = 'hall_286349d353';

function createHallsFile(...rows) {
  return { name: 'halls.csv', text: ['name,address,lat,lng,slot_count', ...rows].join('\n') };
}

function createModelsFile(...rows) {
  return { name: 'models.csv', text: ['店舗名,機種名,台数', ...rows].join('\n') };
}

function createOverpassFile(name, lat, lon) {
  const tags = { name, gambling: 'pachinko', 'addr:province': '東京都', opening_hours: '10:00-23:00' };
  return { name: 'osm.json', text: JSON.stringify({ elements: [{ type: 'node', id: 1, lat, lon, tags }] }) };
}

function importFiles(files) {
  return getImportService().importHallFiles(files);
}

async function getHall(hallId) {
  return (await app.http.get(`/halls/${hallId}`)).body;
}

describe('the bundled catalogue', () => {
  it('has 5,860 halls in 47 prefectures', async () => {
    const { rows } = await app.database.query(
      'SELECT count(*)::int AS halls, count(DISTINCT prefecture)::int AS prefectures FROM halls',
    );
    expect(rows).toEqual([{ halls: 5860, prefectures: 47 }]);
  });

  it('changes no hall when it is imported again', async () => {
    expect(await getImportService().importCatalog()).toMatch(/5860 halls \(0 added, 0 updated\)/);
  });

  it("leaves a hall confirmed once an operator's file has named it", async () => {
    const text =
      'id,name,address,lat,lng\nhall_5c5c3bac22,パチンコパーラー桃太郎,北海道上ノ国町,41.803502,140.123416';
    expect((await getHall('hall_5c5c3bac22')).isUnconfirmed).toBe(true);
    await importFiles({ halls: { name: 'halls.csv', text } });
    await getImportService().importCatalog();
    expect((await getHall('hall_5c5c3bac22')).isUnconfirmed).toBe(false);
  });

  it("keeps an operator's values", async () => {
    await importFiles({
      halls: createHallsFile('マルハン 新宿店,東京都新宿区新宿3-37-14,35.6903,139.7016,300'),
    });
    await getImportService().importCatalog();
    expect(await getHall(MARUHAN_SHINJUKU_ID)).toMatchObject({
      name: 'マルハン 新宿店',
      lat: 35.6903,
      slotCount: 300,
    });
  });
});

describe('halls', () => {
  it('adds a new hall once', async () => {
    const halls = createHallsFile('新規ホール,東京都港区,30,140,100');
    expect(await importFiles({ halls })).toEqual(['halls.csv: 1 halls (1 added, 0 updated)']);
    expect(await importFiles({ halls })).toEqual(['halls.csv: 1 halls (0 added, 0 updated)']);
  });

  it('updates a listed hall whose name is spelled differently 400 m away', async () => {
    const { id } = await createHall(app, { name: 'パチンコ ＡＢＣ港', lat: 30.2, lng: 140 });
    await importFiles({ halls: createHallsFile('ABC港店,東京都港区,30.2036,140,100') });
    expect(await getHall(id)).toMatchObject({ name: 'ABC港店', slotCount: 100 });
  });

  it('keeps a known value when the cell is empty', async () => {
    const { id } = await createHall(app, { lat: 30.4, lng: 140, slotCount: 50 });
    await importFiles({ halls: createHallsFile('テストホール,東京都港区,30.4,140,') });
    expect(await getHall(id)).toMatchObject({ address: '東京都港区', slotCount: 50 });
  });

  it.each([
    ['an annex 30 m away', 'テストホール スロット館', 30.6, 30.6003],
    ['a hall of the same name 2 km away', 'テストホール', 30.8, 30.818],
  ])('adds %s as a separate hall', async (_description, name, listedLat, importedLat) => {
    await createHall(app, { lat: listedLat, lng: 140 });
    const [summary] = await importFiles({ halls: createHallsFile(`${name},東京都港区,${importedLat},140,`) });
    expect(summary).toContain('1 added, 0 updated');
  });

  it('only fills unknown values from OpenStreetMap', async () => {
    const { id } = await createHall(app, { name: 'テストホール港店', lat: 31, lng: 140 });
    await importFiles({ overpass: createOverpassFile('テストホール', 31.001, 140) });
    expect(await getHall(id)).toMatchObject({ name: 'テストホール港店', lat: 31, openTime: '10:00' });
  });

  it('replaces an approximate position with an exact one', async () => {
    const { id } = await createHall(app, { lat: 31.2, lng: 140, isLocationApproximate: true });
    await importFiles({ overpass: createOverpassFile('テストホール', 31.218, 140) });
    expect(await getHall(id)).toMatchObject({ lat: 31.218, isLocationApproximate: false });
  });

  it('stores nothing when another file of the same import is invalid', async () => {
    const result = importFiles({
      halls: createHallsFile('取消ホール,東京都港区,31.4,140,'),
      installedModels: createModelsFile('取消ホール,新ハナビ,many'),
    });
    await expect(result).rejects.toThrow('models.csv, row 2, column 台数');
    expect((await app.http.get('/halls').query({ q: '取消ホール' })).body.items).toEqual([]);
  });
});

describe('installed models', () => {
  it('links catalogued models and lists others by name', async () => {
    const { id } = await createHall(app, { name: '設置テスト店' });
    await importFiles({
      installedModels: createModelsFile('設置てすと店,ﾏｲｼﾞｬｸﾞﾗｰ Ｖ,24台', '設置テスト店,架空の機種,'),
    });
    expect((await getHall(id)).installedModels).toEqual([
      { modelId: 'my-juggler-v', modelName: 'マイジャグラーV', units: 24 },
      { modelId: null, modelName: '架空の機種', units: null },
    ]);
  });

  it('skips a totals row', async () => {
    const { id } = await createHall(app);
    await importFiles({ installedModels: createModelsFile(`${id},新ハナビ,3`, `${id},合計,3`) });
    expect((await getHall(id)).installedModels).toMatchObject([{ modelId: 'shin-hanabi' }]);
  });

  it('replaces the lists of the halls in the file only', async () => {
    const [changedHall, otherHall] = [await createHall(app), await createHall(app)];
    await importFiles({
      installedModels: createModelsFile(`${changedHall.id},新ハナビ,3`, `${otherHall.id},新ハナビ,3`),
    });
    await importFiles({ installedModels: createModelsFile(`${changedHall.id},吉宗,5`) });
    expect((await getHall(changedHall.id)).installedModels).toMatchObject([{ modelId: 'yoshimune' }]);
    expect((await getHall(otherHall.id)).installedModels).toMatchObject([{ modelId: 'shin-hanabi' }]);
  });

  it.each([
    ['存在しない店,新ハナビ,1', 'row 2, column hall: "存在しない店" is not a listed hall'],
    ['マルハン,新ハナビ,1', 'row 2, column hall: "マルハン" is ambiguous'],
    ['マルハン新宿店,沖ドキ,1', 'row 2, column model: "沖ドキ" is ambiguous'],
    [
      'マルハン新宿店,新ハナビ,1\nマルハン新宿店,shin-hanabi,2',
      'row 3, column model: "shin-hanabi" repeats row 2',
    ],
  ])('rejects %j', async (rows, expectedMessage) => {
    await expect(importFiles({ installedModels: createModelsFile(rows) })).rejects.toThrow(expectedMessage);
  });
});
