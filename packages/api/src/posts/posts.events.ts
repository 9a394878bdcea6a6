import type { z } from 'zod';

/** Socket payloads, published as OpenAPI components. */
export const POSTS_EVENT_SCHEMAS: z.ZodType[] = [];
