/** A probability above this value equals 1 but for floating-point error. */
const MIN_CERTAIN_PROBABILITY = 1 - 1e-9;

/** Returns the digits of `probability` as a percentage. A value below 1 is never rounded up to 100. */
export function formatProbabilityDigits(probability: number, fractionDigits = 0): string {
  const maxPercent = probability > MIN_CERTAIN_PROBABILITY ? 100 : 100 - 10 ** -fractionDigits;
  return Math.min(probability * 100, maxPercent).toFixed(fractionDigits);
}

/** Like formatPercent, but returns "100%" only for a certainty. */
export function formatProbability(probability: number, fractionDigits = 0): string {
  return `${formatProbabilityDigits(probability, fractionDigits)}%`;
}
