import { z } from 'zod';
import { localizedTextSchema } from '../http/localized-text.schema.ts';

export const pushMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('newReply'), postId: z.string() }),
    z.object({ type: z.literal('missionDone'), missionId: z.string(), title: localizedTextSchema }),
  ])
  .meta({ id: 'PushMessage' });

export type PushMessage = z.infer<typeof pushMessageSchema>;
