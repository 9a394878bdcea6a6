import { sumValues } from '@rokuscope/shared';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { getAccountUser, subscribeToAccount } from '@/api/current-account';
import { importGuestSessions } from '@/stores/play-sessions/play-session-sync';
import { COLLECTION_SYNCS } from '@/stores/registry';

/** Edits are collected for this long before they are uploaded. */
export const UPLOAD_DELAY_MS = 10_000;

/** The interval between full syncs in the foreground. A failed sync is retried at the same interval. */
export const POLL_INTERVAL_MS = 120_000;

export type SyncStatus = {
  isSyncing: boolean;
  error: unknown;
  pendingCount: number;
  syncedAt: string | null;
};

/** 'upload' skips the collections that have no pending change. */
type SyncMode = 'full' | 'upload';

const INITIAL_STATUS: SyncStatus = { isSyncing: false, error: null, pendingCount: 0, syncedAt: null };

export const syncStatusStore = createStore(() => INITIAL_STATUS);

/** Aborted and replaced whenever the account changes. */
let abortController = new AbortController();
let lastRun = Promise.resolve();

export async function countPendingChanges(): Promise<number> {
  return sumValues(
    await Promise.all(COLLECTION_SYNCS.map((collectionSync) => collectionSync.countPendingChanges())),
  );
}

async function syncCollections(mode: SyncMode, signal: AbortSignal): Promise<void> {
  const user = getAccountUser();
  if (!user || signal.aborted) return;

  if (!user.banned) await importGuestSessions(user.id, signal);
  for (const collectionSync of COLLECTION_SYNCS) {
    const ids = user.banned ? [] : await collectionSync.listUploadIds();
    if (mode === 'full' || ids.length > 0) await collectionSync.exchangeChanges(ids, signal);
  }
}

async function runSync(mode: SyncMode, signal: AbortSignal): Promise<void> {
  if (!getAccountUser() || signal.aborted) return;

  let statusChanges: Partial<SyncStatus> = {};
  if (onlineManager.isOnline()) {
    syncStatusStore.setState({ isSyncing: true });
    statusChanges = await syncCollections(mode, signal).then(
      // An 'upload' run may skip the collection that failed, so only a 'full' run counts as a successful sync.
      () => (mode === 'full' ? { error: null, syncedAt: new Date().toISOString() } : {}),
      (error: unknown) => ({ error }),
    );
  }
  const pendingCount = await countPendingChanges().catch(() => syncStatusStore.getState().pendingCount);
  if (!signal.aborted) syncStatusStore.setState({ ...statusChanges, isSyncing: false, pendingCount });
}

/** Queues a run after the current one. Never rejects: a failure is reported in syncStatusStore. */
export function requestSync(mode: SyncMode = 'full'): Promise<void> {
  const { signal } = abortController;
  lastRun = lastRun.then(() => runSync(mode, signal));
  return lastRun;
}

function restartSync(): void {
  abortController.abort();
  abortController = new AbortController();
  lastRun = Promise.resolve();
  syncStatusStore.setState(INITIAL_STATUS);
  if (!getAccountUser()) return;
  for (const collectionSync of COLLECTION_SYNCS) collectionSync.allowDownloadRestart();
  void requestSync();
}

/** Syncs on sign-in, reconnection and foreground changes, after edits and periodically. Returns the stop function. */
export function startSyncScheduler(): () => void {
  let uploadTimer: ReturnType<typeof setTimeout> | undefined;

  /** Runs on every edit, including each counter tap, so it only starts the timer when none is running. */
  function scheduleUpload(): void {
    uploadTimer ??= setTimeout(() => {
      uploadTimer = undefined;
      void requestSync('upload');
    }, UPLOAD_DELAY_MS);
  }

  const pollTimer = setInterval(() => focusManager.isFocused() && void requestSync(), POLL_INTERVAL_MS);
  const unsubscribers = [
    subscribeToAccount(restartSync),
    onlineManager.subscribe(() => void requestSync()),
    focusManager.subscribe((isFocused) => void requestSync(isFocused ? 'full' : 'upload')),
    ...COLLECTION_SYNCS.map(({ collection }) => collection.subscribe(scheduleUpload)),
  ];
  restartSync();

  return () => {
    abortController.abort();
    clearTimeout(uploadTimer);
    clearInterval(pollTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
