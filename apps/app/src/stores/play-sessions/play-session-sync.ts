import { randomUUID } from 'expo-crypto';
import { importPlaySessions, syncEstimates, syncPlaySessions } from '@/api/generated/client';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/utils/toast';
import { estimateCollection } from '@/stores/estimates/estimates';
import { playSessionCollection } from './play-sessions';
import { emitConflictCopy } from '@/sync/conflict-events';
import { registerSyncedCollection } from '@/sync/sync-registry';

export const playSessionSync = registerSyncedCollection({
  collection: playSessionCollection,
  sendRequest: syncPlaySessions,
  onConflictCopy: (sourceId, copy, cause) => {
    emitConflictCopy({ idName: 'sessionId', sourceId, copyId: copy.id });
    transferEstimates(sourceId, copy.id);
    showToast('info', i18n.t(`syncConflicts.${cause}Toast`));
  },
});

const estimateSync = registerSyncedCollection({
  collection: estimateCollection,
  sendRequest: syncEstimates,
  deviceOnlyFields: { photoUrl: null },
});

/** Moves the estimates that only this device has. Uploaded ones belong to both versions and are duplicated. */
function transferEstimates(sourceSessionId: string, sessionId: string): void {
  for (const estimate of estimateCollection.getAll()) {
    if (estimate.sessionId !== sourceSessionId) continue;
    const id = estimateSync.isUploaded(estimate.id) ? randomUUID() : estimate.id;
    void estimateCollection.save({ ...estimate, id, sessionId });
    if (id !== estimate.id) emitConflictCopy({ idName: 'estimateId', sourceId: estimate.id, copyId: id });
  }
}

/** Assigns the guest's sessions to `ownerId` and uploads them. What a failure leaves over is pending as usual. */
export async function importGuestSessions(ownerId: string, signal: AbortSignal): Promise<void> {
  const guestSessions = playSessionCollection.getAll().filter((session) => session.ownerId === null);
  for (const session of guestSessions) void playSessionCollection.save({ ...session, ownerId });

  let remainingIds = guestSessions.map(({ id }) => id);
  while (remainingIds.length > 0) {
    const sessions = await playSessionSync.prepareBatch(remainingIds, signal);
    const sessionIds = new Set(sessions.map(({ id }) => id));
    const estimateIds = estimateCollection
      .getAll()
      .flatMap(({ id, sessionId }) => (sessionIds.has(sessionId) ? id : []));
    const estimates = await estimateSync.prepareBatch(estimateIds, signal);

    const result = await importPlaySessions({ sessions, estimates }, { signal });
    await playSessionSync.applyUploadResult(sessions, result.sessions, signal);
    await estimateSync.applyUploadResult(estimates, result.estimates, signal);
    remainingIds = remainingIds.slice(sessions.length);
  }
}
