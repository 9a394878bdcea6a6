import { z } from 'zod';
import { errorResponseSchema } from '../http/api-error.ts';

const calmTypingSchema = z.object({ messageId: z.uuid() }).meta({ id: 'CalmTyping' });

const calmAcknowledgementSchema = z
  .object({ error: errorResponseSchema.optional() })
  .meta({ id: 'CalmAcknowledgement' });

export type CalmTyping = z.infer<typeof calmTypingSchema>;
export type CalmAcknowledgement = z.infer<typeof calmAcknowledgementSchema>;

/** Socket payloads, published as OpenAPI components. `message` and `reply` reuse those of POST /ai/calm. */
export const CALM_CHAT_EVENT_SCHEMAS: z.ZodType[] = [calmTypingSchema, calmAcknowledgementSchema];
