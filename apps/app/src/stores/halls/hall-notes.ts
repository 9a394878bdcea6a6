import { syncHallNotes, type HallNote } from '@/api/generated/client';
import { HallNote as hallNoteSchema } from '@/api/generated/schemas';
import { RecordCollection } from '@/storage/record-collection';
import { CollectionSync } from '@/sync/collection-sync';
import type { HallReference } from '@/utils/halls/hall-reference';

/** A hall has a second note after edits on two devices, or after a private hall was linked to it. */
export const hallNoteCollection = new RecordCollection<HallNote>({
  name: 'hall-notes',
  scope: 'owner',
  schema: hallNoteSchema,
  isSynced: true,
});

export const hallNoteSync = new CollectionSync({
  collection: hallNoteCollection,
  sendRequest: syncHallNotes,
});

export function moveHallNotes(sourceHallId: string, targetHall: HallReference): void {
  for (const note of hallNoteCollection.listLoaded()) {
    if (note.hallId === sourceHallId)
      void hallNoteCollection.save({ ...note, hallId: targetHall.id, hallName: targetHall.name });
  }
}
