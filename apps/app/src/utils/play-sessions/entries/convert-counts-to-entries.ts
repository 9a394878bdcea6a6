import type { BonusCounts } from '@rokuscope/shared';
import { filterValues, type SessionEntry } from './session-entry';

type Totals = BonusCounts & { koyaku: Record<string, number> };

type SessionWithoutEntries = Totals & {
  startCounts: BonusCounts;
  pendingKoyaku: Record<string, number>;
  koyakuStartGames: Record<string, number>;
  unobservedBig?: number;
  checkpoints: Totals[];
};

/** The only counter with trialsPerBig in the catalogue of app version 1.0. */
const IN_BIG_KEY = 'bigWatermelon';

/** Format migration: replaces the counting state with entries that give the same rates, pending taps and trend. */
export function convertCountsToEntries({
  pendingKoyaku,
  koyakuStartGames,
  unobservedBig,
  checkpoints,
  ...session
}: SessionWithoutEntries): unknown {
  const { startCounts, koyaku } = session;
  const entries: SessionEntry[] = [];
  for (const [key, start] of Object.entries(koyakuStartGames)) {
    if (key in koyaku && start > startCounts.games)
      entries.push({ type: 'range', key, unit: 'games', start });
  }
  if (IN_BIG_KEY in koyaku && unobservedBig !== undefined)
    entries.push({ type: 'range', key: IN_BIG_KEY, unit: 'big', start: unobservedBig });

  const deferred = filterValues(pendingKoyaku, (key, tapCount) => key in koyaku && tapCount > 0);
  const confirmedKoyaku = Object.fromEntries(
    Object.entries(koyaku).map(([key, count]) => [key, count - (deferred[key] ?? 0)]),
  );
  const trendPoints = checkpoints.filter(({ games }) => games > startCounts.games && games <= session.games);
  const previousTotals: Record<string, number> = { ...startCounts };
  for (const { games, big, reg, koyaku: counts } of [
    ...trendPoints,
    { ...session, koyaku: confirmedKoyaku },
  ]) {
    const totals = { games, big, reg, ...filterValues(counts, (key) => key in koyaku) };
    const values = filterValues(totals, (key, value) => value !== previousTotals[key]);
    if (Object.keys(values).length > 0) entries.push({ type: 'totals', values });
    Object.assign(previousTotals, values);
  }

  if (Object.keys(deferred).length > 0) entries.push({ type: 'taps', deferred, immediate: {} });
  return { ...session, entries };
}
