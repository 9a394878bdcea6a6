import { selectLanguage } from './languages';

it.each([
  [['ja-JP'], 'ja'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hant-JP'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['fr-FR', 'es-MX'], 'es'],
  [['th-TH'], 'en'],
])('selects for %j the language %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});
