import { expect, it } from 'vitest';
import models from '../../data/models.json' with { type: 'json' };
import { resolveInstalledModels } from './installed-models.ts';

function resolveNames(...entries) {
  return resolveInstalledModels(
    entries.map(([modelName, units]) => ({ modelId: null, modelName, units })),
    models,
  );
}

it('adds the units of two spellings of a catalogued model', () => {
  expect(resolveNames(['マイジャグラーV', 2], ['SマイジャグラーＶ', 3])).toEqual([
    { modelId: 'my-juggler-v', modelName: 'マイジャグラーV', units: 5 },
  ]);
});

it('keeps the first spelling of an uncatalogued model', () => {
  expect(resolveNames(['テスト機', 2], ['ﾃｽﾄ機', null])).toEqual([
    { modelId: null, modelName: 'テスト機', units: 2 },
  ]);
});

it('drops a modelId that the catalogue lacks', () => {
  const entry = { modelId: 'unknown', modelName: 'テスト機', units: null };
  expect(resolveInstalledModels([entry], models)).toEqual([{ ...entry, modelId: null }]);
});
