import { randomUUID } from 'expo-crypto';
import { getAccountUser } from '@/api/current-account';
import { PlaySession as playSessionSchema } from '@/api/generated/schemas';
import { RecordCollection } from '@/storage/record-collection';
import { getStoredMedalChange } from '@/utils/balance/stored-medals';
import { assignEstimateModel, removeSessionEstimates } from '@/stores/estimates/estimates';
import { convertCountsToEntries } from '@/utils/play-sessions/entries/convert-counts-to-entries';
import {
  createPlaySession,
  type PlaySession,
  type PlaySessionSetup,
} from '@/utils/play-sessions/play-session';
import { getEndTime, getSessionDate } from '@/utils/play-sessions/session-times';
import { migrateHintsAndTendency } from './migrate-hints-and-tendency';

/** Holds the active sessions. It sorts before every month in listGroups. */
export const ACTIVE_GROUP = 'active';

/** Holds the sessions that store or replay medals. It sorts after every month in listGroups. */
export const STORED_MEDALS_GROUP = '+stored-medals';

/** `date` is YYYY-MM-DD. */
export function getMonthGroup(date: string): string {
  return date.slice(0, 7);
}

export const playSessionCollection = new RecordCollection<PlaySession>({
  name: 'play-sessions',
  scope: 'owner',
  schema: playSessionSchema,
  migrations: [migrateHintsAndTendency, convertCountsToEntries],
  isSynced: true,
  getGroups: (session) => [
    getMonthGroup(getSessionDate(session)),
    ...(session.status === 'active' ? [ACTIVE_GROUP] : []),
    ...(getStoredMedalChange(session) === 0 ? [] : [STORED_MEDALS_GROUP]),
  ],
});

/** `carriedMedals` sets both `investmentMedals` and `payout`, so the balance starts at 0. */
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

/** Adds or replaces a result that has no counter. */
export function saveResultSession(result: PlaySession): void {
  const ownerId = getAccountUser()?.id ?? null;
  void playSessionCollection.save({ ...result, ownerId, updatedAt: new Date().toISOString() });
}

export function updatePlaySession(sessionId: string, changes: Partial<PlaySession>): void {
  const session = playSessionCollection.get(sessionId);
  if (!session) return;
  const updatedSession = { ...session, ...changes, updatedAt: new Date().toISOString() };
  if (session.modelId !== null && session.modelId !== updatedSession.modelId)
    void assignEstimateModel(sessionId, session.modelId);
  void playSessionCollection.save(updatedSession);
}

export function endPlaySession(session: PlaySession, changes: Partial<PlaySession>): void {
  updatePlaySession(session.id, { ...changes, status: 'ended', endedAt: getEndTime(session, new Date()) });
}

/** Clears the settlement. If `payout` is 0, `receivedYen` is converted to medals, so the balance is kept. */
export function resumePlaySession(sessionId: string): void {
  const session = playSessionCollection.get(sessionId);
  if (!session) return;
  const { payout, receivedYen = 0, exchangeRate } = session;
  updatePlaySession(sessionId, {
    status: 'active',
    settlement: undefined,
    receivedYen: undefined,
    payout: payout || Math.round((receivedYen * exchangeRate) / 100),
  });
}

/** A member's estimates are deleted by sync, because an edit on another device can still restore the session. */
export function deletePlaySession(sessionId: string): void {
  void playSessionCollection.remove(sessionId);
  if (!getAccountUser()) void removeSessionEstimates([sessionId]);
}
