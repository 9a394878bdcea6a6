import { randomUUID } from 'expo-crypto';
import { estimateCollection, loadSessionEstimates } from '@/stores/estimates/estimates';
import { resolveConflict } from '@/sync/resolve-conflict';
import { isConflictCopy, type PlaySession } from '@/utils/play-sessions/play-session';
import { playSessionCollection } from './play-sessions';

export function keepThisVersion(session: PlaySession): void {
  if (isConflictCopy(session)) void playSessionCollection.save({ ...session, conflictOriginId: undefined });
  void resolveConflict(playSessionCollection, session.id, 'local');
}

export function keepOtherVersion(session: PlaySession): void {
  void resolveConflict(playSessionCollection, session.id, 'remote');
}

/** The other version becomes a session of its own, with a copy of each estimate. */
export async function keepBothVersions({ id }: PlaySession): Promise<void> {
  const sessionId = playSessionCollection.getEntry(id)?.conflict?.copyId;
  if (!sessionId) return;
  await resolveConflict(playSessionCollection, id, 'both');
  for (const estimate of await loadSessionEstimates([id]))
    void estimateCollection.save({ ...estimate, id: randomUUID(), sessionId });
}
