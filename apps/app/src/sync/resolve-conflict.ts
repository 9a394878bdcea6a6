import type { Identified, RecordCollection } from '@/storage/record-collection';

/** The version that remains. With 'both', the server's version becomes a second record. */
export type Resolution = 'local' | 'remote' | 'both';

/** Resolves to false when a write to storage failed. Repeating an interrupted call creates no further copy. */
export async function resolveConflict<Value extends Identified>(
  collection: RecordCollection<Value>,
  id: string,
  resolution: Resolution,
): Promise<boolean> {
  const entry = collection.getEntry(id);
  if (!entry?.conflict) return true;

  const { conflict, ...localEntry } = entry;
  if (resolution === 'remote')
    return collection.setEntry(
      id,
      conflict.data ? { data: conflict.data, revision: entry.revision } : undefined,
    );
  if (resolution === 'local' || !conflict.data) return collection.setEntry(id, localEntry);

  const isCopyStored = await collection.save({ ...conflict.data, id: conflict.copyId });
  return isCopyStored && resolveConflict(collection, id, 'local');
}
