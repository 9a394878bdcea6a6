import { normalizeSearchText, splitSearchTerms } from '../text/normalize-search-text.ts';
import { romanizeKana } from '../text/romanize-kana.ts';

/** A term matches a hall when `text` occurs in its name or address, or a keyword starts with one of `keywordPrefixes`. */
export type QueryTerm = { text: string; keywordPrefixes: string[] };

/** The suffix of every station keyword, so that the keywords of しんじゅく and しんじゅくえき are both prefixes of shinjukueki. */
export const STATION_KEYWORD_SUFFIX = 'eki';

/** Captures the text before a word for "station": 新宿 in 新宿駅, 新宿駅東口 and 新宿駅周辺. */
const STATION_PATTERN =
  /^(.+?)(?:駅|站|역|えき)(?:前|まえ|.{1,2}口|周辺|付近|近く)?$|^(.{2,}?)(?:station|sta\.?|eki)$/;
const RAILWAY_PREFIX_PATTERN =
  /^(jr|地下鉄|東京めとろ|都営|東急|小田急|京王|京急|京成|西武|東武|相鉄|名鉄|近鉄|阪急|阪神|京阪|南海|西鉄)(?=.)/;
const GENERIC_WORD_PATTERN = /^(ぱちんこ屋?|ぱちすろ|すろっと|ほーる|pachinko|slots?|jr|周辺|付近|近く)$/;

const MIN_PART_LENGTH = 2;
/** A longer query is not split, because each split costs one pass over the directory. */
const MAX_SPLIT_QUERY_LENGTH = 30;

/** Spells normalised text in Latin letters, and folds the variants of Hepburn: Ōmiya and Oomiya; Namba and Nanba. */
export function createKeyword(text: string): string {
  return romanizeKana(normalizeSearchText(text))
    .replace(/[à-ū]/g, (letter) => letter.normalize('NFD')[0])
    .replace(/o[ou]+/g, 'o')
    .replace(/u+/g, 'u')
    .replace(/m(?=[bmp])/g, 'n')
    .replaceAll('tch', 'cch');
}

export function createStationKeyword(stationName: string): string {
  return createKeyword(stationName.replace(/(.)駅$/, '$1')) + STATION_KEYWORD_SUFFIX;
}

function findStationName(word: string): string | undefined {
  const match = STATION_PATTERN.exec(word);
  return match?.[1] ?? match?.[2];
}

function createTerm(text: string): QueryTerm {
  const keywordPrefixes = [text, text.replace(RAILWAY_PREFIX_PATTERN, '')].flatMap((word) => {
    const stationName = findStationName(word);
    return [createKeyword(word), stationName ? createStationKeyword(stationName) : ''];
  });
  return { text, keywordPrefixes: [...new Set(keywordPrefixes)].filter((prefix) => prefix !== '') };
}

/** Drops generic words unless the query has no others, and each word's final 店, which many listed names lack. */
function splitWords(query: string): string[] {
  const text = query
    .normalize('NFKC')
    .replace(/estaci[oó]n (?:de )?(\S+)/i, '$1駅')
    .replace(/\s+(?=(station|sta\.?|eki|駅|站|역|えき)(\s|$))/gi, '');
  const words = splitSearchTerms(text).map((word) => word.replace(/(..)店$/, '$1'));
  const specificWords = words.filter((word) => !GENERIC_WORD_PATTERN.test(word));
  return specificWords.length > 0 ? specificWords : words;
}

function listTwoPartSplits(text: string): string[][] {
  if (text.length > MAX_SPLIT_QUERY_LENGTH) return [];
  return Array.from({ length: text.length }, (_, index) => [text.slice(0, index), text.slice(index)]).filter(
    (parts) => parts.every((part) => part.length >= MIN_PART_LENGTH),
  );
}

/**
 * Returns the term lists to try, in order: the words as typed; the words joined, for a name typed with spaces
 * (shin osaka); and every split into two terms, for two names typed without a space (エスパス渋谷).
 */
export function listQueryInterpretations(query: string): QueryTerm[][] {
  const words = splitWords(query);
  const text = words.join('');
  return [words, ...(words.length > 1 ? [[text]] : []), ...listTwoPartSplits(text)].map((parts) =>
    parts.map(createTerm),
  );
}

/** True when a word of `query` ends with the word for "station". */
export function hasStationWord(query: string): boolean {
  return splitWords(query).some((word) => findStationName(word) !== undefined);
}

/** Returns the keyword prefixes by which `query` may name a station, most likely first. */
export function listStationPrefixes(query: string): string[] {
  const words = splitWords(query);
  const text = words.join('');
  const candidates = [text, ...words.reverse()];
  const stationWords = [...candidates, ...listTwoPartSplits(text).map(([, ending]) => ending)].filter(
    findStationName,
  );
  return (stationWords.length > 0 ? stationWords : candidates).flatMap(
    (word) => createTerm(word).keywordPrefixes,
  );
}
