import { z } from 'zod';
import { catalogIdSchema, languageSchema } from '../../http/common.schemas.ts';

export const explanationRequestSchema = z
  .object({ modelId: catalogIdSchema, lang: languageSchema })
  .meta({ id: 'ExplanationRequest' });

export const explanationSchema = z
  .object({ summary: z.string(), keyPoints: z.array(z.string()) })
  .meta({ id: 'Explanation' });

export type ExplanationRequest = z.infer<typeof explanationRequestSchema>;
export type Explanation = z.infer<typeof explanationSchema>;
