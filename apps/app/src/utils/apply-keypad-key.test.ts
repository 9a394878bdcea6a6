import { applyKeypadKey } from './apply-keypad-key';

it.each([
  ['12', '3', '123'],
  ['12', '000', '12000'],
  ['', '000', '0'],
  ['0', '5', '5'],
  ['', '.', '0.'],
  ['5.6', '.', '5.6'],
  ['12', 'backspace', '1'],
  ['12345678', '9', '12345678'],
])('changes %j with the key %j to %j', (text, key, expected) => {
  expect(applyKeypadKey(text, key)).toBe(expected);
});
