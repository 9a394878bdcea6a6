import { Injectable } from '@nestjs/common';
import { normalizeSearchText } from '@rokuscope/shared';
import { Database, type Queryable } from '../database/database.ts';
import type { Hall, HallMarkerList, InstalledModel } from './halls.schemas.ts';

export type HallRecord = Hall & { source: string | null };

export type InstalledModelRecord = InstalledModel & { hallId: string };

/** The select list of a `Hall`. */
export const HALL_COLUMNS = `id, name, prefecture, address, lat, lng, open_time AS "openTime",
  close_time AS "closeTime", slot_count AS "slotCount", pachinko_count AS "pachinkoCount",
  is_location_approximate AS "isLocationApproximate"`;

@Injectable()
export class HallsRepository {
  constructor(private readonly database: Database) {}

  async findHall(hallId: string): Promise<Hall | undefined> {
    const { rows } = await this.database.query<Hall>(`SELECT ${HALL_COLUMNS} FROM halls WHERE id = $1`, [
      hallId,
    ]);
    return rows.at(0);
  }

  async listMarkers(): Promise<HallMarkerList['items']> {
    const { rows } = await this.database.query<HallMarkerList['items'][number]>(
      'SELECT id, lat, lng FROM halls',
    );
    return rows;
  }

  async listInstalledModels(hallId: string): Promise<InstalledModel[]> {
    const { rows } = await this.database.query<InstalledModel>(
      `SELECT model_id AS "modelId", model_name AS "modelName", units
         FROM hall_models
        WHERE hall_id = $1
        ORDER BY units DESC NULLS LAST, model_name`,
      [hallId],
    );
    return rows;
  }

  /** Blocks other writers of `halls`, but no reader, until `transaction` ends. */
  async listHallsForUpdate(transaction: Queryable): Promise<HallRecord[]> {
    await transaction.query('LOCK TABLE halls IN SHARE ROW EXCLUSIVE MODE');
    const { rows } = await transaction.query<HallRecord>(
      `SELECT ${HALL_COLUMNS}, source FROM halls ORDER BY id`,
    );
    return rows;
  }

  /** Inserts in address order, so that the matches of a place name share heap pages. */
  async upsertHalls(transaction: Queryable, halls: HallRecord[]): Promise<void> {
    const rows = halls.map((hall) => ({
      ...hall,
      searchName: normalizeSearchText(hall.name),
      searchAddress: normalizeSearchText(hall.address),
    }));
    await transaction.query(
      `INSERT INTO halls (id, name, prefecture, address, lat, lng, open_time, close_time, slot_count,
                          pachinko_count, is_location_approximate, source, search_name, search_address)
       SELECT *
         FROM json_to_recordset($1) AS records (
                id text, name text, prefecture text, address text, lat double precision, lng double precision,
                "openTime" text, "closeTime" text, "slotCount" integer, "pachinkoCount" integer,
                "isLocationApproximate" boolean, source text, "searchName" text, "searchAddress" text)
        ORDER BY address
           ON CONFLICT (id) DO UPDATE
          SET name = excluded.name, prefecture = excluded.prefecture, address = excluded.address,
              lat = excluded.lat, lng = excluded.lng,
              open_time = excluded.open_time, close_time = excluded.close_time,
              slot_count = excluded.slot_count, pachinko_count = excluded.pachinko_count,
              is_location_approximate = excluded.is_location_approximate, source = excluded.source,
              search_name = excluded.search_name, search_address = excluded.search_address`,
      [JSON.stringify(rows)],
    );
  }

  /** Replaces the whole list of every hall that occurs in `records`. */
  async replaceInstalledModels(transaction: Queryable, records: InstalledModelRecord[]): Promise<void> {
    const hallIds = [...new Set(records.map((record) => record.hallId))];
    await transaction.query('DELETE FROM hall_models WHERE hall_id = ANY ($1)', [hallIds]);
    await transaction.query(
      `INSERT INTO hall_models (hall_id, model_id, model_name, units)
       SELECT *
         FROM json_to_recordset($1) AS records ("hallId" text, "modelId" text, "modelName" text, units integer)`,
      [JSON.stringify(records)],
    );
  }
}
