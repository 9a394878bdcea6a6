import { REACH_JUDGEMENTS } from '@rokuscope/shared';
import { z } from 'zod';
import { catalogIdSchema, languageSchema } from '../../http/common.schemas.ts';

export const photoJudgementRequestSchema = z
  .object({
    modelId: catalogIdSchema,
    photo: z.string().min(1).meta({ format: 'byte', description: 'A JPEG, PNG or WebP file in base64.' }),
    lang: languageSchema,
  })
  .meta({ id: 'PhotoJudgementRequest' });

export const photoJudgementSchema = z
  .object({ judgement: z.enum(REACH_JUDGEMENTS), reason: z.string() })
  .meta({ id: 'PhotoJudgement' });

export type PhotoJudgementRequest = z.infer<typeof photoJudgementRequestSchema>;
export type PhotoJudgement = z.infer<typeof photoJudgementSchema>;
