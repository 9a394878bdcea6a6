import { BUNDLED_CATALOG_VERSION } from '@rokuscope/shared';
import bundledModels from '@rokuscope/shared/data/models.json' with { type: 'json' };
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { useTestApp } from '../../test/support/test-app.ts';
import { ModelsRepository } from './models.repository.ts';

const app = useTestApp();

function importModels(models) {
  return app.nest.get(ModelsRepository).upsertModels(app.database, models);
}

it('GET /models returns the imported catalogue unchanged', async () => {
  const response = await app.http.get('/models');
  expect(response.body).toEqual({ items: bundledModels, nextCursor: null });
});

it('GET /models/version returns BUNDLED_CATALOG_VERSION for the bundled catalogue', async () => {
  expect((await app.http.get('/models/version')).body).toEqual({ version: BUNDLED_CATALOG_VERSION });
});

describe('after an import changes a model', () => {
  beforeEach(async () => {
    await app.http.get('/models');
    await importModels([{ ...bundledModels[0], nameEn: 'Renamed' }]);
  });
  afterEach(() => importModels([bundledModels[0]]));

  it('returns another version', async () => {
    const { version } = (await app.http.get('/models/version').expect(200)).body;
    expect(version).not.toBe(BUNDLED_CATALOG_VERSION);
  });

  it('returns the changed model without a restart', async () => {
    expect((await app.http.get('/models')).body.items[0].nameEn).toBe('Renamed');
  });
});
