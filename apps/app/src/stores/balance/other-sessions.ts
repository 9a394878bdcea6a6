import {
  getMonthGroup,
  playSessionCollection,
  STORED_MEDALS_GROUP,
} from '@/stores/play-sessions/play-sessions';
import { filterByDate } from '@/utils/balance/period';
import { getStoredMedalCount, listStoredMedals } from '@/utils/balance/stored-medals';
import { calculateTotals } from '@/utils/balance/totals';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getSessionDate } from '@/utils/play-sessions/session-times';
import { medalAdjustmentCollection } from './stored-medals';

// These functions scan every loaded session, so they must not run on a counter tap.

/** Omits `session` and, when it is a conflict copy, its origin, so that the two are not both counted. */
async function loadOtherSessions(session: PlaySession, group: string): Promise<PlaySession[]> {
  await playSessionCollection.load({ groups: [group] });
  return playSessionCollection
    .listLoaded()
    .filter(({ id }) => id !== session.id && id !== session.conflictOriginId);
}

/** Returns the balance of `session`'s day, without `session` itself. */
export async function loadOtherDayBalance(session: PlaySession): Promise<number> {
  const date = getSessionDate(session);
  return calculateTotals(filterByDate(await loadOtherSessions(session, getMonthGroup(date)), date))
    .balanceYen;
}

/** Returns the stored medals at `session`'s hall and rate, without `session` itself. */
export async function loadOtherStoredMedals(session: PlaySession): Promise<number> {
  const sessions = await loadOtherSessions(session, STORED_MEDALS_GROUP);
  return getStoredMedalCount(listStoredMedals(sessions, medalAdjustmentCollection.listLoaded()), session);
}
