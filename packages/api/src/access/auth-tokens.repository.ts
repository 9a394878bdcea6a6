import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import type { AuthUser } from './auth-user.ts';

@Injectable()
export class AuthTokensRepository {
  constructor(private readonly database: Database) {}

  async insertToken(tokenHash: Buffer, userId: string, expiresAt: Date): Promise<void> {
    await this.database.query(
      'INSERT INTO auth_tokens (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
      [tokenHash, userId, expiresAt],
    );
  }

  async findUser(tokenHash: Buffer, now: Date): Promise<AuthUser | undefined> {
    const { rows } = await this.database.query<AuthUser>(
      `SELECT users.id, users.role, users.banned
         FROM auth_tokens
         JOIN users ON users.id = auth_tokens.user_id
        WHERE auth_tokens.token_hash = $1 AND auth_tokens.expires_at > $2`,
      [tokenHash, now],
    );
    return rows[0];
  }

  async isTokenWithoutUser(tokenHash: Buffer): Promise<boolean> {
    const { rowCount } = await this.database.query(
      'SELECT FROM auth_tokens WHERE token_hash = $1 AND user_id IS NULL',
      [tokenHash],
    );
    return rowCount === 1;
  }

  async updateExpiry(tokenHash: Buffer, expiresAt: Date): Promise<void> {
    await this.database.query('UPDATE auth_tokens SET expires_at = $2 WHERE token_hash = $1', [
      tokenHash,
      expiresAt,
    ]);
  }

  async deleteToken(tokenHash: Buffer): Promise<void> {
    await this.database.query('DELETE FROM auth_tokens WHERE token_hash = $1', [tokenHash]);
  }
}
