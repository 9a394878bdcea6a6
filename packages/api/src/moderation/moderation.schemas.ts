import { REPORT_REASONS } from '@rokuscope/shared';
import { z } from 'zod';
import { createPageSchema } from '../http/pagination.ts';
import { contentSchema } from '../posts/posts.schemas.ts';

/** The app reports with the reason 'authorBlocked' when a member blocks the content's author. */
const reportReasonSchema = z.enum([...REPORT_REASONS, 'authorBlocked']).meta({ id: 'ReportReason' });

export const reportTargetSchema = z
  .object({ postId: z.uuid(), replyId: z.uuid().nullish().describe('Absent for the post itself.') })
  .meta({ id: 'ReportTarget' });

export const reportRequestSchema = reportTargetSchema
  .extend({ reason: reportReasonSchema })
  .meta({ id: 'ReportRequest' });

const reportedContentSchema = contentSchema
  .extend({
    postId: z.string(),
    replyId: z.string().nullable(),
    photos: z.array(z.string()),
    reasons: z.array(z.object({ reason: reportReasonSchema, reportCount: z.int() })),
  })
  .meta({ id: 'ReportedContent' });

export const reportQueueSchema = createPageSchema(reportedContentSchema, 'ReportQueue');

export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type ReportedContent = z.infer<typeof reportedContentSchema>;
export type ReportQueue = z.infer<typeof reportQueueSchema>;
export type ClosedReportStatus = 'actioned' | 'dismissed';
