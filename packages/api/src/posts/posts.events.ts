import { z } from 'zod';
import { postSchema } from './posts.schemas.ts';

// These events reach every client, so they hold ids and no content. Content is read over HTTP.

/** The payload of `post:new`: what a client needs to decide whether the post belongs in the list that it shows. */
const newPostEventSchema = postSchema
  .pick({ id: true, authorId: true, hallId: true, modelId: true, tag: true })
  .meta({ id: 'NewPostEvent' });

/** The payload of `content:removed`. */
const contentRemovalEventSchema = z
  .object({
    cause: z.enum(['hidden', 'deleted']),
    postId: z.string(),
    replyId: z.string().optional().describe('Absent for the post itself.'),
  })
  .meta({ id: 'ContentRemovalEvent' });

/** The payload of `author:removed`: an account was deleted with its posts and replies. */
const authorRemovalEventSchema = postSchema.pick({ authorId: true }).meta({ id: 'AuthorRemovalEvent' });

export type NewPostEvent = z.infer<typeof newPostEventSchema>;
export type ContentRemovalEvent = z.infer<typeof contentRemovalEventSchema>;
export type AuthorRemovalEvent = z.infer<typeof authorRemovalEventSchema>;

/** Socket payloads, published as OpenAPI components. */
export const POSTS_EVENT_SCHEMAS: z.ZodType[] = [
  newPostEventSchema,
  contentRemovalEventSchema,
  authorRemovalEventSchema,
];
