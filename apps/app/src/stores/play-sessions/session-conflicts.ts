import { isConflictCopy, type PlaySession } from '@/utils/play-sessions/play-session';
import { deletePlaySession, playSessionCollection } from './play-sessions';
import { playSessionSync } from './play-session-sync';

/** Returns the origin of a conflict copy, or a copy of an origin. It runs on a counter tap, so it uses the index. */
export function findOtherVersion(sessionId: string): PlaySession | undefined {
  const originId = playSessionCollection.get(sessionId)?.conflictOriginId;
  return originId
    ? playSessionCollection.get(originId)
    : playSessionCollection.findIndexed(({ conflictOriginId }) => conflictOriginId === sessionId);
}

/** Makes a conflict copy an ordinary session. updatedAt stays, so that sync merges this with another device's edit. */
export function keepVersion(sessionId: string): void {
  const session = playSessionCollection.get(sessionId);
  if (session && isConflictCopy(session))
    void playSessionCollection.save({ ...session, conflictOriginId: undefined });
}

export function keepOnlyVersion(keptVersion: PlaySession, discardedId: string): void {
  if (isConflictCopy(keptVersion)) playSessionSync.markReplaced(discardedId, keptVersion.id);
  deletePlaySession(discardedId);
  keepVersion(keptVersion.id);
}
