import { PREFECTURES, type Prefecture } from './prefectures.ts';

/** Matches the country and the postal code that map apps and websites put before an address. */
const POSTAL_PREFIX_PATTERN = /^(日本国?[、,\s]\s*)?(〒?\s*\d{3}[-‐–—−ー\s]?\d{4}[、,]?\s*)?/;

/** Splits a typed or pasted address. `defaultPrefecture` applies when it names none. */
export function parseAddress(
  text: string,
  defaultPrefecture: Prefecture | null,
): { prefecture: Prefecture | null; locality: string } {
  const address = text.normalize('NFKC').trim().replace(POSTAL_PREFIX_PATTERN, '');
  const prefecture = PREFECTURES.find((name) => address.startsWith(name));
  return { prefecture: prefecture ?? defaultPrefecture, locality: address.slice(prefecture?.length).trim() };
}
