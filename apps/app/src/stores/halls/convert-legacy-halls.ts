import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseEnvelope } from '@/storage/record-format';
import { getStorageKey, removeKeys } from '@/storage/storage-keys';
import { flushWrites } from '@/storage/storage-writer';
import { addFavoriteHall } from './hall-favorites';

/** Removes the map markers that version 1.0 stored. Markers now come from the hall directory. */
export function removeLegacyMarkers(storageKeys: readonly string[]): Promise<void> {
  const prefix = getStorageKey('device', 'hall-marker-pages', null);
  return removeKeys(storageKeys.filter((key) => key.startsWith(prefix)));
}

/**
 * Converts the favourites of version 1.0, which are keyed by hall id, to records with the UUID that sync requires.
 * The stores of `ownerId` must be open. The old keys are removed last, so an interrupted call can be repeated.
 */
export async function convertLegacyFavorites(
  ownerId: string | null,
  storageKeys: readonly string[],
): Promise<void> {
  const prefix = `${getStorageKey('owner', 'favorite-halls', ownerId)}/`;
  const keys = storageKeys.filter((key) => key.startsWith(prefix));
  if (keys.length === 0) return;

  for (const [key, text] of await AsyncStorage.multiGet(keys)) {
    const id = key.slice(prefix.length);
    addFavoriteHall({ id, name: parseEnvelope<{ data: { name: string } }>(text ?? '')?.data?.name ?? id });
  }
  await flushWrites();
  await removeKeys(keys);
}
