import { MAX_REPORTED_ANSWER_LENGTH } from '@rokuscope/shared';
import { z } from 'zod';
import { createTextSchema, serialIdSchema } from '../../http/common.schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';

export const aiReportRequestSchema = z
  .object({
    task: z
      .enum(['estimate', 'photo', 'hall_analysis', 'explain', 'calm', 'translate'])
      .meta({ id: 'AiTask' }),
    reason: z.enum(['incorrect', 'encouragesSpending', 'offensive', 'other']).meta({ id: 'AiReportReason' }),
    text: createTextSchema(1, MAX_REPORTED_ANSWER_LENGTH),
  })
  .meta({ id: 'AiReportRequest' });

const aiReportSchema = aiReportRequestSchema
  .extend({ id: serialIdSchema, createdAt: z.iso.datetime() })
  .meta({ id: 'AiReport' });

export const aiReportListSchema = createPageSchema(aiReportSchema, 'AiReportList');

export type AiReportRequest = z.infer<typeof aiReportRequestSchema>;
export type AiReport = z.infer<typeof aiReportSchema>;
export type AiReportList = z.infer<typeof aiReportListSchema>;
