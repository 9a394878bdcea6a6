import { useStoredValue } from '@/hooks/use-records';
import { lossLimitValue } from '@/stores/calm-chat/loss-limit';

/** Returns the daily loss limit in yen, or undefined when none is set. */
export function useLossLimit(): number | undefined {
  return useStoredValue(lossLimitValue)?.limitYen;
}
