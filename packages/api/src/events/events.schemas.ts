import { USAGE_EVENT_BATCH_SIZE, USAGE_EVENT_STACK_MAX_LENGTH } from '@rokuscope/shared';
import { z } from 'zod';
import { createTextSchema } from '../http/common.schemas.ts';

const usageEventSchema = z
  .object({
    type: z.enum(['screen_view', 'request_error', 'render_error']),
    name: createTextSchema(1, 100),
    stack: createTextSchema(0, USAGE_EVENT_STACK_MAX_LENGTH).optional(),
    // PostgreSQL has no year 0.
    occurredAt: z.iso
      .datetime({ precision: 3 })
      .refine((time) => Date.parse(time) >= 0, 'must not precede 1970'),
  })
  .meta({ id: 'UsageEvent' });

export const usageEventBatchSchema = z
  .object({
    deviceId: z.uuid(),
    platform: createTextSchema(1, 20),
    appVersion: createTextSchema(0, 20),
    events: z.array(usageEventSchema).min(1).max(USAGE_EVENT_BATCH_SIZE),
  })
  .meta({ id: 'UsageEventBatch' });

export type UsageEventBatch = z.infer<typeof usageEventBatchSchema>;
