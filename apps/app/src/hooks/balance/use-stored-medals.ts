import { useGroupRecords, useRecords } from '@/hooks/use-records';
import { medalAdjustmentCollection } from '@/stores/balance/stored-medals';
import { playSessionCollection, STORED_MEDALS_GROUP } from '@/stores/play-sessions/play-sessions';
import { listStoredMedals, type StoredMedals } from '@/utils/balance/stored-medals';

/** Returns the balance of every hall and rate, or undefined while the sessions are loading. */
export function useStoredMedals(): StoredMedals[] | undefined {
  const sessions = useGroupRecords(playSessionCollection, [STORED_MEDALS_GROUP]);
  const adjustments = useRecords(medalAdjustmentCollection);
  return sessions && listStoredMedals(sessions, adjustments);
}
