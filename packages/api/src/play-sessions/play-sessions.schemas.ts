import { HALL_TENDENCIES } from '@rokuscope/shared';
import { z } from 'zod';
import { MONEY_FIELDS } from '../balance/balance.schemas.ts';
import { settingsSchema } from '../estimates/estimates.schemas.ts';
import { ESTIMATE_SYNC } from '../estimates/saved-estimates.schemas.ts';
import { createSyncOpenApiSchemas } from '../sync/sync-openapi.schemas.ts';
import type { RecordKind } from '../sync/plan-upload.ts';
import { syncChangesSchema, uploadResultSchema } from '../sync/sync.schemas.ts';
import { sessionEntrySchema } from './session-entries.schemas.ts';

const countSchema = z.int().min(0);
const countsByKeySchema = z.record(z.string(), countSchema);
const bonusCountsSchema = z.object({ games: countSchema, big: countSchema, reg: countSchema });

const playSessionSchema = z
  .object({
    id: z.string(),
    ownerId: z.string().nullable(),
    status: z.enum(['active', 'ended']),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime().nullable(),
    updatedAt: z.iso.datetime(),

    modelId: z.string().nullable().describe('Null for a machine outside the catalogue.'),
    modelName: z.string(),
    machineKind: z.enum(['slot', 'pachinko']),
    hallId: z.string().nullable(),
    hallName: z.string().nullable(),
    unit: countSchema.nullable(),
    hallTendency: z.enum(HALL_TENDENCIES).optional().describe("Absent: the model's default."),
    fittedDistribution: z
      .object({
        shares: z.array(z.number().positive()).length(6),
        dayCount: countSchema,
        isForecast: z.boolean().optional(),
      })
      .nullable()
      .describe("A setting distribution fitted from the hall's data. It overrides hallTendency."),

    startCounts: bonusCountsSchema,
    entries: z
      .array(sessionEntrySchema)
      .describe('What the player entered, oldest first. games, big, reg and koyaku are derived from it.'),
    ...bonusCountsSchema.shape,
    koyaku: countsByKeySchema,
    customCounters: z.array(z.object({ key: z.string(), name: z.string() })).optional(),
    isSettingChanged: z.boolean().optional().describe('The first ceilings of the day are shortened.'),
    hintCounts: z.record(z.string(), countsByKeySchema).describe('By hint group id and option id.'),
    confirmations: z.array(settingsSchema).describe('The settings that each player-entered hint allows.'),

    ...MONEY_FIELDS,

    machineNotes: z.string(),
    hallNotes: z.string(),
    conflictOriginId: z
      .string()
      .optional()
      .describe('Marks an unresolved conflict copy that app version 1.0 made. It counts in no total.'),
  })
  .meta({ id: 'PlaySession' });

export const PLAY_SESSION_SYNC = createSyncOpenApiSchemas(playSessionSchema);

export const PLAY_SESSION_KIND: RecordKind = {
  name: 'play_session',
  maxBytes: 500_000,
  schema: playSessionSchema.pick({
    modelId: true,
    hallId: true,
    status: true,
    startedAt: true,
    updatedAt: true,
    games: true,
    big: true,
    reg: true,
    koyaku: true,
    investment: true,
    payout: true,
  }),
};

export const importRequestSchema = z.object({ sessions: syncChangesSchema, estimates: syncChangesSchema });

export const importResponseSchema = z.object({ sessions: uploadResultSchema, estimates: uploadResultSchema });

export const PLAY_SESSION_IMPORT = {
  request: z
    .object({ sessions: PLAY_SESSION_SYNC.changes, estimates: ESTIMATE_SYNC.changes })
    .meta({ id: 'PlaySessionImportRequest' }),
  response: z
    .object({ sessions: PLAY_SESSION_SYNC.upload, estimates: ESTIMATE_SYNC.upload })
    .meta({ id: 'PlaySessionImportResponse' }),
};

export type ImportRequest = z.infer<typeof importRequestSchema>;
export type ImportResponse = z.infer<typeof importResponseSchema>;
