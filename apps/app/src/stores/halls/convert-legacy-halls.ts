import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseEnvelope } from '@/storage/record-format';
import { getStorageKey, removeKeys } from '@/storage/storage-keys';
import { flushWrites } from '@/storage/storage-writer';
import { addFavoriteHall } from './hall-favorites';

/** Version 1.0 stored the map's markers, which the directory replaces. */
export function removeLegacyMarkers(storageKeys: readonly string[]): Promise<void> {
  const prefix = getStorageKey('device', 'hall-marker-pages', null);
  return removeKeys(storageKeys.filter((key) => key.startsWith(prefix)));
}

/**
 * Version 1.0 stored a copy of each favourite hall under its hall id, and sync needs a UUID. The stores of `ownerId`
 * must be open. It copies before it removes, so it can be interrupted.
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
