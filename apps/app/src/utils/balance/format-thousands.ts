import { formatSignedNumber } from '@/utils/format-number';

/** From this amount, a calendar cell has no room for a decimal. */
const MIN_ROUNDED_YEN = 100_000;

/** Formats `yen` in thousands. A non-zero amount is at least 0.1, so that it keeps its sign. */
export function formatThousands(yen: number): string {
  const stepYen = Math.abs(yen) < MIN_ROUNDED_YEN ? 100 : 1000;
  const stepCount = Math.max(1, Math.round(Math.abs(yen) / stepYen));
  return formatSignedNumber((Math.sign(yen) * stepCount * stepYen) / 1000);
}
