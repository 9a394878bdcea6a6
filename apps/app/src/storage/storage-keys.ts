import AsyncStorage from '@react-native-async-storage/async-storage';

/** 'owner' data belongs to the guest or to one account; 'device' data is shared by all. */
export type StorageScope = 'device' | 'owner';

/**
 * Values are padded to this length. iOS keeps all values of up to 1,024 characters in one manifest file, which it
 * rewrites on each change. A longer value has its own file, which it replaces atomically.
 */
const MIN_VALUE_LENGTH = 1025;

/** Every storage key of an owner's data starts with this prefix; null is the guest. */
export function getOwnerPrefix(ownerId: string | null): string {
  return `${ownerId ?? 'guest'}/`;
}

export function getStorageKey(scope: StorageScope, name: string, ownerId: string | null): string {
  return (scope === 'device' ? 'device/' : getOwnerPrefix(ownerId)) + name;
}

/** Writes JSON text by key; a null text removes the key. */
export async function writeEntries(entries: [key: string, text: string | null][]): Promise<void> {
  const updates = entries.flatMap(([key, text]): [string, string][] =>
    text === null ? [] : [[key, text.padEnd(MIN_VALUE_LENGTH)]],
  );
  if (updates.length > 0) await AsyncStorage.multiSet(updates);
  await removeKeys(entries.flatMap(([key, text]) => (text === null ? key : [])));
}

export async function removeKeys(keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
