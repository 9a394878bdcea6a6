import { z } from 'zod';
import { RecordCollection } from '@/storage/record-collection';

const syncStateSchema = z.object({
  id: z.string(),
  /** The server revision that the device last saw; 0 before the first upload. */
  revision: z.int(),
  /** The hash of the record at `revision`. A different hash means a local edit, so a save needs no dirty flag. */
  hash: z.number().nullable(),
  /** The same hash without conflictOriginId. Default: `hash`. */
  contentHash: z.number().optional(),
  /** Distinguishes a deletion from a record that storage lost or could not read. */
  isDeleted: z.boolean(),
  /** On a pending deletion, the conflict copy that the user kept instead. */
  replacementId: z.string().optional(),
  /** An upload whose result has not arrived. The server may have stored it. */
  pendingUpload: z.object({ changeId: z.string(), attempt: z.int() }).nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export function createSyncStateCollection(collectionName: string): RecordCollection<SyncState> {
  return new RecordCollection({
    name: `sync-state/${collectionName}`,
    scope: 'owner',
    schema: syncStateSchema,
  });
}

const syncCursorSchema = z.object({ id: z.string(), cursor: z.int(), hasUnreadableRecords: z.boolean() });

export type SyncCursor = z.infer<typeof syncCursorSchema>;

/** The download position of each synced collection, by collection name. */
export const syncCursorCollection = new RecordCollection({
  name: 'sync-cursors',
  scope: 'owner',
  schema: syncCursorSchema,
});
