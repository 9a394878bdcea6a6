import type { Counter, SlotModel } from '@rokuscope/shared';
import { NO_HINTS } from '@/utils/estimates/session-hints';
import type { PlaySession } from './play-session';

/** Returns the counts and hints of `session` that also exist on a machine with `counters`. */
export function keepApplicableCounts(
  session: PlaySession,
  counters: Counter[],
  model: SlotModel | undefined,
): PlaySession {
  const hasReg = counters.some(({ role }) => role === 'reg');
  const keepKnownKeys = (values: Record<string, number>): Record<string, number> =>
    Object.fromEntries(
      Object.entries(values).filter(([name]) =>
        counters.some(({ key, role }) => key === name && role === 'koyaku'),
      ),
    );
  return {
    ...session,
    reg: hasReg ? session.reg : 0,
    startCounts: { ...session.startCounts, reg: hasReg ? session.startCounts.reg : 0 },
    koyaku: keepKnownKeys(session.koyaku),
    pendingKoyaku: keepKnownKeys(session.pendingKoyaku),
    koyakuStartGames: keepKnownKeys(session.koyakuStartGames),
    ...(model?.id !== session.modelId && NO_HINTS),
  };
}

/** The number of bonus counts, koyaku and hints that hold a value. */
export function countRecordedValues({ reg, koyaku, hintCounts, confirmations }: PlaySession): number {
  return Math.sign(reg) + Object.keys(koyaku).length + Object.keys(hintCounts).length + confirmations.length;
}
