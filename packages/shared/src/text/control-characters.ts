/** Also detects line separators and invisible formatting characters, such as a right-to-left override. */
export function hasControlCharacters(text: string): boolean {
  return /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/u.test(text);
}
