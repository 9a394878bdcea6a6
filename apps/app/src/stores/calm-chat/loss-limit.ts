import { getTokyoDate } from '@rokuscope/shared';
import { z } from 'zod';
import { getSessionDate } from '@/utils/balance/period';
import { calculateDailyLoss } from '@/utils/balance/totals';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { RecordCollection } from '@/storage/record-collection';

export const LOSS_LIMIT_ID = 'daily';

export type BreakOffer = { date: string; lossYen: number; limitYen: number };

/** Holds at most one record. Its scope is the device, so signing in or out does not remove the limit. */
export const lossLimitCollection = new RecordCollection({
  name: 'loss-limit',
  scope: 'device',
  schema: z.object({
    id: z.string(),
    limitYen: z.int().positive(),
    lastDismissal: z.object({ date: z.iso.date(), lossYen: z.int(), at: z.iso.datetime() }).optional(),
  }),
});

export function setLossLimit(limitYen: number): void {
  void lossLimitCollection.save({ id: LOSS_LIMIT_ID, limitYen });
}

export function removeLossLimit(): void {
  void lossLimitCollection.remove(LOSS_LIMIT_ID);
}

/**
 * Returns an offer when the day of `session` has reached the limit. A dismissed offer returns when the loss grows
 * or a later session starts. It scans every stored session, so it must not run on a counter tap.
 */
export function findBreakOffer(session: PlaySession): BreakOffer | undefined {
  const limit = lossLimitCollection.get(LOSS_LIMIT_ID);
  const date = getSessionDate(session);
  if (!limit || (session.status === 'ended' && date !== getTokyoDate(new Date()))) return undefined;

  const { limitYen, lastDismissal } = limit;
  // On a conflict copy, the player's current amounts count in place of its origin's.
  const otherSessions = playSessionCollection
    .getAll()
    .filter(({ id }) => id !== session.id && id !== session.conflictOriginId);
  const lossYen = calculateDailyLoss([...otherSessions, { ...session, conflictOriginId: undefined }], date);
  const isDismissed =
    lastDismissal?.date === date && lossYen <= lastDismissal.lossYen && session.startedAt <= lastDismissal.at;
  return lossYen >= limitYen && !isDismissed ? { date, lossYen, limitYen } : undefined;
}

export function dismissBreakOffer({ date, lossYen, limitYen }: BreakOffer): void {
  const lastDismissal = { date, lossYen, at: new Date().toISOString() };
  void lossLimitCollection.save({ id: LOSS_LIMIT_ID, limitYen, lastDismissal });
}
