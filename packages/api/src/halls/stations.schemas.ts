import { z } from 'zod';
import { createPageSchema } from '../http/pagination.ts';
import { prefectureSchema, searchQuerySchema } from './halls.schemas.ts';

const stationSchema = z
  .object({
    id: z.int(),
    name: z.string(),
    nameLatin: z.string().nullable(),
    prefecture: prefectureSchema,
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'Station' });

export const stationListSchema = createPageSchema(stationSchema, 'StationList');

export const stationSearchQuerySchema = z.object({
  q: searchQuerySchema,
  prefecture: prefectureSchema.optional(),
});

export type Station = z.infer<typeof stationSchema>;
export type StationList = z.infer<typeof stationListSchema>;
export type StationSearchQuery = z.infer<typeof stationSearchQuerySchema>;
