import { formatPayoutRate, formatPercent } from './format-number';

it.each([
  [0.996, 0, '99%'],
  [0.9996, 1, '99.9%'],
])('does not round %d up to 100%% with %i decimals', (ratio, fractionDigits, expected) => {
  expect(formatPercent(ratio, fractionDigits)).toBe(expected);
});

it('formats a sum that is 1 except for floating-point error as 100%', () => {
  expect(formatPercent(0.7 + 0.2 + 0.1)).toBe('100%');
});

it.each([
  [99.97, '99.9%'],
  [100, '100.0%'],
  [104.26, '104.3%'],
])('formats the payout rate %d as %s', (payoutRate, expected) => {
  expect(formatPayoutRate(payoutRate)).toBe(expected);
});
