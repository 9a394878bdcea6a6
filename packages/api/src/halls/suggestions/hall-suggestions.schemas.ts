import {
  JAPAN_BOUNDS,
  MAX_HALL_ADDRESS_LENGTH,
  MAX_HALL_MODELS,
  MAX_HALL_NAME_LENGTH,
  MAX_INSTALLED_MODEL_NAME_LENGTH,
  MAX_MACHINE_COUNT,
} from '@rokuscope/shared';
import { z } from 'zod';
import { catalogIdSchema, createTextSchema, serialIdSchema } from '../../http/common.schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { hallDetailSchema, prefectureSchema } from '../halls.schemas.ts';

const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:MM');
const machineCountSchema = z.int().min(0).max(MAX_MACHINE_COUNT);

const positionSchema = z.object({
  lat: z.number().min(JAPAN_BOUNDS.minLat).max(JAPAN_BOUNDS.maxLat),
  lng: z.number().min(JAPAN_BOUNDS.minLng).max(JAPAN_BOUNDS.maxLng),
  accuracyM: z.number().nonnegative(),
});

const hoursChangeSchema = z
  .object({ kind: z.literal('hours'), hallId: catalogIdSchema, openTime: timeSchema, closeTime: timeSchema })
  .meta({ id: 'HoursChange' });

const machineCountsChangeSchema = z
  .object({
    kind: z.literal('machineCounts'),
    hallId: catalogIdSchema,
    slotCount: machineCountSchema.optional(),
    pachinkoCount: machineCountSchema.optional(),
  })
  .refine(
    ({ slotCount, pachinkoCount }) => slotCount !== undefined || pachinkoCount !== undefined,
    'slotCount or pachinkoCount is required',
  )
  .meta({ id: 'MachineCountsChange' });

const suggestedModelSchema = z.object({
  modelId: catalogIdSchema.nullable(),
  modelName: createTextSchema(1, MAX_INSTALLED_MODEL_NAME_LENGTH),
  units: machineCountSchema.min(1).nullable(),
});

const installedModelsChangeSchema = z
  .object({
    kind: z.literal('installedModels'),
    hallId: catalogIdSchema,
    installedModels: z
      .array(suggestedModelSchema)
      .min(1)
      .max(MAX_HALL_MODELS)
      .refine(
        (models) => models.reduce((total, { units }) => total + (units ?? 0), 0) <= MAX_MACHINE_COUNT,
        `units must total at most ${MAX_MACHINE_COUNT}`,
      )
      .describe('The list as it should be.'),
    baseModels: z
      .array(suggestedModelSchema)
      .max(MAX_HALL_MODELS)
      .optional()
      .describe(
        "The list that the member saw; the hall's current list by default. Only differences are applied.",
      ),
    observedOn: z.iso
      .date()
      .refine((date) => date >= '2000-01-01', 'must be 2000-01-01 or later')
      .optional()
      .describe('Marks a complete list from a data table of this date.'),
  })
  .meta({ id: 'InstalledModelsChange' });

const positionChangeSchema = positionSchema
  .extend({ kind: z.literal('position'), hallId: catalogIdSchema })
  .meta({ id: 'PositionChange' });

const closureChangeSchema = z
  .object({ kind: z.literal('closure'), hallId: catalogIdSchema, isClosed: z.boolean() })
  .meta({ id: 'ClosureChange' });

const newHallChangeSchema = positionSchema
  .extend({
    kind: z.literal('newHall'),
    name: createTextSchema(1, MAX_HALL_NAME_LENGTH),
    prefecture: prefectureSchema,
    address: createTextSchema(1, MAX_HALL_ADDRESS_LENGTH),
    accuracyM: positionSchema.shape.accuracyM
      .nullable()
      .describe('Null for an approximate position, such as a station.'),
  })
  .refine(({ address, prefecture }) => address.startsWith(prefecture), {
    path: ['address'],
    error: 'must start with prefecture',
  })
  .meta({ id: 'NewHallChange' });

export const hallChangeSchema = z
  .discriminatedUnion('kind', [
    hoursChangeSchema,
    machineCountsChangeSchema,
    installedModelsChangeSchema,
    positionChangeSchema,
    closureChangeSchema,
    newHallChangeSchema,
  ])
  .meta({ id: 'HallChange' });

/** Has no user id, because a suggested position reveals where its sender was. */
const hallSuggestionSchema = z
  .object({
    id: serialIdSchema,
    observedOn: z.iso.date(),
    change: hallChangeSchema,
    mergedModels: hallDetailSchema.shape.installedModels
      .nullable()
      .describe('The installed models after an approval that sets them.'),
    isOutdated: z
      .boolean()
      .describe('Every value has a later approved observation, so approval changes nothing.'),
    hall: hallDetailSchema.nullable().describe('The current values; null for a new hall.'),
  })
  .meta({ id: 'HallSuggestion' });

export const hallSuggestionListSchema = createPageSchema(hallSuggestionSchema, 'HallSuggestionList');

const ownSuggestionSchema = z
  .object({
    id: serialIdSchema,
    observedOn: z.iso.date(),
    status: z.enum(['pending', 'approved', 'rejected']),
    kind: z.enum(hallChangeSchema.options.map(({ shape }) => shape.kind.value)),
    change: hallChangeSchema.nullable().describe('Null once a suggestion with a position is decided.'),
    hallId: z.string().nullable().describe('Null for a new hall that is not approved.'),
    hallName: z.string(),
  })
  .meta({ id: 'OwnHallSuggestion' });

export const ownSuggestionListSchema = createPageSchema(ownSuggestionSchema, 'OwnHallSuggestionList');

export const ownSuggestionQuerySchema = pageQuerySchema.extend({ hallId: catalogIdSchema.optional() });

export type OwnSuggestion = z.infer<typeof ownSuggestionSchema>;
export type OwnSuggestionList = z.infer<typeof ownSuggestionListSchema>;
export type OwnSuggestionQuery = z.infer<typeof ownSuggestionQuerySchema>;
export type InstalledModelsChange = z.infer<typeof installedModelsChangeSchema>;
export type HallChange = z.infer<typeof hallChangeSchema>;
export type NewHallChange = z.infer<typeof newHallChangeSchema>;
export type HallSuggestion = z.infer<typeof hallSuggestionSchema>;
export type HallSuggestionList = z.infer<typeof hallSuggestionListSchema>;
