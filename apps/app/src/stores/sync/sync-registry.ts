import { CollectionSync, type SyncOptions } from './collection-sync';

type RegisteredSync = Pick<
  CollectionSync<{ id: string }>,
  'subscribe' | 'cacheHashes' | 'getPendingIds' | 'restoreMissingRecords' | 'exchangeChanges'
>;

export const collectionSyncs: RegisteredSync[] = [];

/** Makes a collection sync with the member's other devices. Call it at module level, beside the collection. */
export function registerSyncedCollection<Value extends { id: string }>(
  options: SyncOptions<Value>,
): CollectionSync<Value> {
  const collectionSync = new CollectionSync(options);
  collectionSyncs.push(collectionSync);
  return collectionSync;
}
