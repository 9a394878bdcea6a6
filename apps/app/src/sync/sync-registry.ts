import { CollectionSync, type SyncedRecord, type SyncOptions } from './collection-sync';

type RegisteredSync = Pick<
  CollectionSync<SyncedRecord>,
  'subscribe' | 'cacheHashes' | 'getPendingIds' | 'restoreMissingRecords' | 'exchangeChanges'
>;

export const collectionSyncs: RegisteredSync[] = [];

/** Makes a collection sync with the member's other devices. Call it at module level, beside the collection. */
export function registerSyncedCollection<Value extends SyncedRecord>(
  options: SyncOptions<Value>,
): CollectionSync<Value> {
  const collectionSync = new CollectionSync(options);
  collectionSyncs.push(collectionSync);
  return collectionSync;
}
