import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

export const EXPIRING_TABLES = [
  'auth_tokens',
  'hall_suggestions',
  'notifications',
  'rate_limits',
  'sign_in_codes',
  'usage_events',
];

/** Keeps each statement well within statement_timeout. */
export const DELETION_BATCH_SIZE = 10_000;

@Injectable()
export class RetentionRepository {
  constructor(private readonly database: Database) {}

  async deleteExpiredRows(now: Date): Promise<void> {
    for (const table of EXPIRING_TABLES) {
      let hasMoreRows = true;
      while (hasMoreRows) hasMoreRows = await this.deleteBatch(table, now);
    }
  }

  /**
   * Returns true when the batch was full, so more expired rows may remain. SKIP LOCKED keeps server instances, which
   * all run this at the same time, from waiting for each other.
   */
  private async deleteBatch(table: string, now: Date): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `DELETE FROM ${table}
        WHERE ctid = ANY(ARRAY(SELECT ctid FROM ${table} WHERE expires_at <= $1
                                LIMIT ${DELETION_BATCH_SIZE} FOR UPDATE SKIP LOCKED))`,
      [now],
    );
    return rowCount === DELETION_BATCH_SIZE;
  }
}
