import { getTokyoDate } from '@rokuscope/shared';
import { randomUUID } from 'expo-crypto';
import { getSessionDate } from '@/utils/balance/period';
import {
  createPlaySession,
  isConflictCopy,
  playSessionSchema,
  type PlaySession,
  type PlaySessionSetup,
} from '@/utils/play-sessions/play-session';
import { getEndTime } from '@/utils/play-sessions/session-times';
import { sortNewestFirst } from '@/utils/sort-newest-first';
import { getAccountUser } from '@/api/current-account';
import { removeSessionEstimates } from '@/stores/estimates/estimates';
import { RecordCollection } from '@/storage/record-collection';

export const playSessionCollection = new RecordCollection({
  name: 'play-sessions',
  scope: 'owner',
  schema: playSessionSchema,
  isIndexed: isConflictCopy,
});

playSessionCollection.addRemovalListener(removeSessionEstimates);

export function findLatestSessionOfToday(): PlaySession | undefined {
  const [latest] = sortNewestFirst(playSessionCollection.getAll(), ({ startedAt }) => startedAt);
  return latest && getSessionDate(latest) === getTokyoDate(new Date()) ? latest : undefined;
}

/** The player still holds `carriedMedals`, so they are both spent and paid out, and the balance starts at 0. */
export function startPlaySession(setup: PlaySessionSetup, carriedMedals = 0): PlaySession {
  const session = {
    ...createPlaySession(randomUUID(), setup, new Date().toISOString()),
    ownerId: getAccountUser()?.id ?? null,
    investmentMedals: carriedMedals,
    payout: carriedMedals,
  };
  void playSessionCollection.save(session);
  return session;
}

export function updatePlaySession(sessionId: string, changes: Partial<PlaySession>): void {
  const session = playSessionCollection.get(sessionId);
  if (session)
    void playSessionCollection.save({ ...session, ...changes, updatedAt: new Date().toISOString() });
}

export function endPlaySession(session: PlaySession): void {
  updatePlaySession(session.id, { status: 'ended', endedAt: getEndTime(session, new Date()) });
}

export function resumePlaySession(sessionId: string): void {
  updatePlaySession(sessionId, { status: 'active' });
}

export function deletePlaySession(sessionId: string): void {
  void playSessionCollection.remove(sessionId);
}
