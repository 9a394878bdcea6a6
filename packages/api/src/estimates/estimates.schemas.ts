import { EVIDENCE_STRENGTHS, HALL_TENDENCIES, MAX_GAMES, MAX_NOTE_LENGTH, VERDICTS } from '@rokuscope/shared';
import { z } from 'zod';
import { catalogIdSchema, createTextSchema, languageSchema } from '../http/common.schemas.ts';

const countSchema = z.int().min(0).max(MAX_GAMES);
const countsByKeySchema = z.record(catalogIdSchema, countSchema);
const bonusCountsSchema = z.object({ games: countSchema, big: countSchema, reg: countSchema });

export const probsSchema = z.array(z.number().min(0).max(1)).length(6);

export const verdictSchema = z.enum(VERDICTS).meta({ id: 'Verdict' });

export const evidenceStrengthSchema = z.enum(EVIDENCE_STRENGTHS).meta({ id: 'EvidenceStrength' });

export const settingsSchema = z.array(z.int().min(1).max(6)).max(6);

export const snapshotSchema = bonusCountsSchema
  .extend({
    koyaku: countsByKeySchema,
    startCounts: bonusCountsSchema.optional(),
    koyakuGames: countsByKeySchema.optional(),
    unobservedBig: countSchema.optional(),
    hintCounts: z
      .record(catalogIdSchema, countsByKeySchema)
      .optional()
      .describe('Times seen, by hint group id and option id.'),
    allowedSettings: settingsSchema.optional().describe('A confirmation that the catalogue lacks.'),
    settingHintIds: z
      .array(z.string())
      .max(0, 'was replaced by hintCounts')
      .optional()
      .meta({ deprecated: true, description: 'Must be empty, so that no hint is silently ignored.' }),
    hallTendency: z
      .enum(HALL_TENDENCIES)
      .optional()
      .describe('Default: typical for Jugglers and Hanahanas, low for other models.'),
    settingDistribution: z.array(z.number().positive()).length(6).optional(),
  })
  .meta({ id: 'PlaySessionSnapshot' });

/** Fits `machineNotes` and `hallNotes`, plus the labels that the app puts before them. */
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
    evidenceStrength: evidenceStrengthSchema,
    reasons: z.array(z.string()),
    isAdjusted: z.boolean().describe('True when the LLM weighted probs according to the notes.'),
  })
  .meta({ id: 'EstimateResponse' });

export type EstimateRequest = z.infer<typeof estimateRequestSchema>;
export type EstimateResponse = z.infer<typeof estimateResponseSchema>;
