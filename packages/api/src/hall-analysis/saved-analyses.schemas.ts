import { MAX_HALL_MODELS, MAX_HALL_ROWS } from '@rokuscope/shared';
import { z } from 'zod';
import type { RecordKind } from '../sync/plan-upload.ts';
import { bonusCountSchema, diffSchema, gamesSchema, unitSchema } from './hall-ranking.schemas.ts';

/** The app stores rows as one array per field. */
const tableSchema = z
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

export const HALL_ANALYSIS_KIND: RecordKind = {
  name: 'hall_analysis',
  maxBytes: 1_500_000,
  schema: z.object({
    hallId: z.string(),
    hallName: z.string(),
    date: z.iso.date(),
    table: tableSchema,
    summary: z.string().nullable(),
    createdAt: z.iso.datetime(),
  }),
};
