import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.ts';
import type { User } from './accounts.schemas.ts';

const USER_COLUMNS = 'id, email, display_name AS "displayName", role, banned, created_at AS "createdAt"';

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  async findUser(id: string): Promise<User | undefined> {
    const { rows } = await this.database.query<User>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [id]);
    return rows[0];
  }

  /** Blocks the insertion of rows that reference the user until `transaction` ends. */
  async lockUser(transaction: Queryable, id: string): Promise<void> {
    await transaction.query('SELECT 1 FROM users WHERE id = $1 FOR UPDATE', [id]);
  }

  async deleteUser(transaction: Queryable, id: string): Promise<void> {
    await transaction.query('DELETE FROM users WHERE id = $1', [id]);
  }
}
