import { randomUUID } from 'expo-crypto';
import {
  createPlaySession,
  playSessionSchema,
  type PlaySession,
  type PlaySessionSetup,
} from '@/utils/play-session/play-session';
import { getAccountUser } from './account';
import { removeSessionEstimates } from './estimates';
import { RecordCollection } from './storage/record-collection';

export const playSessionCollection = new RecordCollection({
  name: 'play-sessions',
  scope: 'owner',
  schema: playSessionSchema,
});

playSessionCollection.addRemovalListener(removeSessionEstimates);

export function startPlaySession(setup: PlaySessionSetup): PlaySession {
  const session = {
    ...createPlaySession(randomUUID(), setup, new Date().toISOString()),
    ownerId: getAccountUser()?.id ?? null,
  };
  void playSessionCollection.save(session);
  return session;
}

export function updatePlaySession(sessionId: string, changes: Partial<PlaySession>): void {
  const session = playSessionCollection.get(sessionId);
  if (session)
    void playSessionCollection.save({ ...session, ...changes, updatedAt: new Date().toISOString() });
}

export function endPlaySession(sessionId: string): void {
  updatePlaySession(sessionId, { status: 'ended', endedAt: new Date().toISOString() });
}

export function resumePlaySession(sessionId: string): void {
  updatePlaySession(sessionId, { status: 'active', endedAt: null });
}

export function deletePlaySession(sessionId: string): void {
  void playSessionCollection.remove(sessionId);
}
