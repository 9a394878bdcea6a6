import { promisify } from 'node:util';
import kuromoji from 'kuromoji';
import { isKana, toHiragana, toRomaji } from 'wanakana';

const builder = kuromoji.builder({ dicPath: `${import.meta.dirname}/node_modules/kuromoji/dict` });
const tokenizer = await promisify(builder.build.bind(builder))();

// Columns of an IPADIC entry, as kuromoji stores it.
const SUBCATEGORY_INDEX = 2;
const NAME_TYPE_INDEX = 3;
const READING_INDEX = 8;

export function removeDiacritics(text) {
  return text.normalize('NFD').replace(/\p{Mark}/gu, '');
}

/** Hepburn without long vowels, as on station signs. */
function romanizeReading(reading) {
  return toRomaji(reading).replace(/o[ou]/g, 'o').replaceAll('uu', 'u').replace(/['-]/g, '');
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

/**
 * The source's English names are machine translations (柏 is "oak"), so they only confirm a dictionary reading.
 * `nameLatin` is empty unless a reading is confirmed or is the dictionary's only one. `aliases` are for search.
 */
export function getStationNames({ name, location }) {
  const baseName = name.ja
    .normalize('NFKC')
    .replace(/[(〈].*[)〉]/, '')
    .trim();
  const dictionaryReadings = isKana(baseName) ? [baseName] : [...new Set(listDictionaryReadings(baseName))];
  const tokenReading = tokenizer
    .tokenize(baseName)
    .map((token) => token.reading ?? token.surface_form)
    .join('');
  const readings = [...dictionaryReadings, tokenReading].filter((reading) => isKana(reading));

  const addressNames = Object.values(location)
    .filter((part) => part.ja === baseName && part.en)
    .map((part) => part.en);
  const confirmedReading = [...addressNames, name.en]
    .map((latinName) =>
      readings.find((reading) => getComparisonKey(romanizeReading(reading)) === getComparisonKey(latinName)),
    )
    .find(Boolean);
  const reading = confirmedReading ?? (dictionaryReadings.length === 1 ? dictionaryReadings[0] : '');
  const romanizedName = romanizeReading(reading);
  const isTranslationCorrect =
    getComparisonKey(name.en) === getComparisonKey(romanizedName) && reading !== '';
  const nameLatin = isTranslationCorrect ? removeDiacritics(name.en) : romanizedName;
  const aliases = readings.flatMap((kana) => [
    toHiragana(kana, { convertLongVowelMark: false }),
    romanizeReading(kana),
  ]);

  return {
    name: baseName,
    nameLatin: nameLatin.replace(/^./, (letter) => letter.toUpperCase()),
    aliases: aliases.length > 0 ? [...new Set(aliases)] : [getComparisonKey(name.en)],
  };
}
