import AsyncStorage from '@react-native-async-storage/async-storage';
import { discardFailedWrites, flushWrites } from './storage-writer';

/** Every storage key of an owner's records starts with this prefix; null is the guest. */
export function getOwnerPrefix(ownerId: string | null): string {
  return `${ownerId ?? 'guest'}/`;
}

async function getOwnerKeys(ownerId: string | null): Promise<string[]> {
  const prefix = getOwnerPrefix(ownerId);
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Copies before it removes, so repeating an interrupted move loses nothing. */
export async function moveGuestRecords(ownerId: string): Promise<void> {
  await flushWrites();
  const guestKeys = await getOwnerKeys(null);
  if (guestKeys.length === 0) return;

  const entries = await AsyncStorage.multiGet(guestKeys);
  await AsyncStorage.multiSet(
    entries.map(([key, value]) => [key.replace(getOwnerPrefix(null), getOwnerPrefix(ownerId)), value ?? '']),
  );
  await AsyncStorage.multiRemove(guestKeys);
}

export async function removeOwnerRecords(ownerId: string): Promise<void> {
  discardFailedWrites(getOwnerPrefix(ownerId));
  const keys = await getOwnerKeys(ownerId);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
