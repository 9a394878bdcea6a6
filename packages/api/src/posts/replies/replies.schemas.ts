import { MAX_REPLY_LENGTH } from '@rokuscope/shared';
import { z } from 'zod';
import { createVisibleTextSchema } from '../../http/common.schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { contentSchema, postParamsSchema } from '../posts.schemas.ts';

export const replySchema = contentSchema.extend({ postId: z.string() }).meta({ id: 'Reply' });

export const replyPageSchema = createPageSchema(replySchema, 'ReplyPage');

export const replyRequestSchema = z
  .object({ id: z.uuid(), text: createVisibleTextSchema(MAX_REPLY_LENGTH) })
  .meta({ id: 'ReplyRequest' });

export const replyParamsSchema = postParamsSchema.extend({ replyId: z.uuid() });

export type Reply = z.infer<typeof replySchema>;
export type ReplyPage = z.infer<typeof replyPageSchema>;
export type ReplyRequest = z.infer<typeof replyRequestSchema>;
export type ReplyParams = z.infer<typeof replyParamsSchema>;
