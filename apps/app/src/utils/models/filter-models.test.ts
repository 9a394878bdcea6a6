import models from '@rokuscope/shared/data/models.json';
import { filterModels, getModelCategory } from './filter-models';

it.each([
  ['my-juggler-v', 'aType'],
  ['disc-up-2', 'aType'],
  ['okidoki-gold', 'medalAt'],
  ['tokyo-ghoul', 'smartAt'],
  ['e-tokyo-ghoul', 'pachinko'],
])('puts %s in category %s', (modelId, expected) => {
  expect(getModelCategory(models.find(({ id }) => id === modelId))).toBe(expected);
});

it('sorts newest first, with unknown release dates last', () => {
  const catalog = [null, '2021-12-06', '2026-10-05'].map((releaseDate) => ({ ...models[0], releaseDate }));
  const sortedModels = filterModels(catalog, { query: '', category: null, isNewestFirst: true });
  expect(sortedModels.map(({ releaseDate }) => releaseDate)).toEqual(['2026-10-05', '2021-12-06', null]);
});
