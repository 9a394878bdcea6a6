import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database.ts';
import type { Mission, MissionKind } from './missions.schemas.ts';

export type MissionEvent = {
  userId: string;
  hallId: string;
  time: Date;
  /**
   * The event's deduplication key for each mission kind that it advances. A mission counts each distinct key once.
   */
  keysByKind: Partial<Record<MissionKind, string>>;
};

type CompletedMission = Pick<Mission, 'id' | 'title'>;

@Injectable()
export class MissionProgressRepository {
  /** Returns the ids of the unfinished missions that `event` advances. */
  async insertEvent(
    transaction: Queryable,
    { userId, hallId, time, keysByKind }: MissionEvent,
  ): Promise<string[]> {
    const { rows } = await transaction.query<{ missionId: string }>(
      `INSERT INTO mission_events (user_id, mission_id, event_key)
       SELECT $1, id, event_key
         FROM missions JOIN jsonb_each_text($4) AS event_keys (kind, event_key) USING (kind)
        WHERE (hall_id IS NULL OR hall_id = $2) AND starts_at <= $3 AND ends_at > $3
          AND id NOT IN (SELECT mission_id FROM mission_progress WHERE user_id = $1 AND state <> 'inProgress')
           ON CONFLICT DO NOTHING
       RETURNING mission_id AS "missionId"`,
      [userId, hallId, time, keysByKind],
    );
    return rows.map((row) => row.missionId);
  }

  /** Adds 1 to each mission's count and returns the missions that this completes. */
  async incrementCounts(
    transaction: Queryable,
    userId: string,
    missionIds: string[],
  ): Promise<CompletedMission[]> {
    // A fixed lock order prevents a deadlock between a member's concurrent events.
    await transaction.query(
      `INSERT INTO mission_progress (user_id, mission_id, count, state)
       SELECT $1, mission_id, 1, 'inProgress' FROM unnest($2::text[]) AS mission_id ORDER BY mission_id
           ON CONFLICT (user_id, mission_id) DO UPDATE
          SET count = mission_progress.count + 1
        WHERE mission_progress.state = 'inProgress'`,
      [userId, missionIds],
    );
    const { rows } = await transaction.query<CompletedMission>(
      `UPDATE mission_progress
          SET state = 'done'
         FROM missions
        WHERE user_id = $1 AND mission_id = ANY($2) AND id = mission_id AND state = 'inProgress' AND count >= target
       RETURNING id, title`,
      [userId, missionIds],
    );
    return rows;
  }

  async hasCheckin(
    transaction: Queryable,
    userId: string,
    hallId: string,
    tokyoDate: string,
  ): Promise<boolean> {
    const { rowCount } = await transaction.query(
      'SELECT FROM checkins WHERE user_id = $1 AND hall_id = $2 AND tokyo_date = $3',
      [userId, hallId, tokyoDate],
    );
    return rowCount === 1;
  }
}
