import { LANGUAGES } from '@rokuscope/shared';
import models from '@rokuscope/shared/data/models.json';
import { getCatalogLabel, getMakerName, LABEL_TRANSLATIONS, splitLabel } from './catalog-labels';

/** ASCII text, such as BIG or +20, is the same in every language. */
const ASCII_PATTERN = /^[ -~]+$/;

it.each(LANGUAGES.filter((language) => language !== 'ja'))(
  'translates every counter and hint label into %s',
  (language) => {
    const untranslatedParts = models
      .filter(({ kind }) => kind === 'slot')
      .flatMap(({ counters, settingHints }) => [...counters, ...settingHints])
      .flatMap(({ labelJa }) => splitLabel(labelJa))
      .filter((part) => !ASCII_PATTERN.test(part) && !LABEL_TRANSLATIONS[part]?.[language]);
    expect(untranslatedParts).toEqual([]);
  },
);

it('has a Latin-script name for every maker', () => {
  const names = models.filter(({ maker }) => maker).map(({ maker }) => getMakerName(maker, 'en'));
  expect(names.filter((name) => !ASCII_PATTERN.test(name))).toEqual([]);
});

it.each([
  ['ぶどう', 'ko', '포도'],
  ['サミートロフィー 銅', 'ja', 'サミートロフィー 銅'],
  ['サミートロフィー 銅', 'es', 'Trofeo Sammy · Bronce'],
  ['BIG終了画面 2nd Season キービジュアル', 'en', 'BIG end screen · Season 2 key art'],
])('translates %j into %s', (labelJa, language, expected) => {
  expect(getCatalogLabel({ labelJa }, language)).toBe(expected);
});

it('keeps an unknown part in Japanese', () => {
  expect(getCatalogLabel({ labelJa: '終了画面 夕焼け' }, 'en')).toBe('End screen · 夕焼け');
});
