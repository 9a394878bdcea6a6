import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/database.ts';

type LimitWindow = { scope: string; subject: string; limit: number; expiresAt: Date };

@Injectable()
export class RateLimitsRepository {
  /** Returns false when request_count has already reached `limit`. */
  async incrementCount(
    queryable: Queryable,
    { scope, subject, limit, expiresAt }: LimitWindow,
  ): Promise<boolean> {
    const { rowCount } = await queryable.query(
      `INSERT INTO rate_limits (scope, subject_hash, expires_at, request_count)
       VALUES ($1, sha256(convert_to($2, 'UTF8')), $3, 1)
           ON CONFLICT (scope, subject_hash, expires_at) DO UPDATE
          SET request_count = rate_limits.request_count + 1
        WHERE rate_limits.request_count < $4`,
      [scope, subject, expiresAt, limit],
    );
    return rowCount === 1;
  }

  async decrementCount(queryable: Queryable, { scope, subject, expiresAt }: LimitWindow): Promise<void> {
    await queryable.query(
      `UPDATE rate_limits
          SET request_count = request_count - 1
        WHERE scope = $1 AND subject_hash = sha256(convert_to($2, 'UTF8')) AND expires_at = $3
          AND request_count > 0`,
      [scope, subject, expiresAt],
    );
  }
}
