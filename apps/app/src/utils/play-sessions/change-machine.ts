import type { Counter, SlotModel } from '@rokuscope/shared';
import { NO_HINTS } from '@/utils/estimates/session-hints';
import { getCountKey, isCustomKey, type SessionEntry } from './entries/session-entry';
import { filterCountKeys } from './entries/set-entries';
import type { PlaySession } from './play-session';

/** Removes the hint and ceiling ids from `entry`, because they are valid for one model only. */
function removeModelReferences(entry: SessionEntry): SessionEntry {
  if (entry.type === 'hit') return { ...entry, hint: undefined };
  return entry.type === 'seat' || entry.type === 'current' ? { ...entry, progress: {} } : entry;
}

/** Returns `session` without its hints and without the counts that `counters` lacks, unless `model` is its own. */
export function keepApplicableCounts(
  session: PlaySession,
  counters: Counter[],
  model: SlotModel | undefined,
): PlaySession {
  if (model?.id === session.modelId) return session;
  const keys = counters.map(getCountKey);
  const log = {
    startCounts: { ...session.startCounts, reg: keys.includes('reg') ? session.startCounts.reg : 0 },
    entries: session.entries.map(removeModelReferences),
  };
  return {
    ...session,
    ...filterCountKeys(log, (key) => keys.includes(key) || isCustomKey(key)),
    ...NO_HINTS,
  };
}

/** Counts the values that a machine change can remove: a non-zero `reg`, koyaku, hint groups and confirmations. */
export function countRecordedValues({ reg, koyaku, hintCounts, confirmations }: PlaySession): number {
  return Math.sign(reg) + Object.keys(koyaku).length + Object.keys(hintCounts).length + confirmations.length;
}
