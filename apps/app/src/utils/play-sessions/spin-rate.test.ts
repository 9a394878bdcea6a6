import { buildPlaySession } from '../../../test/play-sessions';
import { calculateSpinRate, compareWithBorder, scaleBorder } from './spin-rate';

/** Each reading is [type, displayedSpins, investment, heldBalls]. The session has the amounts of the last. */
function buildSession(readings, overrides) {
  const spinReadings = readings?.map(([type, displayedSpins, investment, heldBalls = 0]) => ({
    type,
    displayedSpins,
    investment,
    ownBalls: 0,
    heldBalls,
  }));
  const { investment = 0, heldBalls: payout = 0 } = spinReadings?.at(-1) ?? {};
  return buildPlaySession({
    machineKind: 'pachinko',
    lendingRate: 250,
    exchangeRate: 28,
    spinReadings,
    investment,
    payout,
    ...overrides,
  });
}

const getRate = (...parameters) => calculateSpinRate(buildSession(...parameters))?.rate;

describe('calculateSpinRate', () => {
  it('counts carried balls at the lending price', () => {
    expect(getRate(undefined, { games: 270, investment: 10_000, investmentMedals: 1250 })).toBe(18);
  });

  it('counts won balls, and omits the spins within a jackpot', () => {
    expect(
      getRate([
        ['jackpot', 180, 10_000],
        ['resume', 100, 10_000, 1500],
        ['spins', 190, 10_000, 250],
      ]),
    ).toBe(18);
  });

  it('assigns cash that is entered during a jackpot to the spins before it', () => {
    expect(
      getRate([
        ['jackpot', 180, 8000],
        ['resume', 0, 10_000, 1500],
      ]),
    ).toBe(18);
  });

  it('omits the spins after a jackpot whose resume reading was deleted', () => {
    expect(
      getRate([
        ['jackpot', 36, 2000],
        ['spins', 190, 2000, 1500],
        ['spins', 208, 2000, 1250],
      ]),
    ).toBe(18);
  });

  it("omits the previous player's spins", () => {
    expect(getRate([['spins', 436, 2000]], { startCounts: { games: 400, big: 0, reg: 0 }, games: 436 })).toBe(
      18,
    );
  });

  it('omits cash whose spins are not entered yet', () => {
    expect(getRate([['spins', 18, 1000]], { investment: 2000 })).toBe(18);
  });

  it('assigns later cash to spins that were entered without any', () => {
    expect(getRate([['spins', 180, 0]], { investment: 10_000 })).toBe(18);
  });

  it('follows cash that is corrected downwards', () => {
    expect(getRate([['spins', 36, 20_000]], { investment: 2000 })).toBe(18);
  });

  it('has no rate for totals that include a jackpot', () => {
    expect(getRate(undefined, { games: 270, big: 1, investment: 5000 })).toBeUndefined();
  });

  it('gives the 95% range of 200 spins for 12,000 yen', () => {
    expect(calculateSpinRate(buildSession([['spins', 200, 12_000]]))).toMatchObject({
      lowerBound: expect.closeTo(14.51),
      upperBound: expect.closeTo(19.14),
    });
  });
});

it.each([
  [14.4, 'above'],
  [14.6, 'undecided'],
  [19, 'undecided'],
  [19.2, 'below'],
])('compares a range of 14.5 to 19.1 with a border of %d as %s', (border, expected) => {
  expect(compareWithBorder({ rate: 16.7, lowerBound: 14.5, upperBound: 19.1 }, border)).toBe(expected);
});

it('quadruples the border for 1-yen balls', () => {
  expect(scaleBorder(17.5, 1000)).toBe(70);
});
