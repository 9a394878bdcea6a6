import { z } from 'zod';
import { RecordCollection } from '@/storage/record-collection';
import type { HallReference } from '@/utils/halls/hall-reference';

/** The halls chosen in the hall picker, private ones included. */
export const recentHallCollection = new RecordCollection({
  name: 'recent-halls',
  scope: 'owner',
  schema: z.object({ id: z.string(), name: z.string(), usedAt: z.iso.datetime() }),
});

export function saveRecentHall({ id, name }: HallReference): void {
  void recentHallCollection.save({ id, name, usedAt: new Date().toISOString() });
}
