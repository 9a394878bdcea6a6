import { z } from 'zod';
import { createSyncOpenApiSchemas } from '../../sync/sync-openapi.schemas.ts';
import type { RecordKind } from '../../sync/plan-upload.ts';

const savedHallShape = { id: z.string(), hallId: z.string(), hallName: z.string() };

const hallFavoriteSchema = z.object(savedHallShape).meta({ id: 'HallFavorite' });

const hallNoteSchema = z
  .object({
    ...savedHallShape,
    eventDayDigits: z
      .array(z.int().min(0).max(9))
      .describe('Last digits of the days of the month with an event.'),
    otherEventDays: z.string(),
    lotteryTime: z.string().nullable().describe('HH:MM of the morning entry draw.'),
    rates: z.string(),
    dataUrl: z.string().nullable(),
    text: z.string(),
  })
  .meta({ id: 'HallNote' });

export const HALL_FAVORITE_SYNC = createSyncOpenApiSchemas(hallFavoriteSchema);
export const HALL_NOTE_SYNC = createSyncOpenApiSchemas(hallNoteSchema);

export const HALL_FAVORITE_KIND: RecordKind = {
  name: 'hall_favorite',
  maxBytes: 2000,
  schema: hallFavoriteSchema,
};
export const HALL_NOTE_KIND: RecordKind = { name: 'hall_note', maxBytes: 30_000, schema: hallNoteSchema };
