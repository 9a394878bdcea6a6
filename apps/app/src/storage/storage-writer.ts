import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

export const storageStatusStore = createStore(() => ({ hasFailedWrites: false, unreadableRecordCount: 0 }));

/** The newest value of each key that storage has not confirmed; null is a removal. */
const unconfirmedValues = new Map<string, string | null>();

async function flushValue(key: string, value: string | null): Promise<boolean> {
  try {
    await (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value));
  } catch {
    storageStatusStore.setState({ hasFailedWrites: true });
    return false;
  }
  if (unconfirmedValues.get(key) === value) unconfirmedValues.delete(key);
  if (unconfirmedValues.size === 0) storageStatusStore.setState({ hasFailedWrites: false });
  return true;
}

/** Resolves to false on failure, which is also reported in storageStatusStore and kept for a retry. */
export function writeValue(key: string, value: string | null): Promise<boolean> {
  unconfirmedValues.set(key, value);
  return flushValue(key, value);
}

/** Resolves to false when a write failed again. */
export async function retryFailedWrites(): Promise<boolean> {
  const results = await Promise.all([...unconfirmedValues].map(([key, value]) => flushValue(key, value)));
  return results.every(Boolean);
}

/** Resolves when storage holds every value written so far. */
export async function flushWrites(): Promise<void> {
  if (!(await retryFailedWrites())) throw new Error('Device storage rejected a write');
}

export function discardFailedWrites(keyPrefix: string): void {
  for (const key of unconfirmedValues.keys()) {
    if (key.startsWith(keyPrefix)) unconfirmedValues.delete(key);
  }
  if (unconfirmedValues.size === 0) storageStatusStore.setState({ hasFailedWrites: false });
}
