const PLAIN_INTEGER_PATTERN = /^[+-]?\d+$/;
const NUMBER_PATTERN = /^[+-]?(\d+|\d{1,3}([, ]\d{3})+)(\.\d{1,2})?$/;

/**
 * Parses a number as players type or paste it: full-width digits, thousands separators, any minus sign,
 * a yen sign or a unit suffix. Returns null for anything else, including "3.000" and "5,6", whose meaning
 * depends on the writer's locale.
 */
export function parseNumber(text: string): number | null {
  // Most cells of a pasted table need no normalisation.
  if (PLAIN_INTEGER_PATTERN.test(text)) return Number(text);
  const numberText = text
    .normalize('NFKC')
    .trim()
    .replace(/^[-−ー‐–—▲△] ?/, '-')
    .replace(/^(\+ |± ?(?=0枚?$))/, '')
    .replace(/¥|(枚|円|回転|回|番台|番|ゲーム|g)$/gi, '')
    .trim();
  return NUMBER_PATTERN.test(numberText) ? Number(numberText.replace(/[, ]/g, '')) : null;
}
