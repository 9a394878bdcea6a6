import { HALL_TENDENCIES, MAX_GAMES, MAX_NOTE_LENGTH, VERDICTS } from '@rokuscope/shared';
import { z } from 'zod';
import { catalogIdSchema, createTextSchema, languageSchema } from '../http/common.schemas.ts';

const countSchema = z.int().min(0).max(MAX_GAMES);
const countsByKeySchema = z.record(catalogIdSchema, countSchema);
const bonusCountsSchema = z.object({ games: countSchema, big: countSchema, reg: countSchema });

export const probsSchema = z.array(z.number().min(0).max(1)).length(6);

export const verdictSchema = z.enum(VERDICTS).meta({ id: 'Verdict' });

export const snapshotSchema = bonusCountsSchema
  .extend({
    koyaku: countsByKeySchema,
    startCounts: bonusCountsSchema.optional(),
    koyakuGames: countsByKeySchema.optional(),
    unobservedBig: countSchema.optional(),
    settingHintIds: z.array(catalogIdSchema).max(50).optional(),
    hallTendency: z.enum(HALL_TENDENCIES).optional(),
    settingDistribution: z.array(z.number().positive()).length(6).optional(),
  })
  .meta({ id: 'PlaySessionSnapshot' });

/** Both of a play session's notes, with their labels. */
const MAX_COMBINED_NOTES_LENGTH = 2 * MAX_NOTE_LENGTH + 100;

export const estimateRequestSchema = z
  .object({
    modelId: catalogIdSchema,
    snapshot: snapshotSchema,
    localPrior: probsSchema.describe('The likelihood computed on the device. The server recomputes it.'),
    notes: createTextSchema(0, MAX_COMBINED_NOTES_LENGTH).optional(),
    lang: languageSchema,
  })
  .meta({ id: 'EstimateRequest' });

export const estimateResponseSchema = z
  .object({
    probs: probsSchema,
    verdict: verdictSchema,
    expectedPayoutRate: z.number(),
    reasons: z.array(z.string()),
    isAdjusted: z.boolean().describe('True when the LLM weighted probs according to the notes.'),
  })
  .meta({ id: 'EstimateResponse' });

export type EstimateRequest = z.infer<typeof estimateRequestSchema>;
export type EstimateResponse = z.infer<typeof estimateResponseSchema>;
