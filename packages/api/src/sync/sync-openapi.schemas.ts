import { SYNC_BATCH_SIZE } from '@rokuscope/shared';
import { z } from 'zod';
import {
  syncChangeSchema,
  syncRecordSchema,
  syncRequestSchema,
  syncResponseSchema,
  uploadResultSchema,
} from './sync.schemas.ts';

/** The app generates validators for the records of the routes with this OpenAPI tag. */
export const SYNC_TAG = 'Sync';

type SyncOpenApiSchemas = Record<'changes' | 'upload' | 'request' | 'response', z.ZodType>;

/**
 * Returns the OpenAPI schemas of a sync route whose records have `recordSchema` in the current format version.
 * Requests and responses are parsed with the generic schemas, because they can hold other format versions too.
 */
export function createSyncOpenApiSchemas(recordSchema: z.ZodType): SyncOpenApiSchemas {
  const name = recordSchema.meta()?.id;
  const data = recordSchema.nullable();
  const changes = z
    .array(syncChangeSchema.extend({ data }).meta({ id: `${name}Change` }))
    .max(SYNC_BATCH_SIZE);
  const records = z.array(syncRecordSchema.extend({ data }).meta({ id: `${name}Record` }));
  const upload = uploadResultSchema.extend({ conflicts: records }).meta({ id: `${name}UploadResult` });
  return {
    changes,
    upload,
    request: syncRequestSchema.extend({ changes }).meta({ id: `${name}SyncRequest` }),
    response: syncResponseSchema.extend({ upload, items: records }).meta({ id: `${name}SyncResponse` }),
  };
}
