import { REACH_JUDGEMENTS } from '@rokuscope/shared';
import { z } from 'zod';
import { probsSchema, verdictSchema } from '../estimates/estimates.schemas.ts';
import type { RecordKind } from '../sync/plan-upload.ts';
import { syncChangesSchema, uploadResultSchema } from '../sync/sync.schemas.ts';

const countSchema = z.int().min(0);

export const PLAY_SESSION_KIND: RecordKind = {
  name: 'play_session',
  maxBytes: 500_000,
  schema: z.object({
    modelId: z.string().nullable(),
    hallId: z.string().nullable(),
    status: z.enum(['active', 'ended']),
    startedAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    games: countSchema,
    big: countSchema,
    reg: countSchema,
    koyaku: z.record(z.string(), countSchema),
    investment: countSchema,
    payout: countSchema,
  }),
};

export const ESTIMATE_KIND: RecordKind = {
  name: 'estimate',
  maxBytes: 50_000,
  schema: z.object({
    sessionId: z.uuid(),
    createdAt: z.iso.datetime(),
    probs: probsSchema,
    verdict: verdictSchema,
    reasons: z.array(z.string()),
    reachJudgement: z.enum(REACH_JUDGEMENTS).nullable(),
    reachReason: z.string().nullish(),
  }),
};

export const importRequestSchema = z
  .object({ sessions: syncChangesSchema, estimates: syncChangesSchema })
  .meta({ id: 'PlaySessionImportRequest' });

export const importResponseSchema = z
  .object({ sessions: uploadResultSchema, estimates: uploadResultSchema })
  .meta({ id: 'PlaySessionImportResponse' });

export type ImportRequest = z.infer<typeof importRequestSchema>;
export type ImportResponse = z.infer<typeof importResponseSchema>;
