import { EVIDENCE_STRENGTHS, PLAY_REPORT_BASES, POST_TAGS, VERDICTS } from '@rokuscope/shared';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { LabelledSnapshot as snapshotSchema } from '@/api/generated/schemas';
import { RecordCollection } from '@/storage/record-collection';
import { migratePlayReport } from './migrate-play-report';

const playReportSchema = snapshotSchema.pick({ games: true, big: true, reg: true }).extend({
  probs: z.array(z.number()).length(6),
  verdict: z.enum(VERDICTS),
  basis: z.enum(PLAY_REPORT_BASES),
  evidenceStrength: z.enum(EVIDENCE_STRENGTHS).optional(),
});

const draftSchema = z.object({
  /** Becomes the post's id, so a retry cannot post twice. */
  id: z.string(),
  text: z.string(),
  /** File names in the document directory. */
  photosLocal: z.array(z.string()),
  /** The URL of each completed upload, by file name. */
  photoUrls: z.record(z.string(), z.string()),
  hallId: z.string().nullable(),
  hallName: z.string().nullable(),
  modelId: z.string().nullable(),
  tag: z.enum(POST_TAGS),
  playReport: playReportSchema.nullable(),
  /** Sent only while the tag is lottery. */
  lottery: z.object({ drawnNumber: z.int().nullable(), entrantCount: z.int().nullable() }).optional(),
  /** True from the start of POST /posts until the app knows whether the post exists. */
  isUnconfirmed: z.boolean().optional(),
  updatedAt: z.iso.datetime(),
});

export type Draft = z.infer<typeof draftSchema>;

export const draftCollection = new RecordCollection({
  name: 'drafts',
  scope: 'owner',
  schema: draftSchema,
  migrations: [migratePlayReport],
  getFileNames: (draft) => draft.photosLocal,
});

/** Returns a new draft without storing it. saveDraft stores it. */
export function createDraft({
  id = randomUUID(),
  hallId = null,
  hallName = null,
  modelId = null,
  tag = 'other',
  playReport = null,
}: Partial<Draft>): Draft {
  return {
    id,
    text: '',
    photosLocal: [],
    photoUrls: {},
    hallId,
    hallName,
    modelId,
    tag,
    playReport,
    updatedAt: new Date().toISOString(),
  };
}

export function getCurrentDraft(draft: Draft): Draft {
  return draftCollection.get(draft.id) ?? draft;
}

/** Resolves to false when the write to storage failed. */
export function saveDraft(draft: Draft, changes?: Partial<Draft>): Promise<boolean> {
  return draftCollection.save({ ...getCurrentDraft(draft), ...changes, updatedAt: new Date().toISOString() });
}

/** Does nothing when the draft was removed, or its owner has signed out. */
export async function updateStoredDraft(draftId: string, changes: Partial<Draft>): Promise<void> {
  const draft = draftCollection.get(draftId);
  if (draft) await saveDraft(draft, changes);
}

export function hasDraftContent({ text, photosLocal, playReport, lottery }: Draft): boolean {
  return text.trim() !== '' || photosLocal.length > 0 || playReport !== null || lottery !== undefined;
}
