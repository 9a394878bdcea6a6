import { importPlaySessions, syncEstimates, syncPlaySessions } from '@/api/generated/client';
import { i18n } from '@/i18n/i18n';
import {
  estimateCollection,
  loadSessionEstimates,
  removeSessionEstimates,
} from '@/stores/estimates/estimates';
import { CollectionSync, throwIfAborted } from '@/sync/collection-sync';
import { showToast } from '@/utils/toast';
import { playSessionCollection } from './play-sessions';

export const playSessionSync = new CollectionSync({
  collection: playSessionCollection,
  sendRequest: syncPlaySessions,
  chooseResolution: () => 'ask',
  onConflict: (remote) => showToast('info', i18n.t(`syncConflicts.${remote ? 'edit' : 'deletion'}Toast`)),
  onDeleted: removeSessionEstimates,
});

/** An estimate is deleted only with its session. */
export const estimateSync = new CollectionSync({
  collection: estimateCollection,
  sendRequest: syncEstimates,
  selectRetainedRecords: async (estimates) => {
    await playSessionCollection.load({ ids: estimates.map(({ sessionId }) => sessionId) });
    return estimates.filter(({ sessionId }) => playSessionCollection.get(sessionId));
  },
});

/** Assigns the guest's sessions to `ownerId` and uploads them. After a failure, the next sync uploads the rest. */
export async function importGuestSessions(ownerId: string, signal: AbortSignal): Promise<void> {
  const guestSessions = (await playSessionSync.listUploadIds())
    .flatMap((id) => playSessionCollection.get(id) ?? [])
    .filter((session) => session.ownerId === null);
  throwIfAborted(signal);
  for (const session of guestSessions) void playSessionCollection.save({ ...session, ownerId });

  const queuedIds = guestSessions.map(({ id }) => id);
  while (queuedIds.length > 0) {
    const sessions = await playSessionSync.dequeueBatch(queuedIds, signal);
    const estimateIds = (await loadSessionEstimates(sessions.map(({ id }) => id))).map(({ id }) => id);
    const estimates = await estimateSync.dequeueBatch(estimateIds, signal);

    const result = await importPlaySessions({ sessions, estimates }, { signal });
    await playSessionSync.applyUploadResult(sessions, result.sessions, signal);
    await estimateSync.applyUploadResult(estimates, result.estimates, signal);
  }
}
