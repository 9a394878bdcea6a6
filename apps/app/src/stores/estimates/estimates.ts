import { estimateSettings, REACH_JUDGEMENTS, VERDICTS, type SlotModel } from '@rokuscope/shared';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { snapshotSchema, type LabelledSnapshot } from '@/utils/play-sessions/play-session';
import { isSameSnapshot } from '@/utils/play-sessions/session-snapshot';
import { RecordCollection } from '@/storage/record-collection';

const estimateSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  createdAt: z.iso.datetime(),
  snapshot: snapshotSchema,
  probs: z.array(z.number()).length(6),
  verdict: z.enum(VERDICTS),
  /** The AI's reasons; empty until it has answered. */
  reasons: z.array(z.string()),
  isAdjusted: z.boolean(),
  /** A file name of the files adapter. The file exists only on the device that attached it. */
  photoUrl: z.string().nullable(),
  reachJudgement: z.enum(REACH_JUDGEMENTS).nullable(),
  reachReason: z.string().nullable(),
});

export type Estimate = z.infer<typeof estimateSchema>;

export const estimateCollection = new RecordCollection({
  name: 'estimates',
  scope: 'owner',
  schema: estimateSchema,
  getFileNames: ({ photoUrl }) => (photoUrl ? [photoUrl] : []),
});

/** Returns the stored estimate of a valid `snapshot`, or stores the on-device one. The AI's answer updates it. */
export function getOrCreateEstimate(
  sessionId: string,
  model: SlotModel,
  snapshot: LabelledSnapshot,
): Estimate {
  const stored = estimateCollection
    .getAll()
    .find((estimate) => estimate.sessionId === sessionId && isSameSnapshot(estimate.snapshot, snapshot));
  if (stored) return stored;

  const { probs, verdict } = estimateSettings(model, snapshot);
  const estimate: Estimate = {
    id: randomUUID(),
    sessionId,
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

/** Returns the id of the estimate that holds `photo`: a copy of `estimate` when that already has one. */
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

export function removeSessionEstimates(sessionId: string): void {
  for (const estimate of estimateCollection.getAll()) {
    if (estimate.sessionId === sessionId) void estimateCollection.remove(estimate.id);
  }
}
