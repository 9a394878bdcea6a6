import {
  DIFF_QUALITIES,
  isPlayed,
  MAX_BONUS_COUNT,
  MAX_DIFF,
  MAX_GAMES,
  MAX_HALL_MODEL_NAME_LENGTH,
  MAX_HALL_MODELS,
  MAX_HALL_ROWS,
  MAX_UNIT_NUMBER,
  MIN_PLAYED_ROWS,
} from '@rokuscope/shared';
import { z } from 'zod';
import { catalogIdSchema, createTextSchema, languageSchema } from '../http/common.schemas.ts';

export const unitSchema = z.int().min(0).max(MAX_UNIT_NUMBER);
export const gamesSchema = z.int().min(0).max(MAX_GAMES);
export const diffSchema = z.int().min(-MAX_DIFF).max(MAX_DIFF).nullable();
export const bonusCountSchema = z.int().min(0).max(MAX_BONUS_COUNT);
const modelNameSchema = createTextSchema(0, MAX_HALL_MODEL_NAME_LENGTH);

const rowSchema = z
  .object({
    unit: unitSchema,
    modelId: catalogIdSchema.describe('A catalogue id, or a key of unlistedModelNames.'),
    games: gamesSchema,
    diff: diffSchema,
    big: bonusCountSchema.optional(),
    reg: bonusCountSchema.optional(),
  })
  .meta({ id: 'HallAnalysisRow' });

export const hallAnalysisRequestSchema = z
  .object({
    rows: z
      .array(rowSchema)
      .max(MAX_HALL_ROWS)
      .refine(
        (rows) => rows.filter(isPlayed).length >= MIN_PLAYED_ROWS,
        `must have at least ${MIN_PLAYED_ROWS} rows with games above 0`,
      )
      .refine((rows) => new Set(rows.map(({ unit }) => unit)).size === rows.length, 'must not repeat a unit')
      .refine(
        (rows) => new Set(rows.map(({ modelId }) => modelId)).size <= MAX_HALL_MODELS,
        `must have at most ${MAX_HALL_MODELS} distinct modelId values`,
      ),
    unlistedModelNames: z
      .record(catalogIdSchema, modelNameSchema)
      .optional()
      .describe('Names of models outside the catalogue, by the modelId that rows use for them.'),
    lang: languageSchema,
  })
  .meta({ id: 'HallAnalysisRequest' });

const rankedModelSchema = z
  .object({
    modelId: z.string().nullable().describe('Null for a model outside the catalogue.'),
    modelName: z.string(),
    score: z.number().nullable().describe('mean(diff ÷ games × 1000); null when the diffs are unusable.'),
    payoutRate: z.number().nullable(),
    unitCount: z.int(),
    winCount: z.int().nullable(),
    isSmallSample: z.boolean(),
    isLikelyHigh: z.boolean(),
  })
  .meta({ id: 'RankedModel' });

export const hallAnalysisResponseSchema = z
  .object({
    result: z.array(rankedModelSchema),
    diffQuality: z.enum(DIFF_QUALITIES),
    likelyHighUnits: z.array(z.object({ unit: z.int(), modelName: z.string(), highProbability: z.number() })),
    strongLastDigits: z.array(z.int()),
    adjacentRuns: z.array(z.object({ modelName: z.string(), firstUnit: z.int(), lastUnit: z.int() })),
    summary: z.string(),
  })
  .meta({ id: 'HallAnalysisResponse' });

export type HallAnalysisRequest = z.infer<typeof hallAnalysisRequestSchema>;
export type HallAnalysisResponse = z.infer<typeof hallAnalysisResponseSchema>;
export type HallFindings = Omit<HallAnalysisResponse, 'summary'>;
