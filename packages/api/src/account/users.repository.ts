import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.ts';
import type { User } from './accounts.schemas.ts';

export type AccessUpdate = Partial<Pick<User, 'role' | 'banned'>>;

const USER_COLUMNS = 'id, email, display_name AS "displayName", role, banned, created_at AS "createdAt"';

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  async findUser(id: string): Promise<User | undefined> {
    const { rows } = await this.database.query<User>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [id]);
    return rows[0];
  }

  async findUserByEmailOrId(emailOrId: string): Promise<User | undefined> {
    const { rows } = await this.database.query<User>(
      `SELECT ${USER_COLUMNS} FROM users WHERE email = $1 OR id::text = $1`,
      [emailOrId],
    );
    return rows[0];
  }

  /** `displayName` and `createdAt` apply only when no user has `email`. */
  async upsertUser(
    email: string,
    displayName: string,
    createdAt: Date,
  ): Promise<{ user: User; isNewUser: boolean }> {
    const newId = randomUUID();
    const { rows } = await this.database.query<User>(
      `INSERT INTO users (id, email, display_name, created_at)
       VALUES ($1, $2, $3, $4)
           ON CONFLICT (email) DO UPDATE SET display_name = users.display_name
    RETURNING ${USER_COLUMNS}`,
      [newId, email, displayName, createdAt],
    );
    return { user: rows[0], isNewUser: rows[0].id === newId };
  }

  async updateDisplayName(id: string, displayName: string): Promise<void> {
    await this.database.query('UPDATE users SET display_name = $2 WHERE id = $1', [id, displayName]);
  }

  async updateAccess(emailOrId: string, { role, banned }: AccessUpdate): Promise<User | undefined> {
    const { rows } = await this.database.query<User>(
      `UPDATE users
          SET role = coalesce($2, role), banned = coalesce($3, banned)
        WHERE email = $1 OR id::text = $1
    RETURNING ${USER_COLUMNS}`,
      [emailOrId, role, banned],
    );
    return rows[0];
  }

  /**
   * Locks the user's row, which waits for the user's running member transactions and blocks new ones. The advisory
   * lock runs deletions one at a time, because two deletions could deadlock on shared rows, such as mutual likes.
   */
  async lockUserForDeletion(transaction: Queryable, id: string): Promise<void> {
    await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('account deletion'))`);
    await transaction.query('SELECT 1 FROM users WHERE id = $1 FOR UPDATE', [id]);
  }

  async deleteUser(transaction: Queryable, id: string): Promise<void> {
    await transaction.query('DELETE FROM users WHERE id = $1', [id]);
  }
}
