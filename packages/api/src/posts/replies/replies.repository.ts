import { Injectable } from '@nestjs/common';
import { createVisibilityCondition } from '../../access/visibility.sql.ts';
import { Database, type Queryable } from '../../database/database.ts';
import { createPage, PAGE_ROW_LIMIT, type SequencedRow } from '../../http/pagination.ts';
import type { ContentState } from '../posts.schemas.ts';
import type { Reply, ReplyPage, ReplyParams } from './replies.schemas.ts';

export type NewReply = Pick<Reply, 'id' | 'postId' | 'authorId' | 'text'>;

const SELECT_VISIBLE_REPLIES = `
  SELECT replies.id, sequence, post_id AS "postId", author_id AS "authorId", display_name AS "authorName",
         text, state, replies.created_at AS "createdAt"
    FROM replies JOIN users ON users.id = author_id
   WHERE post_id = $2 AND ${createVisibilityCondition('replies')}`;

@Injectable()
export class RepliesRepository {
  constructor(private readonly database: Database) {}

  async listReplies(postId: string, viewerId: string | undefined, cursor = '0'): Promise<ReplyPage> {
    const { rows } = await this.database.query<SequencedRow<Reply>>(
      `${SELECT_VISIBLE_REPLIES} AND sequence > $3 ORDER BY sequence LIMIT ${PAGE_ROW_LIMIT}`,
      [viewerId, postId, cursor],
    );
    return createPage(rows, 'sequence');
  }

  async findReply(
    transaction: Queryable,
    { postId, replyId }: ReplyParams,
    viewerId: string,
  ): Promise<Reply | undefined> {
    const { rows } = await transaction.query<Reply>(`${SELECT_VISIBLE_REPLIES} AND replies.id = $3`, [
      viewerId,
      postId,
      replyId,
    ]);
    return rows.at(0);
  }

  /** Returns false when the id exists. */
  async insertReply(transaction: Queryable, reply: NewReply, createdAt: Date): Promise<boolean> {
    const { rowCount } = await transaction.query(
      `INSERT INTO replies (id, post_id, author_id, text, created_at) VALUES ($1, $2, $3, $4, $5)
           ON CONFLICT (id) DO NOTHING`,
      [reply.id, reply.postId, reply.authorId, reply.text, createdAt],
    );
    return rowCount === 1;
  }

  /** Returns false when `authorId` has no such reply. */
  async deleteReply(
    transaction: Queryable,
    { postId, replyId }: ReplyParams,
    authorId: string,
  ): Promise<boolean> {
    const { rowCount } = await transaction.query(
      'DELETE FROM replies WHERE id = $1 AND post_id = $2 AND author_id = $3',
      [replyId, postId, authorId],
    );
    return rowCount === 1;
  }

  async updateReplyState(transaction: Queryable, replyId: string, state: ContentState): Promise<void> {
    await transaction.query('UPDATE replies SET state = $2 WHERE id = $1', [replyId, state]);
  }

  /** The caller holds the post's row lock. */
  async updateReplyCount(transaction: Queryable, postId: string): Promise<void> {
    await transaction.query(
      `UPDATE posts SET reply_count = (SELECT count(*) FROM replies WHERE post_id = $1 AND replies.state <> 'hidden')
        WHERE id = $1`,
      [postId],
    );
  }
}
