import { SYNC_BATCH_SIZE } from '@rokuscope/shared';
import { z } from 'zod';

const MAX_DOCUMENT_DEPTH = 16;

/** Depth is limited because JSON.stringify overflows the stack on a deeply nested value. */
function isWithinDepth(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return depth > 0 && Object.values(value).every((child) => isWithinDepth(child, depth - 1));
}

const counterSchema = z.int32().min(0);

const contentShape = {
  id: z.uuid().lowercase(),
  formatVersion: counterSchema,
  data: z
    .record(z.string(), z.unknown())
    .refine(
      (data) => isWithinDepth(data, MAX_DOCUMENT_DEPTH),
      `must nest at most ${MAX_DOCUMENT_DEPTH} levels`,
    )
    .nullable()
    .describe('The record as the device stores it; null when it is deleted.'),
};

export const syncChangeSchema = z
  .object({
    ...contentShape,
    baseRevision: counterSchema.describe('The revision that the device edited; 0 for a new record.'),
    changeId: z
      .uuid()
      .lowercase()
      .describe('Stays the same until the device has received a result for the record.'),
    attempt: counterSchema.describe('Increases whenever the data of changeId changes. A retry repeats it.'),
  })
  .meta({ id: 'SyncChange' });

export const syncRecordSchema = z
  .object({ ...contentShape, revision: counterSchema })
  .meta({ id: 'SyncRecord' });

export const syncChangesSchema = z
  .array(syncChangeSchema)
  .max(SYNC_BATCH_SIZE)
  .refine((changes) => new Set(changes.map(({ id }) => id)).size === changes.length, 'must not repeat an id');

export const uploadResultSchema = z
  .object({
    accepted: z.array(z.object({ id: z.uuid(), revision: counterSchema })),
    conflicts: z
      .array(syncRecordSchema)
      .describe('The stored version of each record whose change was stale.'),
    supersededIds: z
      .array(z.uuid())
      .describe(
        'The conflicts whose change was stored by an earlier request, before another device replaced it.',
      ),
    rejectedIds: z
      .array(z.uuid())
      .describe('Invalid or oversized records, and those beyond the storage quota.'),
  })
  .meta({ id: 'UploadResult' });

export const syncRequestSchema = z
  .object({
    cursor: counterSchema.describe('nextCursor of the previous response; 0 downloads everything.'),
    changes: syncChangesSchema,
  })
  .meta({ id: 'SyncRequest' });

export const syncResponseSchema = z
  .object({
    upload: uploadResultSchema,
    items: z.array(syncRecordSchema).describe('Records changed since cursor, except those of this upload.'),
    nextCursor: counterSchema,
    hasMore: z.boolean(),
  })
  .meta({ id: 'SyncResponse' });

export type SyncChange = z.infer<typeof syncChangeSchema>;
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
