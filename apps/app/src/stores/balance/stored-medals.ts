import { randomUUID } from 'expo-crypto';
import { syncStoredMedalAdjustments, type StoredMedalAdjustment } from '@/api/generated/client';
import { StoredMedalAdjustment as adjustmentSchema } from '@/api/generated/schemas';
import { RecordCollection } from '@/storage/record-collection';
import { CollectionSync } from '@/sync/collection-sync';
import { getMedalAccount, type MedalAccount } from '@/utils/balance/stored-medals';

/** Holds only the player's corrections. Deposits and replays are read from the play sessions. */
export const medalAdjustmentCollection = new RecordCollection<StoredMedalAdjustment>({
  name: 'stored-medal-adjustments',
  scope: 'owner',
  schema: adjustmentSchema,
  isSynced: true,
});

export const medalAdjustmentSync = new CollectionSync({
  collection: medalAdjustmentCollection,
  sendRequest: syncStoredMedalAdjustments,
});

export function adjustStoredMedals(account: MedalAccount, medalChange: number): void {
  if (medalChange === 0) return;
  void medalAdjustmentCollection.save({
    ...getMedalAccount(account),
    id: randomUUID(),
    medalChange,
    createdAt: new Date().toISOString(),
  });
}
