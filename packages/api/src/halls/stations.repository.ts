import { Injectable } from '@nestjs/common';
import type { Prefecture } from '@rokuscope/shared';
import { Database, type Queryable } from '../database/database.ts';
import type { Station } from './stations.schemas.ts';

export type StationRecord = Station & { lineCount: number; searchNames: string[] };

const MAX_RESULT_COUNT = 8;

@Injectable()
export class StationsRepository {
  constructor(private readonly database: Database) {}

  /** Exact matches come first, then the stations with the most lines. */
  async listStationsByPrefix(prefix: string, prefecture: Prefecture | undefined): Promise<Station[]> {
    const { rows } = await this.database.query<Station>(
      `SELECT id, name, name_latin AS "nameLatin", prefecture, lat, lng
         FROM station_names JOIN stations ON id = station_id
        WHERE search_name BETWEEN $1 AND $1 || U&'\\+10FFFF' AND ($2::text IS NULL OR prefecture = $2)
        GROUP BY id
        ORDER BY bool_or(search_name = $1) DESC, line_count DESC, id
        LIMIT ${MAX_RESULT_COUNT}`,
      [prefix, prefecture],
    );
    return rows;
  }

  async replaceStations(transaction: Queryable, stations: StationRecord[]): Promise<void> {
    await transaction.query('TRUNCATE station_names, stations');
    await transaction.query(
      `WITH records AS (
         SELECT *
           FROM json_to_recordset($1) AS records (
                  id integer, name text, "nameLatin" text, prefecture text, lat double precision,
                  lng double precision, "lineCount" integer, "searchNames" text[])
       ), inserted_stations AS (
         INSERT INTO stations (id, name, name_latin, prefecture, lat, lng, line_count)
         SELECT id, name, "nameLatin", prefecture, lat, lng, "lineCount" FROM records
       )
       INSERT INTO station_names (search_name, station_id)
       SELECT DISTINCT unnest("searchNames"), id FROM records`,
      [JSON.stringify(stations)],
    );
  }
}
