import { calculateBalance, getTokyoDate } from '@rokuscope/shared';
import { z } from 'zod';
import { StoredValue } from '@/storage/stored-value';
import { loadOtherDayBalance } from '@/stores/balance/other-sessions';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getSessionDate } from '@/utils/play-sessions/session-times';

export type BreakOffer = { date: string; lossYen: number; limitYen: number };

/** Its scope is the device, so signing in or out does not remove the limit. */
export const lossLimitValue = new StoredValue({
  name: 'loss-limit',
  scope: 'device',
  schema: z.object({
    limitYen: z.int().positive(),
    lastDismissal: z.object({ date: z.iso.date(), lossYen: z.int(), at: z.iso.datetime() }).optional(),
  }),
});

export function setLossLimit(limitYen: number): void {
  void lossLimitValue.set({ limitYen });
}

export function removeLossLimit(): void {
  void lossLimitValue.set(undefined);
}

/**
 * Returns an offer when the day of `session` has reached the limit. A dismissed offer returns when the loss grows
 * or a later session starts. It scans every loaded session, so it must not run on a counter tap.
 */
export async function findBreakOffer(session: PlaySession): Promise<BreakOffer | undefined> {
  const limit = lossLimitValue.get();
  const date = getSessionDate(session);
  if (!limit || (session.status === 'ended' && date !== getTokyoDate(new Date()))) return undefined;

  const { limitYen, lastDismissal } = limit;
  const lossYen = -((await loadOtherDayBalance(session)) + calculateBalance(session).balanceYen);
  const isDismissed =
    lastDismissal?.date === date && lossYen <= lastDismissal.lossYen && session.startedAt <= lastDismissal.at;
  return lossYen >= limitYen && !isDismissed ? { date, lossYen, limitYen } : undefined;
}

export function dismissBreakOffer({ date, lossYen, limitYen }: BreakOffer): void {
  const lastDismissal = { date, lossYen, at: new Date().toISOString() };
  void lossLimitValue.set({ limitYen, lastDismissal });
}
