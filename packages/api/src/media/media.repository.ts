import { Injectable } from '@nestjs/common';
import type { AuthUser } from '../access/auth-user.ts';
import { Database, type Queryable } from '../database/database.ts';

type IdRow = { id: string };

@Injectable()
export class MediaRepository {
  constructor(private readonly database: Database) {}

  async insertMedia(mediaId: string, ownerId: string, createdAt: Date): Promise<void> {
    await this.database.query('INSERT INTO media (id, owner_id, created_at) VALUES ($1, $2, $3)', [
      mediaId,
      ownerId,
      createdAt,
    ]);
  }

  /** Returns the number of `mediaIds` that belonged to `ownerId` and to no post. */
  async attachMedia(
    transaction: Queryable,
    mediaIds: string[],
    ownerId: string,
    postId: string,
  ): Promise<number> {
    const { rowCount } = await transaction.query(
      'UPDATE media SET post_id = $3 WHERE id = ANY($1) AND owner_id = $2 AND post_id IS NULL',
      [mediaIds, ownerId, postId],
    );
    return rowCount ?? 0;
  }

  /** A moderator can read a hidden post's media only while the post is in the report queue. */
  async isMediaReadable(mediaId: string, viewer: AuthUser | undefined): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `SELECT FROM media LEFT JOIN posts ON posts.id = media.post_id
        WHERE media.id = $1
          AND (posts.state <> 'hidden'
               OR media.owner_id = $2
               OR ($3 AND EXISTS (SELECT FROM reports
                                   WHERE post_id = posts.id AND reply_id IS NULL AND status = 'open')))`,
      [mediaId, viewer?.id, viewer?.role === 'moderator' && !viewer.banned],
    );
    return rowCount === 1;
  }

  async listOwnedMediaIds(transaction: Queryable, ownerId: string): Promise<string[]> {
    const { rows } = await transaction.query<IdRow>('SELECT id FROM media WHERE owner_id = $1', [ownerId]);
    return rows.map(({ id }) => id);
  }

  async listUnattachedMediaIds(createdBefore: Date): Promise<string[]> {
    const { rows } = await this.database.query<IdRow>(
      'SELECT id FROM media WHERE post_id IS NULL AND created_at < $1',
      [createdBefore],
    );
    return rows.map(({ id }) => id);
  }

  /** Returns false when the row is absent or belongs to a post. */
  async deleteUnattachedMedia(transaction: Queryable, mediaId: string): Promise<boolean> {
    const { rowCount } = await transaction.query('DELETE FROM media WHERE id = $1 AND post_id IS NULL', [
      mediaId,
    ]);
    return rowCount === 1;
  }
}
