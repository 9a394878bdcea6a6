import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { isKana, toHiragana, toRomaji } from 'wanakana';
import { tokenizer } from './tokenizer.js';

// Columns of an IPADIC entry, as kuromoji stores it.
const SUBCATEGORY_INDEX = 2;
const NAME_TYPE_INDEX = 3;
const READING_INDEX = 8;
const HYPHENATED_PREFIX_PATTERN = /^[東西南北新]$/;
/** The numerals 1 to 9 as they are romanised before 丁目. */
const CHOME_NUMERALS = ['it', 'ni', 'san', 'yon', 'go', 'roku', 'nana', 'hat', 'kyu'];
const CHOME_NUMERAL_PATTERN = new RegExp(`(?<!ju)(${CHOME_NUMERALS.join('|')})(?=chome)`);

const corrections = parse(readFileSync(`${import.meta.dirname}/station-readings.csv`), {
  columns: true,
  comment: '#',
});

export function removeDiacritics(text) {
  return text.normalize('NFD').replace(/\p{Mark}/gu, '');
}

function capitalizeWords(text) {
  return text.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

/** Hepburn without long vowels, as on station signs. In `reading`, "-" separates words and "." separates vowels. */
function romanizeReading(reading) {
  const romaji = toRomaji(reading.replaceAll('ー', ''));
  return capitalizeWords(romaji.replace(/o[ou]/g, 'o').replaceAll('uu', 'u').replace(/['.]/g, ''));
}

function getComparisonKey(latinName) {
  return removeDiacritics(latinName)
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replace(/m(?=[bmp])/g, 'n')
    .replace(/o[ou]/g, 'o');
}

/** Returns the readings of the proper nouns, other than personal names, that are spelled exactly as `name`. */
function listDictionaryReadings(name) {
  return (tokenizer.getLattice(name).nodes_end_at[name.length] ?? [])
    .filter((node) => node.type === 'KNOWN' && node.start_pos === 1)
    .sort((left, right) => left.cost - right.cost)
    .map((node) => tokenizer.token_info_dictionary.getFeatures(node.name).split(','))
    .filter((entry) => entry[SUBCATEGORY_INDEX] === '固有名詞' && entry[NAME_TYPE_INDEX] !== '人名')
    .map((entry) => entry[READING_INDEX]);
}

/** A one-character token is usually part of the adjacent word, such as 前 in 都庁前. */
function isWordBoundary(previousText, text) {
  return text.length > 1 && (previousText.length > 1 || HYPHENATED_PREFIX_PATTERN.test(previousText));
}

function getTokenReading(name) {
  return tokenizer
    .tokenize(name)
    .filter((token) => token.pos !== '記号')
    .map((token, index, tokens) => {
      const separator = isWordBoundary(tokens[index - 1]?.surface_form ?? '', token.surface_form) ? '-' : '';
      return separator + (token.reading ?? token.surface_form);
    })
    .join('');
}

/** The source's English names are machine translations (柏 is "oak"), so they only select among the readings. */
function selectReading(baseName, { name, location }) {
  if (isKana(baseName)) return baseName;
  const readings = [...listDictionaryReadings(baseName), getTokenReading(baseName)];
  const addressNames = Object.values(location)
    .filter((part) => part.ja === baseName && part.en)
    .map((part) => part.en);
  const confirmedReading = [...addressNames, name.en]
    .map((latinName) =>
      readings.find((reading) => getComparisonKey(romanizeReading(reading)) === getComparisonKey(latinName)),
    )
    .find(Boolean);
  return hyphenatePrefix(baseName, confirmedReading ?? readings[0]);
}

/** Splits a compound that is one dictionary entry, such as 西船橋, if the part after the prefix is a proper noun. */
function hyphenatePrefix(name, reading) {
  if (name.length < 3 || !HYPHENATED_PREFIX_PATTERN.test(name[0])) return reading;
  const [, prefix, remainder] = reading.match(/^(ヒガシ|ニシ|ミナミ|キタ|シン)(.+)/) ?? [];
  return listDictionaryReadings(name.slice(1)).includes(remainder) ? `${prefix}-${remainder}` : reading;
}

/** Adds the spellings that the server's normalisation does not fold: Hacchobori, Tanimachi 4-chome. */
function listLatinAliases(latinName) {
  const alias = latinName.toLowerCase().replace(/[- ]/g, '');
  return [
    alias,
    alias.replaceAll('tch', 'cch'),
    alias.replace(CHOME_NUMERAL_PATTERN, (numeral) => CHOME_NUMERALS.indexOf(numeral) + 1),
  ];
}

function findCorrection(name, id, prefecture) {
  return corrections.find((row) => row.name === name && ['', prefecture, String(id)].includes(row.scope));
}

/** A row of station-readings.csv overrides the dictionary. `aliases` are for search. */
export function getStationNames(record, prefecture) {
  const name = record.name.ja
    .normalize('NFKC')
    .replace(/[(〈].*[)〉]/, '')
    .trim();
  const correction = findCorrection(name, record.id, prefecture);
  const reading = correction?.reading ?? selectReading(name, record);
  const romanizedName = romanizeReading(reading);
  const nameLatin = correction?.name_latin || romanizedName;
  const kanaAlias = toHiragana(reading.replace(/[-.]/g, ''), {
    convertLongVowelMark: false,
    passRomaji: true,
  });
  const latinAliases = [nameLatin, romanizedName].flatMap(listLatinAliases);
  return { name, nameLatin, aliases: [...new Set([kanaAlias, ...latinAliases])] };
}
