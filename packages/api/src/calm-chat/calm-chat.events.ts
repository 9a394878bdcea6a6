import type { z } from 'zod';

/** Socket payloads, published as OpenAPI components. */
export const CALM_CHAT_EVENT_SCHEMAS: z.ZodType[] = [];
