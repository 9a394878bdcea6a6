import { describe, expect, it } from 'vitest';
import { addCash, calculateBalance, convertMedalsToYen, convertYenToMedals, replayMedals } from './money.ts';

const rates = { lendingRate: 46, exchangeRate: 5.6 };

it('lends 460 medals for 10,000 yen at a lendingRate of 46', () => {
  expect(convertYenToMedals(10_000, 46)).toBe(460);
});

it.each([
  [460, 8214],
  [1000, 17_857],
])('values %i medals at %i yen at an exchangeRate of 5.6', (medals, yen) => {
  expect(convertMedalsToYen(medals, 5.6)).toBe(yen);
});

it('reports the exchange gap as a loss when medalDiff is 0', () => {
  expect(calculateBalance({ ...rates, investment: 10_000, investmentMedals: 0, payout: 460 })).toMatchObject({
    medalDiff: 0,
    balanceYen: -1786,
  });
});

it('adds carried medals to cash at the exchange rate', () => {
  expect(
    calculateBalance({ ...rates, investment: 1000, investmentMedals: 460, payout: 0 }).investmentYen,
  ).toBe(9214);
});

it.each(['lendingRate', 'exchangeRate'])('rejects a %s of 0', (name) => {
  expect(() =>
    calculateBalance({ ...rates, [name]: 0, investment: 0, investmentMedals: 0, payout: 0 }),
  ).toThrow(`${name} (0) must be positive`);
});

it('adds replayed medals to cash at the exchange rate', () => {
  const amounts = { ...rates, investment: 1000, investmentMedals: 0, replayedMedals: 460, payout: 0 };
  expect(calculateBalance(amounts).investmentYen).toBe(9214);
});

it('prefers receivedYen to the value of the medals', () => {
  const amounts = { ...rates, investment: 10_000, investmentMedals: 0, payout: 1000, receivedYen: 17_500 };
  expect(calculateBalance(amounts).balanceYen).toBe(7500);
});

describe.each([
  ['addCash', (amounts) => addCash(amounts, 1000)],
  ['replayMedals', (amounts) => replayMedals(amounts, 46)],
])('%s', (_, refill) => {
  const carry = { investment: 0, investmentMedals: 1000, payout: 1000 };

  it('spends an untouched carry', () => {
    expect(refill(carry).payout).toBe(0);
  });

  it('keeps a typed payout that equals the carry', () => {
    expect(refill({ ...carry, isPayoutTyped: true }).payout).toBe(1000);
  });

  it('keeps a payout that differs from the carry', () => {
    expect(refill({ ...carry, payout: 460 }).payout).toBe(460);
  });
});
