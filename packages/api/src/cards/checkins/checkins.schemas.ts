import { z } from 'zod';
import { catalogIdSchema } from '../../http/common.schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';

export const checkinRequestSchema = z
  .object({
    hallId: catalogIdSchema,
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracyM: z.number().nonnegative(),
  })
  .meta({ id: 'CheckinRequest' });

export const checkinSchema = z
  .object({ id: z.string(), hallId: z.string(), at: z.string() })
  .meta({ id: 'Checkin' });

export const checkinListSchema = createPageSchema(checkinSchema, 'CheckinList');

export type CheckinRequest = z.infer<typeof checkinRequestSchema>;
export type Checkin = z.infer<typeof checkinSchema>;
export type CheckinList = z.infer<typeof checkinListSchema>;
