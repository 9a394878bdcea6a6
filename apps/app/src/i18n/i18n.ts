import { LANGUAGES, type Language } from '@rokuscope/shared';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getDeviceLanguage } from './languages';
import type { MessageCatalog, PluralForms } from './message';
import * as catalogs from './messages';

type Catalogs = typeof catalogs;

export type MessageKey = {
  [Feature in keyof Catalogs]: `${Feature}.${keyof Catalogs[Feature] & string}`;
}[keyof Catalogs];

declare module 'i18next' {
  interface CustomTypeOptions {
    keySeparator: false;
    resources: { translation: Record<MessageKey, string> };
  }
}

/**
 * Returns the i18next entries of one message: `key` for the general form and `<key>_one` for the singular. Hermes
 * lacks Intl.PluralRules, and i18next then selects `_one` only when count is 1, which is correct for English and
 * Spanish. Every other plural suffix falls back to `key`.
 */
function createEntries(key: string, text: string | PluralForms): [string, string][] {
  if (typeof text === 'string') return [[key, text.replaceAll('{{count}}', '{{count, grouped}}')]];
  return [...createEntries(key, text.other), ...createEntries(`${key}_one`, text.one)];
}

function createTranslation(language: Language): Record<string, string> {
  return Object.fromEntries(
    Object.entries<MessageCatalog>(catalogs).flatMap(([feature, catalog]) =>
      Object.entries(catalog).flatMap(([key, message]) =>
        createEntries(`${feature}.${key}`, message[language]),
      ),
    ),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: createTranslation(language) }]),
  ),
  keySeparator: false,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

// Every language uses commas as thousands separators, to match the displays in a hall.
const countFormat = new Intl.NumberFormat('en-US');
i18n.services.formatter?.add('grouped', (count: number) => countFormat.format(count));
