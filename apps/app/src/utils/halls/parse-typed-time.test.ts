import { parseTypedTime } from './parse-typed-time';

it.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['2245', '22:45'],
  ['22.45', '22:45'],
  [' ２２：４５ ', '22:45'],
  ['10時', '10:00'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseTypedTime(text)).toBe(expected);
});

it.each(['', '1075', '99', '12345', '9.5', 'noon'])('rejects "%s"', (text) => {
  expect(parseTypedTime(text)).toBeUndefined();
});
