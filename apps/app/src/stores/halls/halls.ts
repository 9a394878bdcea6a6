import { PREFECTURES } from '@rokuscope/shared';
import { z } from 'zod';
import type { Hall } from '@/api/generated/client';
import { RecordCollection } from '@/storage/record-collection';
import type { HallReference } from '@/utils/halls/hall-reference';

const favoriteHallSchema: z.ZodType<Hall, Hall> = z.object({
  id: z.string(),
  name: z.string(),
  prefecture: z.enum(PREFECTURES),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  openTime: z.string().nullable(),
  closeTime: z.string().nullable(),
  slotCount: z.number().nullable(),
  pachinkoCount: z.number().nullable(),
  isLocationApproximate: z.boolean(),
  isClosed: z.boolean(),
});

/** Holds a copy of each hall, so that the list needs no connection. */
export const favoriteHallCollection = new RecordCollection({
  name: 'favorite-halls',
  scope: 'owner',
  schema: favoriteHallSchema,
});

/** The halls chosen in the hall picker, private ones included. */
export const recentHallCollection = new RecordCollection({
  name: 'recent-halls',
  scope: 'owner',
  schema: z.object({ id: z.string(), name: z.string(), usedAt: z.iso.datetime() }),
});

export function saveFavoriteHall(hall: Hall): void {
  void favoriteHallCollection.save(favoriteHallSchema.parse(hall));
}

export function saveRecentHall({ id, name }: HallReference): void {
  void recentHallCollection.save({ id, name, usedAt: new Date().toISOString() });
}
