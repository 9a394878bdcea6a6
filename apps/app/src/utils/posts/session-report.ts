import { createPlayReport, type MachineModel } from '@rokuscope/shared';
import type { Estimate, PlayReport } from '@/api/generated/client';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getSessionEstimate } from '@/utils/play-sessions/session-estimate';
import { isPrivateHallId } from '../halls/hall-reference';

export type SessionReport = { modelId: string; playReport: PlayReport } & Partial<
  Pick<PlaySession, 'hallId' | 'hallName'>
>;

/** Returns undefined for a session without an estimate. A hall that is not in the directory is left out. */
export function createSessionReport(
  session: PlaySession,
  models: MachineModel[],
  storedEstimates: Estimate[] = [],
): SessionReport | undefined {
  const { modelId, games, hallId, hallName } = session;
  const model = models.find(({ id }) => id === modelId);
  if (model?.kind !== 'slot' || games === 0) return undefined;
  const estimate = getSessionEstimate(session, model, storedEstimates);
  if (!estimate) return undefined;

  const report = { modelId: model.id, playReport: createPlayReport(model, estimate.snapshot, estimate) };
  return hallId === null || isPrivateHallId(hallId) ? report : { ...report, hallId, hallName };
}
