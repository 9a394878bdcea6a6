export const NO_VALUE = '—';

/** Below this denominator, settings differ only in the second decimal. */
const FREQUENT_DENOMINATOR = 20;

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

export function formatPercent(probability: number, fractionDigits = 0): string {
  return `${(probability * 100).toFixed(fractionDigits)}%`;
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
