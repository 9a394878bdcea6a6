// The values are conjoining jamo, which Unicode normalisation composes into syllables.
const CONSONANTS: Record<string, string> = {
  '': 'ᄋ',
  b: 'ᄇ',
  ch: 'ᄎ',
  d: 'ᄃ',
  f: 'ᄒ',
  g: 'ᄀ',
  h: 'ᄒ',
  j: 'ᄌ',
  k: 'ᄏ',
  m: 'ᄆ',
  n: 'ᄂ',
  p: 'ᄑ',
  r: 'ᄅ',
  s: 'ᄉ',
  t: 'ᄐ',
  ts: 'ᄊ',
  z: 'ᄌ',
};
const WORD_INITIAL_CONSONANTS: Record<string, string> = { ...CONSONANTS, ch: 'ᄌ', k: 'ᄀ', t: 'ᄃ' };
const VOWELS: Record<string, string> = {
  a: 'ᅡ',
  i: 'ᅵ',
  u: 'ᅮ',
  e: 'ᅦ',
  o: 'ᅩ',
  ya: 'ᅣ',
  yu: 'ᅲ',
  yo: 'ᅭ',
  wa: 'ᅪ',
};
const VOWEL_AFTER_SIBILANT = 'ᅳ';
const FINAL_N = 'ᆫ';
const FINAL_OF_DOUBLE_CONSONANT = 'ᆺ';

/** A consonant, a vowel, and either a syllabic n or the first half of a double consonant. */
const SYLLABLE_PATTERN =
  /(ch|ts|[bdfghjkmnprstz]?)(y[auo]|wa|[aiueo])(?:([nm](?![aiueoy]))|(k(?=k)|p(?=p)|s(?=s)|t(?=[ct])))?/g;

/**
 * Returns the spellings that a Korean visitor types for a name in Hepburn romanisation: the standard one (덴진),
 * and the common one that keeps a first k, t or ch aspirated (텐진). Returns none for a name with foreign words.
 */
export function getHangulSpellings(latinName: string): string[] {
  const text = latinName.toLowerCase().replaceAll('shi', 'si').replaceAll('sh', 'sy');
  if (/[a-z\d]/.test(text.replace(SYLLABLE_PATTERN, ''))) return [];

  const spellings = [WORD_INITIAL_CONSONANTS, CONSONANTS].map((initialConsonants) =>
    [...text.matchAll(SYLLABLE_PATTERN)]
      .flatMap(([, consonant, vowel, syllabicN, doubledConsonant], index) => [
        (index === 0 ? initialConsonants : CONSONANTS)[consonant],
        vowel === 'u' && /[sz]/.test(consonant) ? VOWEL_AFTER_SIBILANT : VOWELS[vowel],
        syllabicN ? FINAL_N : '',
        doubledConsonant ? FINAL_OF_DOUBLE_CONSONANT : '',
      ])
      .join('')
      .normalize(),
  );
  return [...new Set(spellings)];
}
