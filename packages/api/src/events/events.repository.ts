import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import type { UsageEventBatch } from './events.schemas.ts';

@Injectable()
export class EventsRepository {
  constructor(private readonly database: Database) {}

  async insertEvents(
    { deviceId, platform, appVersion, events }: UsageEventBatch,
    expiresAt: Date,
  ): Promise<void> {
    await this.database.query(
      `INSERT INTO usage_events (device_id, platform, app_version, expires_at, type, name, stack, occurred_at)
       SELECT $1, $2, $3, $4, type, name, stack, "occurredAt"
         FROM json_to_recordset($5) AS event(type text, name text, stack text, "occurredAt" timestamptz)`,
      [deviceId, platform, appVersion, expiresAt, JSON.stringify(events)],
    );
  }
}
