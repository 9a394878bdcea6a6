import { createPlayReport, type MachineModel } from '@rokuscope/shared';
import type { PlayReport } from '@/api/generated/client';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { createSessionSnapshot, findSnapshotError } from '@/utils/play-sessions/session-snapshot';
import { isPrivateHallId } from '../halls/hall-reference';

export type SessionReport = { modelId: string; playReport: PlayReport } & Partial<
  Pick<PlaySession, 'hallId' | 'hallName'>
>;

/** Returns undefined for a session without an estimate. A hall that is not in the directory is left out. */
export function createSessionReport(session: PlaySession, models: MachineModel[]): SessionReport | undefined {
  const { modelId, games, hallId, hallName } = session;
  const model = models.find(({ id }) => id === modelId);
  const snapshot = createSessionSnapshot(session);
  if (model?.kind !== 'slot' || games === 0 || findSnapshotError(model, snapshot)) return undefined;

  const report = { modelId: model.id, playReport: createPlayReport(model, snapshot) };
  return hallId === null || isPrivateHallId(hallId) ? report : { ...report, hallId, hallName };
}
