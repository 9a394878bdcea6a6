import { randomUUID } from 'expo-crypto';
import { splitIntoBatches } from '@/storage/storage-keys';
import { flushWrites } from '@/storage/storage-writer';
import { playSessionCollection, saveResultSession } from '@/stores/play-sessions/play-sessions';
import { ALL_TIME, filterByPeriod } from '@/utils/balance/period';
import { createResultSession, type ResultFields } from '@/utils/balance/result-session';
import type { PlaySession } from '@/utils/play-sessions/play-session';

/** Sessions per storage write. The screen can render between two batches. */
const BATCH_SIZE = 500;

/** Returns every session that counts in the balance book. */
export async function loadAllSessions(): Promise<PlaySession[]> {
  await playSessionCollection.load('all');
  return filterByPeriod(playSessionCollection.listLoaded(), ALL_TIME);
}

/** Rejects when a storage write fails. The results saved until then share `importedAt`, so undoImport removes them. */
export async function importResults(results: Omit<ResultFields, 'id'>[]): Promise<void> {
  const importedAt = new Date().toISOString();
  for (const batch of splitIntoBatches(results, BATCH_SIZE)) {
    for (const result of batch)
      saveResultSession(createResultSession({ ...result, id: randomUUID(), importedAt }));
    await flushWrites();
  }
}

export async function undoImport(importedAt: string): Promise<void> {
  const sessions = (await loadAllSessions()).filter((session) => session.importedAt === importedAt);
  for (const batch of splitIntoBatches(sessions, BATCH_SIZE)) {
    for (const { id } of batch) void playSessionCollection.remove(id);
    await flushWrites();
  }
}
