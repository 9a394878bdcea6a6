export type MedalRates = {
  /** Medals lent per 1,000 yen. */
  lendingRate: number;
  /** Medals exchanged per 100 yen. */
  exchangeRate: number;
};

/** What the player did with the medals in hand at the end of a session. */
export const SETTLEMENTS = ['exchange', 'store', 'move'] as const;

export type Settlement = (typeof SETTLEMENTS)[number];

/** On a pachinko machine, the medal fields count balls. */
export type Amounts = {
  /** Cash spent, in yen. */
  investment: number;
  /** Medals carried to this machine. */
  investmentMedals: number;
  /** Medals withdrawn from the hall's stored medals. */
  replayedMedals?: number;
  /** Medals in hand. */
  payout: number;
  /** True once the player has typed `payout`. Until then, `payout` is prefilled with `investmentMedals`. */
  isPayoutTyped?: boolean;
  /** The cash received for `payout`. It overrides the value at `exchangeRate`. */
  receivedYen?: number;
};

export type PlayAmounts = MedalRates & Amounts;

export type Balance = { investmentYen: number; payoutYen: number; balanceYen: number; medalDiff: number };

export const DEFAULT_MEDAL_RATES: MedalRates = { lendingRate: 50, exchangeRate: 5 };
export const DEFAULT_BALL_RATES: MedalRates = { lendingRate: 250, exchangeRate: 25 };
export const CASH_STEP_YEN = 1000;
export const MAX_AMOUNT = 9_999_999;

function assertPositiveRate(name: keyof MedalRates, rate: number): void {
  if (!Number.isFinite(rate) || rate <= 0) throw new RangeError(`${name} (${rate}) must be positive`);
}

export function convertYenToMedals(yen: number, lendingRate: number): number {
  assertPositiveRate('lendingRate', lendingRate);
  return Math.round((yen * lendingRate) / 1000);
}

export function convertMedalsToYen(medals: number, exchangeRate: number): number {
  assertPositiveRate('exchangeRate', exchangeRate);
  return Math.round((medals * 100) / exchangeRate);
}

/** Returns the carried and replayed medals, which the player did not buy at this machine. */
export function getOwnMedals({ investmentMedals, replayedMedals = 0 }: Amounts): number {
  return investmentMedals + replayedMedals;
}

/** Carried and replayed medals are valued at `exchangeRate`, the cash that the player could have received for them. */
export function calculateBalance(amounts: PlayAmounts): Balance {
  const { investment, payout, receivedYen, lendingRate, exchangeRate } = amounts;
  const ownMedals = getOwnMedals(amounts);
  const investmentYen = investment + convertMedalsToYen(ownMedals, exchangeRate);
  const payoutYen = receivedYen ?? convertMedalsToYen(payout, exchangeRate);
  return {
    investmentYen,
    payoutYen,
    balanceYen: payoutYen - investmentYen,
    medalDiff: payout - ownMedals - convertYenToMedals(investment, lendingRate),
  };
}

/**
 * Returns `payout` after the player adds cash or replays medals: 0 when it is still the prefilled `investmentMedals`,
 * which must have run out, and otherwise unchanged.
 */
export function getPayoutAfterRefill({ payout, investmentMedals, isPayoutTyped }: Amounts): number {
  return !isPayoutTyped && payout === investmentMedals ? 0 : payout;
}

export function addCash(amounts: Amounts, yen: number): Pick<Amounts, 'investment' | 'payout'> {
  return { investment: amounts.investment + yen, payout: getPayoutAfterRefill(amounts) };
}

export function replayMedals(
  amounts: Amounts,
  medalCount: number,
): Pick<Amounts, 'replayedMedals' | 'payout'> {
  return {
    replayedMedals: (amounts.replayedMedals ?? 0) + medalCount,
    payout: getPayoutAfterRefill(amounts),
  };
}
