import { expect, it } from 'vitest';
import { models } from '../../test/catalog.ts';
import { searchModels } from './search-models.ts';

it.each([
  'マイジャグラーV',
  'まいじゃぐ',
  'ﾏｲｼﾞｬｸﾞ',
  'マイジャグ５',
  'MY JUGGLER v',
  'ｍｙ　ｊｕｇｇｌｅｒ　Ｖ',
  'マイジャグラーⅤ',
])('lists My Juggler V first for %j', (query) => {
  expect(searchModels(models, query)[0].id).toBe('my-juggler-v');
});

it('ignores the apostrophe in an English name', () => {
  expect(searchModels(models, 'im juggler ex')[0].id).toBe('im-juggler-ex');
});

it('returns every model for a blank query', () => {
  expect(searchModels(models, ' ')).toEqual(models);
});

it('returns nothing when one term is absent', () => {
  expect(searchModels(models, 'ジャグラー 北斗')).toEqual([]);
});
