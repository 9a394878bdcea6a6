import { BUNDLED_CATALOG_VERSION } from '@rokuscope/shared';
import bundledModels from '@rokuscope/shared/data/models.json';
import { installFakeApi } from '../../test/fake-api';
import { createCatalogApi } from '../../test/model-catalog';
import { fetchCatalogUpdate, getCatalog } from './model-catalog';

const NEW_MODEL = { ...bundledModels[0], id: 'new-model' };

it.each([
  ['the bundled version', BUNDLED_CATALOG_VERSION],
  ['the stored version', 'stored'],
  ['no version', null],
])('downloads nothing when the server has %s', async (_, version) => {
  const api = createCatalogApi([], version);
  installFakeApi(api);
  await fetchCatalogUpdate({ version: 'stored', changedModels: [] });
  expect(api['GET /models']).not.toHaveBeenCalled();
});

it('keeps only the models that differ from the bundled ones, whatever the key order', async () => {
  const reorderedModels = bundledModels.map((model) => Object.fromEntries(Object.entries(model).reverse()));
  installFakeApi(createCatalogApi([...reorderedModels, NEW_MODEL]));
  expect(await fetchCatalogUpdate()).toEqual({ version: 'newer', changedModels: [NEW_MODEL] });
});

it('replaces changed models and appends new ones', () => {
  const renamedModel = { ...bundledModels[0], nameEn: 'Renamed' };
  const { models } = getCatalog({ version: 'newer', changedModels: [renamedModel, NEW_MODEL] });
  expect(models).toEqual([renamedModel, ...bundledModels.slice(1), NEW_MODEL]);
});
