import { formatHintRate } from './format-hint-rate';

it.each([
  [0, '0'],
  [0.00001, '0.01'],
  [0.0039, '0.39'],
  [0.359944, '36.0'],
  [0.9999, '99.9'],
  [1, '100'],
])('formats %d as %s', (probability, expected) => {
  expect(formatHintRate(probability)).toBe(expected);
});
