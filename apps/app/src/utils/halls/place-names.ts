import { PREFECTURE_LATIN_NAMES, type Language, type Prefecture } from '@rokuscope/shared';
import type { Station } from '@/api/generated/client';

/** Readers of Japanese and Chinese know place names by their kanji. */
export function usesLatinPlaceNames(language: Language): boolean {
  return language !== 'ja' && !language.startsWith('zh');
}

export function getPrefectureName(prefecture: Prefecture, language: Language): string {
  return usesLatinPlaceNames(language) ? PREFECTURE_LATIN_NAMES[prefecture] : prefecture;
}

/** Removes a final 駅, which some tram stops' names have, because the messages append the word for station. */
export function getStationName({ name, nameLatin }: Station, language: Language): string {
  return (usesLatinPlaceNames(language) && nameLatin) || name.replace(/駅$/, '');
}
