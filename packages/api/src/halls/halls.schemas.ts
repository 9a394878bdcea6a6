import { MAX_HALL_QUERY_LENGTH, PREFECTURES } from '@rokuscope/shared';
import { z } from 'zod';
import { catalogIdSchema, createTextSchema } from '../http/common.schemas.ts';
import { createPageSchema } from '../http/pagination.ts';

export const prefectureSchema = z.enum(PREFECTURES).meta({ id: 'Prefecture' });

export const searchQuerySchema = createTextSchema(0, MAX_HALL_QUERY_LENGTH);

/** z.coerce.number() would read an empty parameter as 0. */
function createDegreesSchema(limit: number): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    z.number().min(-limit).max(limit),
  );
}

const hallSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    prefecture: prefectureSchema,
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    openTime: z.string().nullable(),
    closeTime: z.string().nullable(),
    slotCount: z.int().nullable(),
    pachinkoCount: z.int().nullable(),
    isLocationApproximate: z.boolean(),
    isClosed: z.boolean(),
    isUnconfirmed: z.boolean().describe('No recent source names the hall, so it may have closed.'),
  })
  .meta({ id: 'Hall' });

const installedModelSchema = z
  .object({ modelId: z.string().nullable(), modelName: z.string(), units: z.int().nullable() })
  .meta({ id: 'InstalledModel' });

const confirmationDatesSchema = z
  .object({
    hours: z.iso.date(),
    slotCount: z.iso.date(),
    pachinkoCount: z.iso.date(),
    installedModels: z.iso.date(),
    position: z.iso.date(),
    isClosed: z.iso.date(),
  })
  .partial()
  .meta({ id: 'ConfirmationDates', description: 'The date on which a member observed each approved value.' });

export const hallDetailSchema = hallSchema
  .extend({ installedModels: z.array(installedModelSchema), confirmationDates: confirmationDatesSchema })
  .meta({ id: 'HallDetail' });

export const hallListSchema = createPageSchema(hallSchema, 'HallList');

const nearbyHallSchema = hallSchema.extend({ distanceM: z.int() }).meta({ id: 'NearbyHall' });

export const nearbyHallListSchema = createPageSchema(nearbyHallSchema, 'NearbyHallList');

const directoryHallSchema = hallSchema
  .extend({
    modelIds: z.array(z.string()).describe('The catalogued models that are installed.'),
    searchText: z.string().describe('The normalised name and address.'),
    keywords: z.string().describe('Other spellings and nearby stations, each preceded by a space.'),
  })
  .meta({ id: 'DirectoryHall' });

export const hallDirectorySchema = z
  .object({
    version: z.string().describe('The ETag, without its quotes.'),
    halls: z.array(directoryHallSchema).describe('Every hall in address order, closed ones included.'),
  })
  .meta({ id: 'HallDirectory' });

export const hallSearchQuerySchema = z.object({
  q: searchQuerySchema.optional(),
  prefecture: prefectureSchema.optional(),
  modelId: catalogIdSchema.optional(),
  cursor: catalogIdSchema.optional(),
});

export const nearbyHallsQuerySchema = hallSearchQuerySchema.extend({
  lat: createDegreesSchema(90),
  lng: createDegreesSchema(180),
});

export type Hall = z.infer<typeof hallSchema>;
export type InstalledModel = z.infer<typeof installedModelSchema>;
export type HallDetail = z.infer<typeof hallDetailSchema>;
export type HallList = z.infer<typeof hallListSchema>;
export type NearbyHallList = z.infer<typeof nearbyHallListSchema>;
export type DirectoryHall = z.infer<typeof directoryHallSchema>;
export type HallDirectory = z.infer<typeof hallDirectorySchema>;
export type HallSearchQuery = z.infer<typeof hallSearchQuerySchema>;
export type NearbyHallsQuery = z.infer<typeof nearbyHallsQuerySchema>;
