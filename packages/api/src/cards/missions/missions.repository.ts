import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database.ts';
import type { Mission } from './missions.schemas.ts';

@Injectable()
export class MissionsRepository {
  constructor(private readonly database: Database) {}

  /** Returns the missions that are active at `time` and the ended ones whose reward `userId` can still claim. */
  async listMissions(userId: string | undefined, time: Date): Promise<Mission[]> {
    const { rows } = await this.database.query<Mission>(
      `SELECT missions.id, title, kind, target, hall_id AS "hallId",
              (SELECT name FROM halls WHERE halls.id = hall_id) AS "hallName",
              starts_at AS "startsAt", ends_at AS "endsAt", reward_pack_id AS "rewardPackId",
              stock_left AS "stockLeft", coalesce(count, 0) AS count, coalesce(state, 'inProgress') AS state
         FROM missions
         JOIN card_packs ON card_packs.id = reward_pack_id
         LEFT JOIN mission_progress ON user_id = $1 AND mission_id = missions.id
        WHERE (starts_at <= $2 AND ends_at > $2) OR (state = 'done' AND stock_left > 0)
        ORDER BY CASE state WHEN 'done' THEN 0 WHEN 'claimed' THEN 2 ELSE 1 END, ends_at, missions.id`,
      [userId, time],
    );
    return rows;
  }

  async findRewardPackId(missionId: string): Promise<string | undefined> {
    const { rows } = await this.database.query<{ packId: string }>(
      'SELECT reward_pack_id AS "packId" FROM missions WHERE id = $1',
      [missionId],
    );
    return rows.at(0)?.packId;
  }

  /** Returns false when the member has not completed the mission. */
  async markMissionClaimed(transaction: Queryable, userId: string, missionId: string): Promise<boolean> {
    const { rowCount } = await transaction.query(
      `UPDATE mission_progress
          SET state = 'claimed'
        WHERE user_id = $1 AND mission_id = $2 AND state <> 'inProgress'`,
      [userId, missionId],
    );
    return rowCount === 1;
  }
}
