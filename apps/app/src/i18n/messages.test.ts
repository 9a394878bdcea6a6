import { LANGUAGES } from '@rokuscope/shared';
import * as catalogs from './messages';

function findKeys(predicate) {
  return Object.entries(catalogs).flatMap(([feature, catalog]) =>
    Object.keys(catalog)
      .filter((key) => predicate(catalog[key]))
      .map((key) => `${feature}.${key}`),
  );
}

function getPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join();
}

it('has every message in all six languages', () => {
  expect(findKeys((message) => LANGUAGES.some((language) => !message[language]))).toEqual([]);
});

it('uses the same placeholders in every language', () => {
  expect(
    findKeys((message) =>
      LANGUAGES.some((language) => getPlaceholders(message[language]) !== getPlaceholders(message.en)),
    ),
  ).toEqual([]);
});

it('uses no placeholder that needs Intl.PluralRules', () => {
  expect(findKeys((message) => message.en.includes('{{count}}'))).toEqual([]);
});
