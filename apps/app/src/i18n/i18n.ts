import { LANGUAGES, type Language } from '@rokuscope/shared';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getDeviceLanguage } from './languages';
import type { MessageCatalog } from './message';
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

function createTranslation(language: Language): Record<string, string> {
  return Object.fromEntries(
    Object.entries<MessageCatalog>(catalogs).flatMap(([feature, catalog]) =>
      Object.entries(catalog).map(([key, message]) => [`${feature}.${key}`, message[language]]),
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
