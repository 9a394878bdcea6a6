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
  return [...new Set((text.other ?? text).match(/{{.*?}}/g))].sort().join();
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

it('uses the same placeholders in both plural forms, apart from count', () => {
  expect(
    findKeys(({ en, es }) =>
      [en, es].some(
        ({ one, other }) =>
          one && getPlaceholders(`${one}{{count}}`) !== getPlaceholders(`${other}{{count}}`),
      ),
    ),
  ).toEqual([]);
});
