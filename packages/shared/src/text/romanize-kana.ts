const VOWELS = 'aiueo';

/** The kana of each consonant, in the order of VOWELS. '-' marks a syllable that is irregular or does not exist. */
const KANA_ROWS = {
  '': 'あいうえお',
  k: 'かきくけこ',
  g: 'がぎぐげご',
  s: 'さ-すせそ',
  z: 'ざ-ずぜぞ',
  t: 'た--てと',
  d: 'だ--でど',
  n: 'なにぬねの',
  h: 'はひ-へほ',
  b: 'ばびぶべぼ',
  p: 'ぱぴぷぺぽ',
  m: 'まみむめも',
  y: 'や-ゆ-よ',
  r: 'らりるれろ',
};

const SYLLABLES: Record<string, string> = {
  ...Object.fromEntries(
    Object.entries(KANA_ROWS).flatMap(([consonant, row]) =>
      Array.from(row, (kana, index) => [kana, consonant + VOWELS[index]]),
    ),
  ),
  し: 'shi',
  じ: 'ji',
  ち: 'chi',
  ぢ: 'ji',
  つ: 'tsu',
  づ: 'zu',
  ふ: 'fu',
  わ: 'wa',
  を: 'o',
  ん: 'n',
  ゔ: 'vu',
  ゖ: 'ke',
};

/** A small kana replaces the vowel of the syllable before it. */
const SMALL_KANA: Record<string, string> = {
  ぁ: 'a',
  ぃ: 'i',
  ぅ: 'u',
  ぇ: 'e',
  ぉ: 'o',
  ゃ: 'ya',
  ゅ: 'yu',
  ょ: 'yo',
};

/** Converts the hiragana in `text` to Hepburn, and drops the long-vowel mark. */
export function romanizeKana(text: string): string {
  return text
    .replace(/([ぁ-ゖ])([ぁぃぅぇぉゃゅょ]?)/g, (_, kana: string, smallKana: string) => {
      const syllable = SYLLABLES[kana] ?? kana;
      return smallKana
        ? (syllable.slice(0, -1) + SMALL_KANA[smallKana]).replace(/(sh|ch|j)y/, '$1')
        : syllable;
    })
    .replace(/っ([a-z]?)/g, '$1$1')
    .replaceAll('ー', '');
}
