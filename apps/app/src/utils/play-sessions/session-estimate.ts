import type { SlotModel } from '@rokuscope/shared';
import type { Estimate } from '@/api/generated/client';
import { applyStoredResult, type DisplayedEstimate } from '@/utils/estimates/displayed-estimate';
import { sortNewestFirst } from '@/utils/sort-newest-first';
import type { PlaySession } from './play-session';
import { createSessionSnapshot, estimateIfValid, isSameSnapshot } from './session-snapshot';

type EstimateInput = Pick<Estimate, 'sessionId' | 'modelId' | 'snapshot'>;

function hasSameInput(estimate: EstimateInput, { sessionId, modelId, snapshot }: EstimateInput): boolean {
  return (
    estimate.sessionId === sessionId &&
    estimate.modelId === modelId &&
    // Comparing games first avoids serialising every stored snapshot on each counter tap.
    estimate.snapshot.games === snapshot.games &&
    isSameSnapshot(estimate.snapshot, snapshot)
  );
}

export function findNewestEstimate(estimates: Estimate[], input: EstimateInput): Estimate | undefined {
  const matches = estimates.filter((estimate) => hasSameInput(estimate, input));
  return sortNewestFirst(matches, ({ createdAt }) => createdAt)[0];
}

/**
 * Returns a session's current estimate, or undefined while its counts or hints are inconsistent. An AI adjustment
 * in `storedEstimates` applies until the session's input changes.
 */
export function getSessionEstimate(
  session: PlaySession,
  model: SlotModel,
  storedEstimates: Estimate[],
): DisplayedEstimate | undefined {
  const snapshot = createSessionSnapshot(session);
  const estimate = estimateIfValid(model, snapshot);
  if (!estimate) return undefined;

  const stored = findNewestEstimate(storedEstimates, { sessionId: session.id, modelId: model.id, snapshot });
  return stored ? applyStoredResult(model, estimate, stored) : { ...estimate, snapshot, isAdjusted: false };
}
