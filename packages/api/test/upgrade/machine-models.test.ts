import { BUNDLED_CATALOG_VERSION } from '@rokuscope/shared';
import bundledModels from '@rokuscope/shared/data/models.json' with { type: 'json' };
import { describe, expect, it } from 'vitest';
import { ModelsRepository } from '../../src/models/models.repository.ts';
import { useTestApp } from '../support/test-app.ts';
import { createUpgradedDatabase } from './released-database.ts';
import releasedModels from './released-models.json' with { type: 'json' };

const rows = releasedModels.map((definition, index) => ({
  id: definition.id,
  name: definition.name,
  sort_index: index + 1,
  definition,
}));

function useUpgradedApp() {
  return useTestApp({}, { createDatabase: () => createUpgradedDatabase({ machine_models: rows }) });
}

describe('before the import', () => {
  const app = useUpgradedApp();

  it('serves the released models with their hints', async () => {
    const { items } = (await app.http.get('/models')).body;
    const hintIds = items.map(({ hintGroups }) =>
      hintGroups?.flatMap(({ options }) => options.map(({ settingHintId }) => settingHintId)),
    );
    expect(hintIds).toEqual(releasedModels.map(({ settingHints }) => settingHints?.map(({ id }) => id)));
  });

  it('has no catalogue version', async () => {
    expect((await app.http.get('/models/version')).body).toEqual({ version: null });
  });
});

describe('after the import', () => {
  const app = useUpgradedApp();

  it('has the version of a new database', async () => {
    await app.nest.get(ModelsRepository).upsertModels(app.database, bundledModels);
    expect((await app.http.get('/models/version')).body).toEqual({ version: BUNDLED_CATALOG_VERSION });
  });
});
