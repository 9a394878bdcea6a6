import { useSyncExternalStore } from 'react';
import {
  useGroupRecords,
  useGroups,
  useIsLoaded,
  useNewestRecords,
  useRecord,
  type NewestRecords,
} from '@/hooks/use-records';
import { estimateCollection, getEstimateGroup } from '@/stores/estimates/estimates';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { filterByPeriod, type Period } from '@/utils/balance/period';
import { isConflictCopy, type MachineSelection, type PlaySession } from '@/utils/play-sessions/play-session';
import { sortNewestFirst } from '@/utils/sort-newest-first';

const GROUPS_PER_STEP = 2;
const RECENT_GROUP_COUNT = 4;
const MAX_RECENT_MACHINES = 5;

/** `cause` is the other device's change, or 'copy' for a conflict copy that app version 1.0 stored. */
export type SessionConflict = { cause: 'edit' | 'deletion' | 'copy'; otherVersion?: PlaySession };

/** Loads a session and its estimates. */
export function usePlaySession(sessionId: string | undefined): {
  session: PlaySession | undefined;
  isLoading: boolean;
} {
  const ids = sessionId === undefined ? [] : [sessionId];
  const session = useRecord(playSessionCollection, sessionId);
  const isSessionLoaded = useIsLoaded(playSessionCollection, { ids });
  const areEstimatesLoaded = useIsLoaded(estimateCollection, { groups: ids.map(getEstimateGroup) });
  const isLoading = !isSessionLoaded || !areEstimatesLoaded;
  return { session: isLoading ? undefined : session, isLoading };
}

/** Lists the active sessions and those of the newest months, newest first. */
export function usePlaySessionList(): NewestRecords<PlaySession> {
  const { records, loadMore } = useNewestRecords(playSessionCollection, GROUPS_PER_STEP);
  return { records: records && sortNewestFirst(records, ({ startedAt }) => startedAt), loadMore };
}

/** Returns the sessions that count in the totals of `period`, or undefined while they are loading. */
export function usePeriodSessions(period: Period): PlaySession[] | undefined {
  const groupPrefix = { month: period.yearMonth, year: period.yearMonth.slice(0, 4), all: '' }[period.unit];
  const groups = useGroups(playSessionCollection).filter((group) => group.startsWith(groupPrefix));
  const sessions = useGroupRecords(playSessionCollection, groups);
  return sessions && filterByPeriod(sessions, period);
}

/** Returns the sessions of the last months played, newest first, or undefined while they are loading. */
export function useRecentSessions(): PlaySession[] | undefined {
  const { records } = useNewestRecords(playSessionCollection, RECENT_GROUP_COUNT);
  return records && sortNewestFirst(records, ({ startedAt }) => startedAt);
}

export function useRecentMachines(): MachineSelection[] {
  const sessions = useRecentSessions()?.filter(({ modelName }) => modelName !== '') ?? [];
  const machines = new Map(
    sessions.map(({ modelId, modelName, machineKind }) => [
      modelId ?? `${machineKind}:${modelName}`,
      { modelId, modelName, machineKind },
    ]),
  );
  return [...machines.values()].slice(0, MAX_RECENT_MACHINES);
}

export function useSessionConflict(session: PlaySession): SessionConflict | undefined {
  const conflict = useSyncExternalStore(
    playSessionCollection.subscribe,
    () => playSessionCollection.getEntry(session.id)?.conflict,
  );
  if (conflict) return conflict.data ? { cause: 'edit', otherVersion: conflict.data } : { cause: 'deletion' };
  return isConflictCopy(session) ? { cause: 'copy' } : undefined;
}
