import { expect, it } from 'vitest';
import { models, slotModels } from '../../test/catalog.ts';
import { getModelMatcher } from './match-model-name.ts';

const matchModel = getModelMatcher(models);

it.each([
  ['ﾏｲｼﾞｬｸﾞﾗｰV', 'my-juggler-v'],
  ['マイジャグラーVI', 'my-juggler-vi'],
  ['my juggler v', 'my-juggler-v'],
  ['ハッピージャグラーＶＩＩＩ', 'happy-juggler-v3'],
  ['SアイムジャグラーEX', 'im-juggler-ex'],
  ['SネオアイムジャグラーEX-KT', 'neo-im-juggler-ex'],
  ['Lパチスロ革命機ヴァルヴレイヴ', 'valvrave'],
  ['革命機ヴァルヴレイヴ2', 'valvrave-2'],
  ['沖ドキ!GOLD‐30', 'okidoki-gold'],
  ['スマスロ ハナビ', 'smart-hanabi'],
])('matches %s to %s', (name, expectedId) => {
  expect(matchModel(name)?.id).toBe(expectedId);
});

it.each(['吉宗3', 'マイジャグラーIV', 'ゴーゴージャグラー'])('does not match %s by substring', (name) => {
  expect(matchModel(name)).toBeUndefined();
});

it.each(['沖ドキ', 'スマスロ', ''])('does not match the ambiguous name %j', (name) => {
  expect(matchModel(name)).toBeUndefined();
});

it("matches every slot's own name", () => {
  expect(slotModels.filter((model) => matchModel(model.name) !== model)).toEqual([]);
});
