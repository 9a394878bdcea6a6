import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database.ts';

type NewCode = { email: string; salt: Buffer; codeHash: Buffer; expiresAt: Date };

type CodeAttempt = { salt: Buffer; codeHash: Buffer; attemptCount: number };

@Injectable()
export class SignInCodesRepository {
  constructor(private readonly database: Database) {}

  async replaceCode({ email, salt, codeHash, expiresAt }: NewCode): Promise<void> {
    await this.database.query(
      `INSERT INTO sign_in_codes (email, salt, code_hash, expires_at)
       VALUES ($1, $2, $3, $4)
           ON CONFLICT (email) DO UPDATE SET salt = $2, code_hash = $3, expires_at = $4, attempt_count = 0`,
      [email, salt, codeHash, expiresAt],
    );
  }

  /**
   * Called before the code is compared, so that concurrent attempts get distinct counts. Returns undefined when
   * `email` has no unexpired code.
   */
  async incrementAttemptCount(email: string, now: Date): Promise<CodeAttempt | undefined> {
    const { rows } = await this.database.query<CodeAttempt>(
      `UPDATE sign_in_codes
          SET attempt_count = attempt_count + 1
        WHERE email = $1 AND expires_at > $2
    RETURNING salt, code_hash AS "codeHash", attempt_count AS "attemptCount"`,
      [email, now],
    );
    return rows[0];
  }

  /** Returns false when a concurrent request has used or replaced the code. */
  async consumeCode(email: string, codeHash: Buffer): Promise<boolean> {
    const { rowCount } = await this.database.query(
      'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2',
      [email, codeHash],
    );
    return rowCount === 1;
  }

  async deleteUserCode(transaction: Queryable, userId: string): Promise<void> {
    await transaction.query(
      'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)',
      [userId],
    );
  }
}
