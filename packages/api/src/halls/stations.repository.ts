import { Injectable } from '@nestjs/common';
import { STATION_KEYWORD_SUFFIX, type Prefecture } from '@rokuscope/shared';
import { Database, type Queryable } from '../database/database.ts';
import type { Station } from './stations.schemas.ts';

export type StationRecord = Station & { lineCount: number; keywords: string[] };

type StationKeywordRow = Pick<StationRecord, 'prefecture' | 'lat' | 'lng' | 'keywords'>;

const MAX_RESULT_COUNT = 8;

@Injectable()
export class StationsRepository {
  constructor(private readonly database: Database) {}

  /** Uses the first of `prefixes` that has a match. Exact matches come first, then the stations with the most lines. */
  async listStationsByPrefix(prefixes: string[], prefecture: Prefecture | undefined): Promise<Station[]> {
    const { rows } = await this.database.query<Station>(
      `WITH matches AS (
         SELECT id, search_name IN (prefix, prefix || $3) AS is_exact
           FROM unnest($1::text[]) WITH ORDINALITY AS prefixes (prefix, prefix_index)
           JOIN station_names ON search_name BETWEEN prefix AND prefix || U&'\\+10FFFF'
           JOIN stations ON id = station_id
          WHERE $2::text IS NULL OR prefecture = $2
          ORDER BY prefix_index
          FETCH FIRST ROW WITH TIES
       )
       SELECT stations.id, name, name_latin AS "nameLatin", prefecture, lat, lng
         FROM matches JOIN stations ON stations.id = matches.id
        GROUP BY stations.id
        ORDER BY bool_or(is_exact) DESC, line_count DESC, stations.id
        LIMIT ${MAX_RESULT_COUNT}`,
      [prefixes, prefecture, STATION_KEYWORD_SUFFIX],
    );
    return rows;
  }

  async listStationKeywords(): Promise<StationKeywordRow[]> {
    const { rows } = await this.database.query<StationKeywordRow>(
      `SELECT prefecture, lat, lng, json_agg(search_name) AS keywords
         FROM stations JOIN station_names ON station_id = id
        GROUP BY id
        ORDER BY id`,
    );
    return rows;
  }

  async replaceStations(transaction: Queryable, stations: StationRecord[]): Promise<void> {
    await transaction.query('TRUNCATE stations, station_names');
    await transaction.query(
      `WITH records AS (
         SELECT *
           FROM json_to_recordset($1) AS records (
                  id integer, name text, "nameLatin" text, prefecture text, lat double precision,
                  lng double precision, "lineCount" integer, keywords text[])
       ), inserted_stations AS (
         INSERT INTO stations (id, name, name_latin, prefecture, lat, lng, line_count)
         SELECT id, name, "nameLatin", prefecture, lat, lng, "lineCount" FROM records
       )
       INSERT INTO station_names (search_name, station_id)
       SELECT DISTINCT unnest(keywords), id FROM records`,
      [JSON.stringify(stations)],
    );
  }
}
