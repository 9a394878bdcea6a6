import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.ts';
import { createPage, PAGE_ROW_LIMIT, type SequencedRow } from '../http/pagination.ts';
import { getMediaUrl } from '../media/media.schemas.ts';
import type {
  ClosedReportStatus,
  ReportedContent,
  ReportQueue,
  ReportRequest,
  ReportTarget,
} from './moderation.schemas.ts';

const IS_OPEN_REPORT_OF_TARGET = `post_id = $1 AND reply_id IS NOT DISTINCT FROM $2 AND status = 'open'`;

@Injectable()
export class ModerationRepository {
  constructor(private readonly database: Database) {}

  /** Returns false when the reporter has already reported the target. */
  async insertReport(
    transaction: Queryable,
    { postId, replyId, reason }: ReportRequest,
    reporterId: string,
    createdAt: Date,
  ): Promise<boolean> {
    const { rowCount } = await transaction.query(
      `INSERT INTO reports (post_id, reply_id, reporter_id, reason, created_at) VALUES ($1, $2, $3, $4, $5)
           ON CONFLICT DO NOTHING`,
      [postId, replyId, reporterId, reason, createdAt],
    );
    return rowCount === 1;
  }

  async countOpenReports(transaction: Queryable, { postId, replyId }: ReportTarget): Promise<number> {
    const { rows } = await transaction.query<{ count: number }>(
      `SELECT count(*)::int FROM reports WHERE ${IS_OPEN_REPORT_OF_TARGET}`,
      [postId, replyId],
    );
    return rows[0].count;
  }

  /** Returns false when the target has no open report. */
  async closeReports(
    transaction: Queryable,
    { postId, replyId }: ReportTarget,
    status: ClosedReportStatus,
  ): Promise<boolean> {
    const { rowCount } = await transaction.query(
      `UPDATE reports SET status = $3 WHERE ${IS_OPEN_REPORT_OF_TARGET}`,
      [postId, replyId, status],
    );
    return rowCount !== 0;
  }

  /** Lists each post or reply with open reports once, ordered by its oldest open report. */
  async listReportedContent(cursor = '0'): Promise<ReportQueue> {
    const { rows } = await this.database.query<SequencedRow<ReportedContent>>(
      `WITH reason_counts AS (
         SELECT post_id, reply_id, reason, count(*), min(sequence) AS sequence
           FROM reports WHERE status = 'open' GROUP BY post_id, reply_id, reason
       ), targets AS (
         SELECT post_id, reply_id, min(sequence) AS sequence,
                json_agg(json_build_object('reason', reason, 'reportCount', count) ORDER BY count DESC, reason) AS reasons
           FROM reason_counts GROUP BY post_id, reply_id
         HAVING min(sequence) > $1 ORDER BY min(sequence) LIMIT ${PAGE_ROW_LIMIT}
       )
       SELECT targets.sequence, post_id AS "postId", reply_id AS "replyId", reasons, content.id, text, state,
              media_ids AS photos, content.created_at AS "createdAt", author_id AS "authorId", display_name AS "authorName"
         FROM targets
        CROSS JOIN LATERAL (
                SELECT id, author_id, text, state, created_at, media_ids FROM posts
                 WHERE id = targets.post_id AND targets.reply_id IS NULL
                 UNION ALL
                SELECT id, author_id, text, state, created_at, '{}' FROM replies WHERE id = targets.reply_id
              ) AS content
         JOIN users ON users.id = author_id
        ORDER BY targets.sequence`,
      [cursor],
    );
    return createPage(
      rows.map((row) => ({ ...row, photos: row.photos.map(getMediaUrl) })),
      'sequence',
    );
  }
}
