import { formatProbability } from './format-probability';

it.each([
  [0.156, 0, '16%'],
  [0.996, 0, '99%'],
  [0.9996, 1, '99.9%'],
  [0.7 + 0.2 + 0.1, 0, '100%'],
])('formats %d with %i decimals as %s', (probability, fractionDigits, expected) => {
  expect(formatProbability(probability, fractionDigits)).toBe(expected);
});
