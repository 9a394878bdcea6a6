import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database.ts';
import { HALL_COLUMNS } from '../halls.repository.ts';
import type { DirectoryHall } from '../halls.schemas.ts';
import type { NameSpellings } from './hall-keywords.ts';

type HallRow = Omit<DirectoryHall, 'searchText' | 'keywords'>;

@Injectable()
export class HallDirectoryRepository {
  constructor(private readonly database: Database) {}

  /** Changes with every write to the tables that the directory is built from. */
  async getRevision(): Promise<string> {
    const { rows } = await this.database.query<{ revision: string }>(
      'SELECT revision FROM hall_directory_revision',
    );
    return rows[0].revision;
  }

  async listHalls(): Promise<HallRow[]> {
    const { rows } = await this.database.query<HallRow>(
      `SELECT ${HALL_COLUMNS}, coalesce(model_ids, '{}') AS "modelIds"
         FROM halls
         LEFT JOIN (SELECT hall_id, array_agg(model_id ORDER BY model_id) AS model_ids
                      FROM hall_models
                     WHERE model_id IS NOT NULL
                     GROUP BY hall_id) AS models ON hall_id = id
        ORDER BY address, id`,
    );
    return rows;
  }

  async listNameSpellings(): Promise<NameSpellings[]> {
    const { rows } = await this.database.query<NameSpellings>('SELECT name, spellings FROM name_spellings');
    return rows;
  }

  async replaceNameSpellings(transaction: Queryable, names: NameSpellings[]): Promise<void> {
    await transaction.query('DELETE FROM name_spellings');
    await transaction.query(
      `INSERT INTO name_spellings (name, spellings)
       SELECT * FROM json_to_recordset($1) AS records (name text, spellings text[])`,
      [JSON.stringify(names)],
    );
  }
}
