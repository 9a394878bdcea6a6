import { LANGUAGES, type Language } from '@rokuscope/shared';
import { getLocales } from 'expo-localization';

export const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  ja: '日本語',
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文（台灣）',
  ko: '한국어',
  es: 'Español',
};

function matchLanguage(languageTag: string): Language | undefined {
  const [languageCode, scriptOrRegion] = languageTag.split('-');
  if (languageCode === 'zh')
    return ['Hant', 'TW', 'HK', 'MO'].includes(scriptOrRegion) ? 'zh-Hant' : 'zh-Hans';
  return LANGUAGES.find((language) => language === languageCode);
}

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: string[]): Language {
  return languageTags.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}

export function getDeviceLanguage(): Language {
  return selectLanguage(getLocales().map((locale) => locale.languageTag));
}
