import { MAX_CALM_HISTORY_COUNT, MAX_CALM_MESSAGE_LENGTH, MAX_CALM_REPLY_LENGTH } from '@rokuscope/shared';
import { z } from 'zod';
import { createTextSchema, languageSchema } from '../http/common.schemas.ts';

const historyMessageSchema = z.object({
  role: z.enum(['user', 'ai']),
  text: createTextSchema(0, MAX_CALM_REPLY_LENGTH),
});

export const calmRequestSchema = z
  .object({
    id: z.uuid(),
    text: createTextSchema(1, MAX_CALM_MESSAGE_LENGTH),
    history: z.array(historyMessageSchema).max(MAX_CALM_HISTORY_COUNT).describe('Oldest first.').optional(),
    sessionLossYen: z.int().positive().describe('The loss of the linked play session.').optional(),
    lang: languageSchema,
    installationId: createTextSchema(1, 64)
      .describe('On the socket, replaces the X-Installation-Id header.')
      .optional(),
  })
  .meta({ id: 'CalmRequest' });

export const calmReplySchema = z
  .object({
    messageId: z.uuid().describe('The id of the request that this answers.'),
    text: z.string(),
    needsSupport: z.boolean(),
  })
  .meta({ id: 'CalmReply' });

export type CalmRequest = z.infer<typeof calmRequestSchema>;
export type CalmReply = z.infer<typeof calmReplySchema>;
