import { Injectable } from '@nestjs/common';
import { normalizeSearchText } from '@rokuscope/shared';
import { createVisibilityCondition } from '../access/visibility.sql.ts';
import { Database, type Queryable } from '../database/database.ts';
import type { ContentState, PostRequest } from './posts.schemas.ts';

export type NewPost = Omit<PostRequest, 'photos'> & { authorId: string; mediaIds: string[] };

const SUBMITTED_COLUMNS = 'id, author_id, text, media_ids, hall_id, model_id, tag, play_report, lottery';

function getSubmittedValues(post: NewPost): unknown[] {
  return [
    post.id,
    post.authorId,
    post.text,
    post.mediaIds,
    post.hallId,
    post.modelId,
    post.tag,
    post.playReport,
    post.lottery,
  ];
}

@Injectable()
export class PostsRepository {
  constructor(private readonly database: Database) {}

  /** Returns false when the id exists. */
  async insertPost(transaction: Queryable, post: NewPost, createdAt: Date): Promise<boolean> {
    const { rowCount } = await transaction.query(
      `INSERT INTO posts (${SUBMITTED_COLUMNS}, search_text, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
           ON CONFLICT (id) DO NOTHING`,
      [...getSubmittedValues(post), normalizeSearchText(post.text), createdAt],
    );
    return rowCount === 1;
  }

  async hasIdenticalPost(post: NewPost): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `SELECT FROM posts WHERE id = $1 AND (${SUBMITTED_COLUMNS}) IS NOT DISTINCT FROM ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
      getSubmittedValues(post),
    );
    return rowCount === 1;
  }

  /** Returns the post's media ids, or undefined when `authorId` has no such post. */
  async deletePost(transaction: Queryable, postId: string, authorId: string): Promise<string[] | undefined> {
    const { rows } = await transaction.query<{ mediaIds: string[] }>(
      'DELETE FROM posts WHERE id = $1 AND author_id = $2 RETURNING media_ids AS "mediaIds"',
      [postId, authorId],
    );
    return rows.at(0)?.mediaIds;
  }

  async lockPost(transaction: Queryable, postId: string): Promise<void> {
    await transaction.query('SELECT FROM posts WHERE id = $1 FOR NO KEY UPDATE', [postId]);
  }

  /** Returns the author's id, or undefined when the viewer cannot see the post. */
  async lockVisiblePost(
    transaction: Queryable,
    postId: string,
    viewerId: string,
  ): Promise<string | undefined> {
    const { rows } = await transaction.query<{ authorId: string }>(
      `SELECT author_id AS "authorId" FROM posts
        WHERE id = $2 AND ${createVisibilityCondition('posts')}
          FOR NO KEY UPDATE`,
      [viewerId, postId],
    );
    return rows.at(0)?.authorId;
  }

  async updatePostState(transaction: Queryable, postId: string, state: ContentState): Promise<void> {
    await transaction.query('UPDATE posts SET state = $2 WHERE id = $1', [postId, state]);
  }

  /** Returns the new like_count. Repeating a call changes nothing. */
  async updateLike(
    transaction: Queryable,
    postId: string,
    userId: string,
    isLiked: boolean,
  ): Promise<number> {
    const changeSql = isLiked
      ? 'INSERT INTO post_likes (post_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING 1'
      : 'DELETE FROM post_likes WHERE post_id = $1 AND user_id = $2 RETURNING -1';
    const { rows } = await transaction.query<{ likeCount: number }>(
      `WITH delta AS (${changeSql})
       UPDATE posts SET like_count = like_count + coalesce((TABLE delta), 0)
        WHERE id = $1 RETURNING like_count AS "likeCount"`,
      [postId, userId],
    );
    return rows[0].likeCount;
  }

  /** Locks every post that the user has written, liked, replied to or reported. */
  async lockPostsOfUser(transaction: Queryable, userId: string): Promise<void> {
    await transaction.query(
      `SELECT FROM posts
        WHERE id IN (SELECT id FROM posts WHERE author_id = $1
                     UNION SELECT post_id FROM post_likes WHERE user_id = $1
                     UNION SELECT post_id FROM replies WHERE author_id = $1
                     UNION SELECT post_id FROM reports WHERE reporter_id = $1)
          FOR UPDATE`,
      [userId],
    );
  }

  /** Deletes a user's likes and replies and subtracts them from the counts of their posts. */
  async deleteUserReactions(transaction: Queryable, userId: string): Promise<void> {
    await transaction.query(
      `WITH deleted_likes AS (DELETE FROM post_likes WHERE user_id = $1 RETURNING post_id, 1 AS likes, 0 AS replies),
            deleted_replies AS (DELETE FROM replies WHERE author_id = $1 RETURNING post_id, 0, (state <> 'hidden')::int)
       UPDATE posts SET like_count = like_count - totals.likes, reply_count = reply_count - totals.replies
         FROM (SELECT post_id, sum(likes) AS likes, sum(replies) AS replies
                 FROM (TABLE deleted_likes UNION ALL TABLE deleted_replies) AS deleted
                GROUP BY post_id) AS totals
        WHERE posts.id = totals.post_id AND posts.author_id <> $1`,
      [userId],
    );
  }
}
