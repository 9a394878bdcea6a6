import { usePeriodSessions } from '@/hooks/play-sessions/use-play-sessions';
import { ALL_TIME } from '@/utils/balance/period';
import type { StoredMedals } from '@/utils/balance/stored-medals';
import { calculateTotals, type BalanceTotals } from '@/utils/balance/totals';
import { useStoredMedals } from './use-stored-medals';

type HallResults = { totals: BalanceTotals; storedMedals: StoredMedals[] };

/** Loads every session, and returns undefined until then. */
export function useHallResults(hallId: string): HallResults | undefined {
  const sessions = usePeriodSessions(ALL_TIME);
  const storedMedals = useStoredMedals();
  if (!sessions || !storedMedals) return undefined;
  return {
    totals: calculateTotals(sessions.filter((session) => session.hallId === hallId)),
    storedMedals: storedMedals.filter((balance) => balance.hallId === hallId),
  };
}
