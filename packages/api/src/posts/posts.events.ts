import type { z } from 'zod';
import { postSchema } from './posts.schemas.ts';

/** The payload of `post:new`. It has no content: clients read that over HTTP, where visibility is checked. */
const newPostEventSchema = postSchema.pick({ id: true, tag: true }).meta({ id: 'NewPostEvent' });

export type NewPostEvent = z.infer<typeof newPostEventSchema>;

/** Socket payloads, published as OpenAPI components. */
export const POSTS_EVENT_SCHEMAS: z.ZodType[] = [newPostEventSchema];
