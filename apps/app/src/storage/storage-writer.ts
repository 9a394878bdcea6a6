import { createStore } from 'zustand';

export const storageStatusStore = createStore(() => ({ hasFailedWrites: false, unreadableRecordCount: 0 }));

/** By storage key, the function that writes a store's current state. */
const pendingWrites = new Map<string, () => Promise<void>>();

let lastFlush = Promise.resolve(true);
let isFlushQueued = false;

async function runPendingWrites(): Promise<boolean> {
  isFlushQueued = false;
  let hasFailedWrites = false;
  for (const [key, writeState] of Array.from(pendingWrites)) {
    pendingWrites.delete(key);
    try {
      await writeState();
    } catch {
      hasFailedWrites = true;
      if (!pendingWrites.has(key)) pendingWrites.set(key, writeState);
    }
  }
  storageStatusStore.setState({ hasFailedWrites });
  return !hasFailedWrites;
}

/** Runs every pending write, failed ones included. Resolves to false when one fails. */
export function requestFlush(): Promise<boolean> {
  if (!isFlushQueued) lastFlush = lastFlush.then(runPendingWrites);
  isFlushQueued = true;
  return lastFlush;
}

/**
 * Queues `writeState`, replacing a queued write of the same `key`, so calls in the same tick or during a running
 * flush cause one write. Resolves to false on failure; the write then stays queued and storageStatusStore reports it.
 */
export function scheduleWrite(key: string, writeState: () => Promise<void>): Promise<boolean> {
  pendingWrites.set(key, writeState);
  return requestFlush();
}

/** Resolves when every queued write is stored, and rejects when one fails. */
export async function flushWrites(): Promise<void> {
  if (!(await requestFlush())) throw new Error('Device storage rejected a write');
}

/** Retries the pending writes, then drops those under `keyPrefix` that failed again. */
export async function flushOrDiscardWrites(keyPrefix: string): Promise<void> {
  await requestFlush();
  for (const key of pendingWrites.keys()) {
    if (key.startsWith(keyPrefix)) pendingWrites.delete(key);
  }
  if (pendingWrites.size === 0) storageStatusStore.setState({ hasFailedWrites: false });
}

export function reportUnreadableRecord(): void {
  storageStatusStore.setState((status) => ({ unreadableRecordCount: status.unreadableRecordCount + 1 }));
}
