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

/** `postId` and `replyId` are SQL expressions. */
function createOpenReportCondition(postId: string, replyId: string): string {
  return `post_id = ${postId} AND reply_id IS NOT DISTINCT FROM ${replyId} AND status = 'open'`;
}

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

  /** Excludes the reason 'authorBlocked', which queues content for review but does not count towards hiding it. */
  async countOpenReports(transaction: Queryable, { postId, replyId }: ReportTarget): Promise<number> {
    const { rows } = await transaction.query<{ count: number }>(
      `SELECT count(*)::int FROM reports
        WHERE ${createOpenReportCondition('$1', '$2')} AND reason <> 'authorBlocked'`,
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
      `UPDATE reports SET status = $3 WHERE ${createOpenReportCondition('$1', '$2')}`,
      [postId, replyId, status],
    );
    return rowCount !== 0;
  }

  /** Lists each post or reply with open reports once, ordered by its oldest open report. */
  async listReportedContent(cursor = '0'): Promise<ReportQueue> {
    const isReportOfTarget = createOpenReportCondition('targets.post_id', 'targets.reply_id');
    const { rows } = await this.database.query<SequencedRow<ReportedContent>>(
      `WITH targets AS (
         SELECT post_id, reply_id, sequence FROM reports AS targets
          WHERE status = 'open' AND sequence > $1
            AND sequence <= ALL (SELECT sequence FROM reports WHERE ${isReportOfTarget})
          ORDER BY sequence LIMIT ${PAGE_ROW_LIMIT}
       )
       SELECT targets.sequence, post_id AS "postId", reply_id AS "replyId", content.id, text, state,
              media_ids AS photos, content.created_at AS "createdAt", author_id AS "authorId", display_name AS "authorName",
              ARRAY(SELECT json_build_object('reason', reason, 'reportCount', count(*)) FROM reports
                     WHERE ${isReportOfTarget} GROUP BY reason ORDER BY count(*) DESC, reason) AS reasons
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
