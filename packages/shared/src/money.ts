export type MedalRates = {
  /** Medals lent per 1,000 yen. */
  lendingRate: number;
  /** Medals exchanged per 100 yen. */
  exchangeRate: number;
};

export type PlayAmounts = MedalRates & {
  /** Cash spent, in yen. */
  investment: number;
  /** Banked or carried-over medals spent. */
  investmentMedals: number;
  /** Medals held at the end. */
  payout: number;
};

export type Balance = { investmentYen: number; payoutYen: number; balanceYen: number; medalDiff: number };

export const DEFAULT_MEDAL_RATES: MedalRates = { lendingRate: 50, exchangeRate: 5 };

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

/** Banked medals are valued at `exchangeRate`, which is what the player could have received for them. */
export function calculateBalance(amounts: PlayAmounts): Balance {
  const { investment, investmentMedals, payout, lendingRate, exchangeRate } = amounts;
  const investmentYen = investment + convertMedalsToYen(investmentMedals, exchangeRate);
  const payoutYen = convertMedalsToYen(payout, exchangeRate);
  return {
    investmentYen,
    payoutYen,
    balanceYen: payoutYen - investmentYen,
    medalDiff: payout - investmentMedals - convertYenToMedals(investment, lendingRate),
  };
}
