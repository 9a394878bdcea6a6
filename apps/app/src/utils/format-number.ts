export const NO_VALUE = '—';

/** A denominator below this gets two decimals, because the rates of adjacent settings can be equal at one decimal. */
const FREQUENT_DENOMINATOR = 20;

/** Probabilities whose exact sum is 1 can add up to slightly less in floating point. */
const FLOAT_TOLERANCE = 1e-9;

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

function getSign(value: number): string {
  if (value === 0) return '±';
  return value > 0 ? '+' : '-';
}

export function formatSignedNumber(value: number): string {
  return getSign(value) + formatNumber(Math.abs(value));
}

export function formatYen(yen: number): string {
  return `¥${formatNumber(yen)}`;
}

export function formatSignedYen(yen: number): string {
  return getSign(yen) + formatYen(Math.abs(yen));
}

/** A `ratio` below 1 is never rounded up to 100%, which would claim certainty or a break-even payout. */
export function formatPercentDigits(ratio: number, fractionDigits = 0): string {
  const maxPercent = ratio < 1 - FLOAT_TOLERANCE ? 100 - 10 ** -fractionDigits : Infinity;
  return Math.min(ratio * 100, maxPercent).toFixed(fractionDigits);
}

export function formatPercent(ratio: number, fractionDigits = 0): string {
  return `${formatPercentDigits(ratio, fractionDigits)}%`;
}

/** Formats games ÷ count as 1/x.x. */
export function formatRate(games: number, count: number): string {
  return count === 0 || games < count ? NO_VALUE : `1/${(games / count).toFixed(1)}`;
}

/** Formats 1/denominator, with two decimals for a frequent event. */
export function formatPreciseRate(denominator: number): string {
  if (!Number.isFinite(denominator)) return NO_VALUE;
  return `1/${denominator.toFixed(denominator < FREQUENT_DENOMINATOR ? 2 : 1)}`;
}

export function formatGames(games: number): string {
  return `${formatNumber(Math.round(games))}G`;
}

export function formatPayoutRate(payoutRate: number | null): string {
  return payoutRate === null ? NO_VALUE : formatPercent(payoutRate / 100, 1);
}
