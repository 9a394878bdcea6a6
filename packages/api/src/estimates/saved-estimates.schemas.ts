import { HALL_TENDENCIES, REACH_JUDGEMENTS } from '@rokuscope/shared';
import { z } from 'zod';
import { createSyncOpenApiSchemas } from '../sync/sync-openapi.schemas.ts';
import type { RecordKind } from '../sync/plan-upload.ts';
import { probsSchema, settingsSchema, verdictSchema } from './estimates.schemas.ts';

const countSchema = z.int().min(0);
const countsByKeySchema = z.record(z.string(), countSchema);
const bonusCountsSchema = z.object({ games: countSchema, big: countSchema, reg: countSchema });

/** Like snapshotSchema without its upper bounds, because the app validates its stored estimates with this schema. */
const savedSnapshotSchema = bonusCountsSchema
  .extend({
    koyaku: countsByKeySchema,
    startCounts: bonusCountsSchema.optional(),
    koyakuGames: countsByKeySchema.optional(),
    unobservedBig: countSchema.optional(),
    hintCounts: z.record(z.string(), countsByKeySchema).optional(),
    allowedSettings: settingsSchema.optional(),
    settingHintIds: z.array(z.string()).optional().describe('The hints of an estimate from app version 1.0.'),
    hallTendency: z.enum(HALL_TENDENCIES).optional(),
    settingDistribution: z.array(z.number().positive()).length(6).optional(),
    fittedDayCount: countSchema.optional().describe('Labels settingDistribution; no input of the estimate.'),
    isForecast: z.boolean().optional().describe("Labels settingDistribution as one unit's forecast."),
  })
  .meta({ id: 'LabelledSnapshot' });

const estimateSchema = z
  .object({
    id: z.string(),
    sessionId: z.string(),
    modelId: z
      .string()
      .optional()
      .describe("Absent in an estimate from app version 1.0: the session's model."),
    createdAt: z.iso.datetime(),
    snapshot: savedSnapshotSchema,
    probs: z.array(z.number()).length(6),
    verdict: verdictSchema,
    reasons: z.array(z.string()).describe("The AI's reasons; empty until it has answered."),
    isAdjusted: z.boolean(),
    photoUrl: z.string().nullable().describe('A file name on the device that attached it; null elsewhere.'),
    reachJudgement: z.enum(REACH_JUDGEMENTS).nullable(),
    reachReason: z.string().nullable(),
  })
  .meta({ id: 'Estimate' });

export const ESTIMATE_SYNC = createSyncOpenApiSchemas(estimateSchema);

export const ESTIMATE_KIND: RecordKind = {
  name: 'estimate',
  maxBytes: 50_000,
  schema: estimateSchema
    .pick({ createdAt: true, verdict: true, reasons: true, reachJudgement: true })
    .extend({ sessionId: z.uuid(), probs: probsSchema, reachReason: z.string().nullish() }),
};
