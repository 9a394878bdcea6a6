import { estimateCollection, type Estimate } from '@/stores/estimates/estimates';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { findOtherVersion } from '@/stores/play-sessions/session-conflicts';
import { getConflictStatus, type ConflictStatus } from '@/utils/play-sessions/conflict-status';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { sortNewestFirst } from '@/utils/sort-newest-first';
import { useRecords } from '@/hooks/use-records';

export type PlaySessionListItem = {
  session: PlaySession;
  latestEstimate: Estimate | undefined;
  conflictStatus: ConflictStatus | undefined;
  isFirstOfStatus: boolean;
};

/** Lists active sessions, then ended ones, each newest first. */
export function usePlaySessionList(): PlaySessionListItem[] {
  const sessions = sortNewestFirst(useRecords(playSessionCollection), ({ startedAt }) => startedAt);
  const oldestFirstEstimates = sortNewestFirst(
    useRecords(estimateCollection),
    ({ createdAt }) => createdAt,
  ).reverse();
  const latestEstimates = new Map(oldestFirstEstimates.map((estimate) => [estimate.sessionId, estimate]));

  return ['active', 'ended'].flatMap((status) =>
    sessions
      .filter((session) => session.status === status)
      .map((session, index) => ({
        session,
        latestEstimate: latestEstimates.get(session.id),
        conflictStatus: getConflictStatus(session, findOtherVersion(session.id)),
        isFirstOfStatus: index === 0,
      })),
  );
}
