import { LOSS_LIMIT_ID, lossLimitCollection } from '@/stores/calm-chat/loss-limit';
import { useRecord } from '@/hooks/use-records';

/** Returns the daily loss limit in yen, or undefined when none is set. */
export function useLossLimit(): number | undefined {
  return useRecord(lossLimitCollection, LOSS_LIMIT_ID)?.limitYen;
}
