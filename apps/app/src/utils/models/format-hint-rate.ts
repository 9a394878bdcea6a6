/** Formats a percentage in at most four characters. Only an impossible outcome is "0". */
export function formatHintRate(probability: number): string {
  const percent = probability * 100;
  if (percent === 0 || percent === 100) return String(percent);
  return percent < 1 ? Math.max(percent, 0.01).toFixed(2) : Math.min(percent, 99.9).toFixed(1);
}
