import { expect, it } from 'vitest';
import { createHall } from '../../test/support/halls.ts';
import { useTestApp } from '../../test/support/test-app.ts';
import { HallsRepository } from './halls.repository.ts';

const app = useTestApp();

it('returns a hall with its installed models, most units first', async () => {
  const { id: hallId } = await createHall(app, { openTime: '10:00', slotCount: 412 });
  const uncatalogued = { modelId: null, modelName: 'テスト機', units: 2 };
  const catalogued = { modelId: 'my-juggler-v', modelName: 'マイジャグラーV', units: 74 };
  const records = [uncatalogued, catalogued].map((model) => ({ ...model, hallId }));
  await app.nest.get(HallsRepository).replaceInstalledModels(app.database, records);

  const { body } = await app.http.get(`/halls/${hallId}`);

  expect(body).toMatchObject({
    openTime: '10:00',
    slotCount: 412,
    installedModels: [catalogued, uncatalogued],
  });
});

it('returns 404 for an unknown hallId', async () => {
  expect(await app.http.get('/halls/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('restricts nearby halls to the matches of q', async () => {
  const { id } = await createHall(app, { name: 'トオクノミセ', lat: 36, lng: 139 });
  const { body } = await app.http.get('/halls/nearby').query({ lat: 35, lng: 139, q: 'とおくのみせ' });
  expect(body.items).toMatchObject([{ id, distanceM: 111_195 }]);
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

it('restricts nearby halls to prefecture', async () => {
  const { body } = await app.http
    .get('/halls/nearby')
    .query({ lat: 35.69, lng: 139.7, prefecture: '大阪府' });
  expect(new Set(body.items.map((hall) => hall.prefecture))).toEqual(new Set(['大阪府']));
});
