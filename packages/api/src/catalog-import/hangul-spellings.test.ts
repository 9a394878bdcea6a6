import { expect, it } from 'vitest';
import { getHangulSpellings } from './hangul-spellings.ts';

it.each([
  ['Hakata', '하카타'],
  ['Shinjuku', '신주쿠'],
  ['Namba', '난바'],
  ['Sapporo', '삿포로'],
  ['Susukino', '스스키노'],
  ['Shin-Osaka', '신오사카'],
  ['Sannomiya', '산노미야'],
  ['Matsuyama', '마쓰야마'],
  ['Shinagawa', '시나가와'],
  ['Hatchobori', '핫초보리'],
])('spells %s as %s', (latinName, expected) => {
  expect(getHangulSpellings(latinName)).toEqual([expected]);
});

it('returns the standard and the aspirated spelling of a first consonant', () => {
  expect(getHangulSpellings('Tenjin')).toEqual(['덴진', '텐진']);
});

it('returns no spelling for a name with foreign words', () => {
  expect(getHangulSpellings('Universal City')).toEqual([]);
});
