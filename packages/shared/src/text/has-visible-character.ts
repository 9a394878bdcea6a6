/** Anything but spaces, control and format characters, combining marks, Hangul fillers and the blank Braille cell. */
const VISIBLE_PATTERN = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u2800\u1160\u3164\uffa0]/u;

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_PATTERN.test(text);
}
