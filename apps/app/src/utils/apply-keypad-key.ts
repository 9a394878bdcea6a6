export type KeypadKey = `${number}` | '.' | 'backspace';

const MAX_LENGTH = 8;

/** Returns the text of a number after a key press. It has no leading zero and at most one decimal point. */
export function applyKeypadKey(text: string, key: KeypadKey): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === '.') return text.includes('.') ? text : `${text || '0'}.`;
  const nextText = (text + key).replace(/^0+(?=\d)/, '');
  return nextText.length > MAX_LENGTH ? text : nextText;
}
