/* oxlint-disable no-restricted-properties -- The tests remove and restore Intl.PluralRules. */
import { i18n } from './i18n';

const { PluralRules } = Intl;

afterAll(() => {
  Intl.PluralRules = PluralRules;
});

describe.each([
  ['with Intl.PluralRules', PluralRules],
  ['without Intl.PluralRules, as on Hermes', undefined],
])('%s', (_, implementation) => {
  beforeAll(() => {
    Intl.PluralRules = implementation;
    i18n.services.pluralResolver.clearCache();
  });

  it.each([
    ['en', 0, '0 cycles'],
    ['en', 1, '1 cycle'],
    ['es', 1, '1 ciclo'],
    ['es', 1_000_000, '1,000,000 ciclos'],
    ['ja', 1, '1周期'],
    ['zh-Hant', 2, '2週期'],
  ])('selects the %s form for %i', (lng, count, expected) => {
    expect(i18n.t('catalog.cycles', { lng, count })).toBe(expected);
  });
});
