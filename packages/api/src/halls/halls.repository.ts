import { Injectable } from '@nestjs/common';
import { normalizeSearchText, type Coordinates } from '@rokuscope/shared';
import { Database, type Queryable } from '../database/database.ts';
import type { Hall, HallDetail, InstalledModel } from './halls.schemas.ts';

/** The values that an import writes. */
export type HallRecord = Omit<Hall, 'isClosed'> & { source: string | null };

export type ListedHall = HallRecord & Pick<HallDetail, 'isClosed' | 'confirmationDates'>;

/** The values that a member can correct. Its keys are also the keys of `confirmationDates`. */
export type HallUpdate = {
  hours?: { openTime: string; closeTime: string };
  slotCount?: number;
  pachinkoCount?: number;
  installedModels?: InstalledModel[];
  position?: Coordinates;
  isClosed?: boolean;
};

/**
 * Maps a value's name (a key of HallUpdate, or "model:<modelName>") to "<observedOn>/<suggestion id>" of the approved
 * suggestion that set it. A later observation has a greater string. "installedModels" has that of the latest data table.
 */
export type ObservationKeys = Partial<Record<string, string>>;

export type HallDetailRecord = HallDetail & { observationKeys: ObservationKeys };

export type ApprovedUpdate = { update: HallUpdate; observationKeys: ObservationKeys; observedOn: string };

export type InstalledModelRecord = InstalledModel & { hallId: string };

/** The select list of a `Hall`. */
export const HALL_COLUMNS = `id, name, prefecture, address, lat, lng, open_time AS "openTime",
  close_time AS "closeTime", slot_count AS "slotCount", pachinko_count AS "pachinkoCount",
  is_location_approximate AS "isLocationApproximate", is_closed AS "isClosed", is_unconfirmed AS "isUnconfirmed"`;

@Injectable()
export class HallsRepository {
  constructor(private readonly database: Database) {}

  async findHall(hallId: string): Promise<Hall | undefined> {
    const { rows } = await this.database.query<Hall>(`SELECT ${HALL_COLUMNS} FROM halls WHERE id = $1`, [
      hallId,
    ]);
    return rows.at(0);
  }

  async listHallDetails(
    hallIds: string[],
    queryable: Queryable = this.database,
  ): Promise<HallDetailRecord[]> {
    const { rows } = await queryable.query<HallDetailRecord>(
      `SELECT ${HALL_COLUMNS}, confirmation_dates AS "confirmationDates", observation_keys AS "observationKeys",
              ARRAY(SELECT json_build_object('modelId', model_id, 'modelName', model_name, 'units', units)
                      FROM hall_models
                     WHERE hall_id = halls.id
                     ORDER BY units DESC NULLS LAST, model_name) AS "installedModels"
         FROM halls
        WHERE id = ANY ($1)`,
      [hallIds],
    );
    return rows;
  }

  /** `update` must have at least one value. Also clears is_unconfirmed, because a member has observed the hall. */
  async applyUpdate(
    transaction: Queryable,
    hallId: string,
    { update, observationKeys, observedOn }: ApprovedUpdate,
  ): Promise<void> {
    const { hours, slotCount, pachinkoCount, position, isClosed, installedModels } = update;
    await transaction.query(
      `UPDATE halls
          SET open_time = coalesce($2, open_time), close_time = coalesce($3, close_time),
              slot_count = coalesce($4, slot_count), pachinko_count = coalesce($5, pachinko_count),
              lat = coalesce($6, lat), lng = coalesce($7, lng),
              is_location_approximate = is_location_approximate AND $6 IS NULL,
              is_closed = coalesce($8, is_closed), is_unconfirmed = false,
              observation_keys = observation_keys || $9,
              confirmation_dates = confirmation_dates || (
                SELECT jsonb_object_agg(value_name, greatest(confirmation_dates ->> value_name, $11))
                  FROM unnest($10::text[]) AS value_name)
        WHERE id = $1`,
      [
        hallId,
        hours?.openTime,
        hours?.closeTime,
        slotCount,
        pachinkoCount,
        position?.lat,
        position?.lng,
        isClosed,
        JSON.stringify(observationKeys),
        Object.keys(update),
        observedOn,
      ],
    );
    if (installedModels)
      await this.replaceInstalledModels(
        transaction,
        installedModels.map((model) => ({ ...model, hallId })),
        [hallId],
      );
  }

  /** Blocks other writers of `halls`, but no reader, until `transaction` ends. */
  async lockHalls(transaction: Queryable): Promise<void> {
    await transaction.query('LOCK TABLE halls IN SHARE ROW EXCLUSIVE MODE');
  }

  /** Returns the halls that are not closed within 0.04 degrees, which is more than 3 km throughout Japan. */
  async listNeighborHalls({ lat, lng }: Coordinates, queryable: Queryable = this.database): Promise<Hall[]> {
    const { rows } = await queryable.query<Hall>(
      `SELECT ${HALL_COLUMNS} FROM halls WHERE NOT is_closed AND abs(lat - $1) < 0.04 AND abs(lng - $2) < 0.04`,
      [lat, lng],
    );
    return rows;
  }

  async listHallsForUpdate(transaction: Queryable): Promise<ListedHall[]> {
    await this.lockHalls(transaction);
    const { rows } = await transaction.query<ListedHall>(
      `SELECT ${HALL_COLUMNS}, confirmation_dates AS "confirmationDates", source FROM halls ORDER BY id`,
    );
    return rows;
  }

  async upsertHalls(transaction: Queryable, halls: HallRecord[]): Promise<void> {
    const rows = halls.map((hall) => ({ ...hall, searchName: normalizeSearchText(hall.name) }));
    await transaction.query(
      `INSERT INTO halls (id, name, prefecture, address, lat, lng, open_time, close_time, slot_count,
                          pachinko_count, is_location_approximate, source, search_name, is_unconfirmed)
       SELECT *
         FROM json_to_recordset($1) AS records (
                id text, name text, prefecture text, address text, lat double precision, lng double precision,
                "openTime" text, "closeTime" text, "slotCount" integer, "pachinkoCount" integer,
                "isLocationApproximate" boolean, source text, "searchName" text, "isUnconfirmed" boolean)
           ON CONFLICT (id) DO UPDATE
          SET name = excluded.name, prefecture = excluded.prefecture, address = excluded.address,
              lat = excluded.lat, lng = excluded.lng,
              open_time = excluded.open_time, close_time = excluded.close_time,
              slot_count = excluded.slot_count, pachinko_count = excluded.pachinko_count,
              is_location_approximate = excluded.is_location_approximate, source = excluded.source,
              search_name = excluded.search_name, is_unconfirmed = excluded.is_unconfirmed`,
      [JSON.stringify(rows)],
    );
  }

  /** Replaces the whole list of each hall in `hallIds`. */
  async replaceInstalledModels(
    transaction: Queryable,
    records: InstalledModelRecord[],
    hallIds = records.map(({ hallId }) => hallId),
  ): Promise<void> {
    await transaction.query('DELETE FROM hall_models WHERE hall_id = ANY ($1)', [hallIds]);
    await transaction.query(
      `INSERT INTO hall_models (hall_id, model_id, model_name, units)
       SELECT *
         FROM json_to_recordset($1) AS records ("hallId" text, "modelId" text, "modelName" text, units integer)`,
      [JSON.stringify(records)],
    );
  }
}
