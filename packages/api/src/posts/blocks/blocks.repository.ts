import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.ts';
import type { BlockedUser } from './blocks.schemas.ts';

@Injectable()
export class BlocksRepository {
  constructor(private readonly database: Database) {}

  async listBlockedUsers(blockerId: string): Promise<BlockedUser[]> {
    const { rows } = await this.database.query<BlockedUser>(
      `SELECT id, display_name AS "displayName" FROM user_blocks JOIN users ON id = blocked_id
        WHERE blocker_id = $1 ORDER BY display_name, id`,
      [blockerId],
    );
    return rows;
  }

  async hasBlock(blockerId: string, blockedId: string): Promise<boolean> {
    const { rowCount } = await this.database.query(
      'SELECT FROM user_blocks WHERE blocker_id = $1 AND blocked_id = $2',
      [blockerId, blockedId],
    );
    return rowCount === 1;
  }

  /** Inserts nothing unless `blockedId` is another user. */
  async insertBlock(blockerId: string, blockedId: string): Promise<void> {
    await this.database.query(
      `INSERT INTO user_blocks (blocker_id, blocked_id) SELECT $1, id FROM users WHERE id = $2 AND id <> $1
           ON CONFLICT DO NOTHING`,
      [blockerId, blockedId],
    );
  }

  async deleteBlock(blockerId: string, blockedId: string): Promise<void> {
    await this.database.query('DELETE FROM user_blocks WHERE blocker_id = $1 AND blocked_id = $2', [
      blockerId,
      blockedId,
    ]);
  }
}
