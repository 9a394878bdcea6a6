/**
 * Text that a spreadsheet would evaluate. An export prefixes it with an apostrophe. Leading apostrophes match too,
 * so that removing one on import always restores the original.
 */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;

export function removeFormulaEscape(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
