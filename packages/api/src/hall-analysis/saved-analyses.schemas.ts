import { MAX_HALL_MODELS, MAX_HALL_ROWS } from '@rokuscope/shared';
import { z } from 'zod';
import { createSyncOpenApiSchemas } from '../sync/sync-openapi.schemas.ts';
import type { RecordKind } from '../sync/plan-upload.ts';
import { bonusCountSchema, diffSchema, gamesSchema, unitSchema } from './hall-ranking.schemas.ts';

// The app validates every cell with this schema when it loads a table, and range checks would make that several times
// slower. Only uploads are checked against boundedTableSchema.
const numbersSchema = z.array(z.number());
const nullableNumbersSchema = z.array(z.number().nullable());

const tableSchema = z
  .object({
    modelNames: z.array(z.string()),
    unit: numbersSchema,
    modelIndex: numbersSchema,
    games: numbersSchema,
    diff: nullableNumbersSchema,
    big: nullableNumbersSchema,
    reg: nullableNumbersSchema,
  })
  .describe('The rows, as one array per field.');

const boundedTableSchema = z
  .object({
    modelNames: z.array(z.string()).max(MAX_HALL_MODELS),
    unit: z.array(unitSchema).max(MAX_HALL_ROWS),
    modelIndex: z.array(z.int().min(0)),
    games: z.array(gamesSchema),
    diff: z.array(diffSchema),
    big: z.array(bonusCountSchema.nullable()),
    reg: z.array(bonusCountSchema.nullable()),
  })
  .refine(
    ({ modelNames, ...columns }) =>
      Object.values(columns).every(({ length }) => length === columns.unit.length) &&
      columns.modelIndex.every((index) => index < modelNames.length),
    'columns must have equal lengths, and modelIndex must index modelNames',
  );

const hallAnalysisSchema = z
  .object({
    id: z.string(),
    hallId: z.string(),
    hallName: z.string(),
    date: z.iso.date(),
    table: tableSchema,
    summary: z.string().nullable().describe("The AI's summary; null until it has answered."),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'HallAnalysis' });

export const HALL_ANALYSIS_SYNC = createSyncOpenApiSchemas(hallAnalysisSchema);

export const HALL_ANALYSIS_KIND: RecordKind = {
  name: 'hall_analysis',
  maxBytes: 1_500_000,
  schema: hallAnalysisSchema.extend({ table: boundedTableSchema }),
};
