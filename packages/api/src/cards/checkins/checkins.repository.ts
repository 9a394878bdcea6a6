import { Injectable } from '@nestjs/common';
import { getTokyoDate } from '@rokuscope/shared';
import { Database, type Queryable } from '../../database/database.ts';
import type { Checkin, CheckinRequest } from './checkins.schemas.ts';

@Injectable()
export class CheckinsRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined when the member has already checked in at the hall on that day in Asia/Tokyo. */
  async insertCheckin(
    transaction: Queryable,
    userId: string,
    { hallId, lat, lng, accuracyM }: CheckinRequest,
    time: Date,
  ): Promise<Checkin | undefined> {
    const { rows } = await transaction.query<Checkin>(
      `INSERT INTO checkins (user_id, hall_id, at, tokyo_date, lat, lng, accuracy_m)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
           ON CONFLICT (user_id, tokyo_date, hall_id) DO NOTHING
       RETURNING id, hall_id AS "hallId", at`,
      [userId, hallId, time, getTokyoDate(time), lat, lng, accuracyM],
    );
    return rows.at(0);
  }

  async listCheckinsOfDay(userId: string, time: Date): Promise<Checkin[]> {
    const { rows } = await this.database.query<Checkin>(
      'SELECT id, hall_id AS "hallId", at FROM checkins WHERE user_id = $1 AND tokyo_date = $2 ORDER BY at',
      [userId, getTokyoDate(time)],
    );
    return rows;
  }
}
