import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

export const EXPIRING_TABLES = ['auth_tokens', 'rate_limits', 'sign_in_codes', 'usage_events'];

@Injectable()
export class RetentionRepository {
  constructor(private readonly database: Database) {}

  async deleteExpiredRows(now: Date): Promise<void> {
    for (const table of EXPIRING_TABLES)
      await this.database.query(`DELETE FROM ${table} WHERE expires_at <= $1`, [now]);
  }
}
