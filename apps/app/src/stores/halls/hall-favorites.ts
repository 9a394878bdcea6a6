import { randomUUID } from 'expo-crypto';
import { syncHallFavorites, type HallFavorite } from '@/api/generated/client';
import { HallFavorite as hallFavoriteSchema } from '@/api/generated/schemas';
import { RecordCollection } from '@/storage/record-collection';
import { CollectionSync } from '@/sync/collection-sync';
import type { HallReference } from '@/utils/halls/hall-reference';

/** A hall has two records when two devices each added it before syncing. */
export const hallFavoriteCollection = new RecordCollection<HallFavorite>({
  name: 'hall-favorites',
  scope: 'owner',
  schema: hallFavoriteSchema,
  isSynced: true,
});

export const hallFavoriteSync = new CollectionSync({
  collection: hallFavoriteCollection,
  sendRequest: syncHallFavorites,
});

function listFavorites(hallId: string): HallFavorite[] {
  return hallFavoriteCollection.listLoaded().filter((favorite) => favorite.hallId === hallId);
}

export function addFavoriteHall({ id: hallId, name: hallName }: HallReference): void {
  if (listFavorites(hallId).length === 0)
    void hallFavoriteCollection.save({ id: randomUUID(), hallId, hallName });
}

export function removeFavoriteHall(hallId: string): void {
  for (const { id } of listFavorites(hallId)) void hallFavoriteCollection.remove(id);
}
