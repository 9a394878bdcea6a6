import { estimateSettings, type SlotModel } from '@rokuscope/shared';
import { randomUUID } from 'expo-crypto';
import type { Estimate } from '@/api/generated/client';
import { Estimate as estimateSchema } from '@/api/generated/schemas';
import { RecordCollection } from '@/storage/record-collection';
import type { LabelledSnapshot } from '@/utils/play-sessions/play-session';
import { findNewestEstimate } from '@/utils/play-sessions/session-estimate';

export type { Estimate };

/** Uses a prefix of `sessionId` to keep the index small. Sessions can share a group, so callers must filter by id. */
export function getEstimateGroup(sessionId: string): string {
  return sessionId.slice(0, 6);
}

export const estimateCollection = new RecordCollection<Estimate>({
  name: 'estimates',
  scope: 'owner',
  schema: estimateSchema,
  isSynced: true,
  deviceOnlyFields: { photoUrl: null },
  getGroups: ({ sessionId }) => [getEstimateGroup(sessionId)],
  getFileNames: ({ photoUrl }) => (photoUrl ? [photoUrl] : []),
});

/**
 * Returns the newest estimate of `model` and a valid `snapshot`, or stores the on-device one. The session's
 * estimates must be loaded, which usePlaySession does.
 */
export function getOrCreateEstimate(
  sessionId: string,
  model: SlotModel,
  snapshot: LabelledSnapshot,
): Estimate {
  const stored = findNewestEstimate(estimateCollection.listLoaded(), {
    sessionId,
    modelId: model.id,
    snapshot,
  });
  if (stored) return stored;

  const { probs, verdict } = estimateSettings(model, snapshot);
  const estimate: Estimate = {
    id: randomUUID(),
    sessionId,
    modelId: model.id,
    createdAt: new Date().toISOString(),
    snapshot,
    probs,
    verdict,
    reasons: [],
    isAdjusted: false,
    photoUrl: null,
    reachJudgement: null,
    reachReason: null,
  };
  void estimateCollection.save(estimate);
  return estimate;
}

export function updateEstimate(estimateId: string, changes: Partial<Estimate>): void {
  const estimate = estimateCollection.get(estimateId);
  if (estimate) void estimateCollection.save({ ...estimate, ...changes });
}

/** Saves `photo` in `estimate`, or in a copy when `estimate` already has a photo. Returns the saved estimate's id. */
export function attachReelPhoto(
  estimate: Estimate,
  photo: Pick<Estimate, 'photoUrl' | 'reachJudgement' | 'reachReason'>,
): string {
  const { id, createdAt } = estimate.reachJudgement
    ? { id: randomUUID(), createdAt: new Date().toISOString() }
    : estimate;
  void estimateCollection.save({ ...estimate, ...photo, id, createdAt });
  return id;
}

export async function loadSessionEstimates(sessionIds: string[]): Promise<Estimate[]> {
  await estimateCollection.load({ groups: sessionIds.map(getEstimateGroup) });
  const selectedIds = new Set(sessionIds);
  return estimateCollection.listLoaded().filter(({ sessionId }) => selectedIds.has(sessionId));
}

/**
 * Sets `modelId` on the session's estimates that lack one (app version 1.0), so that they keep their model when the
 * session's model changes.
 */
export async function assignEstimateModel(sessionId: string, modelId: string): Promise<void> {
  for (const estimate of await loadSessionEstimates([sessionId])) {
    if (estimate.modelId === undefined) updateEstimate(estimate.id, { modelId });
  }
}

export async function removeSessionEstimates(sessionIds: string[]): Promise<void> {
  for (const { id } of await loadSessionEstimates(sessionIds)) void estimateCollection.remove(id);
}
