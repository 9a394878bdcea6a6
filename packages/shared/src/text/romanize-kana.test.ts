import { expect, it } from 'vitest';
import { romanizeKana } from './romanize-kana.ts';

it.each([
  ['しんじゅく', 'shinjuku'],
  ['きょうと', 'kyouto'],
  ['さっぽろ', 'sapporo'],
  ['きんしちょう', 'kinshichou'],
  ['ふぁいん', 'fain'],
  ['きこーな新宿', 'kikona新宿'],
])('spells %s as %s', (kana, expected) => {
  expect(romanizeKana(kana)).toBe(expected);
});
