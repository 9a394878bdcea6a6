import { expect, it } from 'vitest';
import { getModel, models } from '../../test/catalog.ts';
import { getModelSearchNames, searchModels, searchModelsAndMakers } from './search-models.ts';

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

it.each([
  ['저글러', 'juggler'],
  ['小丑', 'juggler'],
  ['하나하나', 'hanahana'],
  ['북두의권', 'hokuto'],
  ['北斗神拳', 'hokuto'],
  ['福音战士', 'evangelion'],
  ['福音戰士', 'evangelion'],
  ['东京喰种', 'tokyo-ghoul'],
  ['ほくと', 'hokuto'],
  ['おきどき', 'okidoki'],
  ['ばんちょう', 'bancho'],
])('finds the whole series for %j', (query, idPart) => {
  expect(searchModels(models, query)).toEqual(models.filter(({ id }) => id.includes(idPart)));
});

it.each(['마이저글러5', '마이 저글러 5', '마이저글러5'.normalize('NFD')])(
  'finds one model for %j',
  (query) => {
    expect(searchModels(models, query).map(({ id }) => id)).toEqual(['my-juggler-v']);
  },
);

it('excludes a series alias from the names that identify a model', () => {
  expect(getModelSearchNames(getModel('my-juggler-v'))).not.toContain('저글러');
});

it.each([
  ['北電子', '北電子'],
  ['きたでんし', '北電子'],
  ['sammy', 'サミー'],
  ['大都', '大都技研'],
])('finds every model of the maker %j', (query, maker) => {
  expect(searchModelsAndMakers(models, query)).toEqual(models.filter((model) => model.maker === maker));
});

it('combines a maker with a name', () => {
  expect(searchModelsAndMakers(models, '山佐 もんきー').map(({ id }) => id)).toEqual(['monkey-turn-v']);
});

it('finds a maker by its two-word name', () => {
  expect(searchModelsAndMakers(models, 'Kita Denshi')).toContain(getModel('my-juggler-v'));
});
