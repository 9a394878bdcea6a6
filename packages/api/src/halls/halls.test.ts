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
