import {
  AIM_SYMBOLS,
  CEILING_COUNT_UNITS,
  CEILING_EVENTS,
  CEILING_REWARDS,
  COUNTER_ROLES,
  GAME_BASES,
  HINT_KINDS,
  HINT_MEANINGS,
  HINT_STRENGTHS,
  REELS,
  STOP_ORDERS,
  type MachineModel,
} from '@rokuscope/shared';
import { z } from 'zod';
import { catalogIdSchema } from '../http/common.schemas.ts';
import { createPageSchema } from '../http/pagination.ts';

const settingSchema = z.int().min(1).max(6);

const counterSchema = z
  .object({
    key: catalogIdSchema,
    labelJa: z.string().min(1),
    role: z.enum(COUNTER_ROLES),
    denominators: z.array(z.number().gt(1)),
    isEstimate: z.boolean().optional(),
    subsetOf: z.string().optional(),
    correlatedWith: z.string().optional(),
    trialsPerBig: z.int().positive().optional(),
    isStreaky: z.boolean().optional(),
  })
  .meta({ id: 'Counter' });

const hintOptionSchema = z
  .object({
    id: catalogIdSchema,
    nameJa: z.string().min(1),
    meaning: z.enum(HINT_MEANINGS).optional(),
    strength: z.enum(HINT_STRENGTHS).optional(),
    allowedSettings: z.array(settingSchema).min(1).optional(),
    isPresumed: z.boolean().optional(),
    suggestedSettings: z.array(settingSchema).min(1).optional(),
    probabilities: z.array(z.number().min(0).max(1)).optional(),
    settingHintId: catalogIdSchema.optional(),
  })
  .meta({ id: 'HintOption' });

const hintGroupSchema = z
  .object({
    id: catalogIdSchema,
    kind: z.enum(HINT_KINDS),
    nameJa: z.string().min(1),
    options: z.array(hintOptionSchema).min(1),
    hasRates: z.boolean(),
    isEstimate: z.boolean().optional(),
  })
  .meta({ id: 'HintGroup' });

const ceilingSchema = z
  .object({
    id: catalogIdSchema,
    countUnit: z.enum(CEILING_COUNT_UNITS),
    countUnitLabelJa: z.string().min(1).optional(),
    event: z.enum(CEILING_EVENTS),
    limit: z.int().positive(),
    resetLimit: z.int().positive().optional(),
    afterRegLimit: z.int().positive().optional(),
    hasPlusAlpha: z.boolean(),
    reward: z.enum(CEILING_REWARDS),
    isRewardDeferred: z.boolean(),
    sourceCount: z.int().positive(),
  })
  .meta({ id: 'Ceiling' });

const playTipsSchema = z
  .object({
    stopOrder: z.enum(STOP_ORDERS).optional(),
    hasOrderPenalty: z.boolean().optional(),
    aimSymbol: z.enum(AIM_SYMBOLS).optional(),
    watermelonAimReels: z.array(z.enum(REELS)).optional(),
    watermelonLabelJa: z.string().min(1).optional(),
    hasBonusTechnique: z.boolean().optional(),
    sideLampAimSymbol: z.enum(AIM_SYMBOLS).optional(),
  })
  .meta({ id: 'PlayTips' });

const identitySchema = z.object({
  id: catalogIdSchema,
  name: z.string().min(1),
  nameEn: z.string().min(1),
  shortName: z.string().min(1).optional(),
  shortNameEn: z.string().min(1).optional(),
  readings: z.array(z.string()).optional(),
  aliases: z.array(z.string()),
  searchAliases: z.array(z.string()).optional(),
  maker: z.string().nullable(),
  machineType: z.string(),
  releaseDate: z.string().nullable(),
  installedUnitCount: z.int().nonnegative(),
});

const slotModelSchema = identitySchema
  .extend({
    kind: z.literal('slot'),
    settings: z.array(settingSchema).min(2),
    settingLabels: z.record(z.string(), z.string()).optional(),
    payoutRates: z.array(z.number().positive()),
    gameBasis: z.enum(GAME_BASES),
    counters: z.array(counterSchema).min(1),
    hintGroups: z.array(hintGroupSchema),
    ceilings: z.array(ceilingSchema),
    playTips: playTipsSchema.optional(),
    hasHallCounterMismatch: z.boolean().optional(),
    medalPayouts: z.record(z.string(), z.number()).optional(),
  })
  .refine(
    ({ settings, payoutRates, counters }) =>
      payoutRates.length === settings.length &&
      counters.every(({ denominators }) => denominators.length === settings.length),
    'payoutRates and denominators must have one value per entry of settings',
  )
  .refine(
    ({ settings, hintGroups }) =>
      hintGroups
        .filter(({ hasRates }) => hasRates)
        .every(({ options }) =>
          options.every(({ probabilities }) => probabilities?.length === settings.length),
        ),
    'every option of a group with hasRates must have one probability per entry of settings',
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
      borderSpinsPer1000Yen: z.number().positive().optional(),
      isEstimate: z.boolean().optional(),
    }),
  })
  .meta({ id: 'PachinkoModel' });

export const machineModelSchema: z.ZodType<MachineModel> = z
  .discriminatedUnion('kind', [slotModelSchema, pachinkoModelSchema])
  .meta({ id: 'MachineModel' });

export const modelListSchema = createPageSchema(machineModelSchema, 'ModelList');

export const catalogVersionSchema = z
  .object({ version: z.string().nullable().describe('A hash of the content; null before the first import.') })
  .meta({ id: 'CatalogVersion' });

export type CatalogVersion = z.infer<typeof catalogVersionSchema>;
export type ModelList = z.infer<typeof modelListSchema>;
