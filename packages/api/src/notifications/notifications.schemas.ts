import { z } from 'zod';
import { serialIdSchema } from '../http/common.schemas.ts';
import { localizedTextSchema } from '../http/localized-text.schema.ts';
import { createPageSchema } from '../http/pagination.ts';

/** The content of a notification, and the payload of the socket event `push`. */
const pushMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('newReply'), postId: z.string(), replyId: z.string() }),
    z.object({ type: z.literal('missionDone'), missionId: z.string(), title: localizedTextSchema }),
    z.object({
      type: z.literal('suggestionDecided'),
      suggestionId: z.string(),
      decision: z.enum(['approved', 'rejected']),
      hallId: z.string().nullable(),
      hallName: z.string(),
    }),
  ])
  .meta({ id: 'PushMessage' });

const notificationSchema = z
  .object({
    id: z.string(),
    message: pushMessageSchema,
    reply: z
      .object({ authorId: z.string(), authorName: z.string(), text: z.string() })
      .nullable()
      .describe('Null unless message.type is newReply.'),
    isRead: z.boolean(),
    createdAt: z.string(),
  })
  .meta({ id: 'InboxNotification' });

export const notificationPageSchema = createPageSchema(notificationSchema, 'NotificationPage');

export const readMarkerSchema = z
  .object({ lastReadId: serialIdSchema.describe('This notification and all older ones become read.') })
  .meta({ id: 'ReadMarker' });

export type PushMessage = z.infer<typeof pushMessageSchema>;
export type InboxNotification = z.infer<typeof notificationSchema>;
export type NotificationPage = z.infer<typeof notificationPageSchema>;
export type ReadMarker = z.infer<typeof readMarkerSchema>;
