import type { MachineModel } from '@rokuscope/shared';
import { z } from 'zod';
import { catalogIdSchema } from '../http/common.schemas.ts';
import { createPageSchema } from '../http/pagination.ts';

const settingSchema = z.int().min(1).max(6);

const counterSchema = z
  .object({
    key: catalogIdSchema,
    labelJa: z.string().min(1),
    role: z.enum(['big', 'reg', 'koyaku']),
    denominators: z.array(z.number().gt(1)),
    isEstimate: z.boolean().optional(),
    subsetOf: z.string().optional(),
    correlatedWith: z.string().optional(),
    trialsPerBig: z.int().positive().optional(),
  })
  .meta({ id: 'Counter' });

const identitySchema = z.object({
  id: catalogIdSchema,
  name: z.string().min(1),
  nameEn: z.string().min(1),
  aliases: z.array(z.string()),
  searchAliases: z.array(z.string()).optional(),
  maker: z.string().nullable(),
  machineType: z.string(),
  releaseDate: z.string().nullable(),
});

const slotModelSchema = identitySchema
  .extend({
    kind: z.literal('slot'),
    settings: z.array(settingSchema).min(2),
    settingLabels: z.record(z.string(), z.string()).optional(),
    payoutRates: z.array(z.number().positive()),
    gameBasis: z.enum(['totalGames', 'normalGames']),
    counters: z.array(counterSchema).min(1),
    settingHints: z.array(
      z.object({ id: catalogIdSchema, labelJa: z.string(), allowedSettings: z.array(settingSchema).min(1) }),
    ),
    medalPayouts: z.record(z.string(), z.number()).optional(),
  })
  .refine(
    ({ settings, payoutRates, counters }) =>
      payoutRates.length === settings.length &&
      counters.every(({ denominators }) => denominators.length === settings.length),
    'payoutRates and denominators must have one value per entry of settings',
  )
  .meta({ id: 'SlotModel' });

const pachinkoModelSchema = identitySchema
  .extend({
    kind: z.literal('pachinko'),
    pachinko: z.object({
      jackpotDenominator: z.number(),
      rushJackpotDenominator: z.number().nullable(),
      rushEntryPercent: z.number(),
      rushContinuationPercent: z.number(),
      stSpinCount: z.int().nullable(),
    }),
  })
  .meta({ id: 'PachinkoModel' });

export const machineModelSchema: z.ZodType<MachineModel> = z
  .discriminatedUnion('kind', [slotModelSchema, pachinkoModelSchema])
  .meta({ id: 'MachineModel' });

export const modelListSchema = createPageSchema(machineModelSchema, 'ModelList');

export type ModelList = z.infer<typeof modelListSchema>;
