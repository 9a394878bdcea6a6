import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.ts';

export type RecordScope = { userId: string; kind: string };

export type SyncCounters = { revision: number; byteCount: number };

export type StoredChange = { changeId: string; attempt: number };

export type RecordRow = StoredChange & {
  id: string;
  revision: number;
  /** Earlier changes of this record, newest first, one per changeId. */
  replacedChanges: StoredChange[];
  formatVersion: number;
  document: string | null;
};

const PAGE_ROW_COUNT = 500;
const PAGE_BYTES = 1_000_000;

const RECORD_COLUMNS = `id, revision, change_id AS "changeId", attempt, replaced_changes AS "replacedChanges",
  format_version AS "formatVersion", document`;

@Injectable()
export class SyncRepository {
  constructor(private readonly database: Database) {}

  async lockCounters(transaction: Queryable, userId: string): Promise<SyncCounters> {
    const { rows } = await transaction.query<SyncCounters>(
      `INSERT INTO sync_counters (user_id) VALUES ($1)
           ON CONFLICT (user_id) DO UPDATE SET revision = sync_counters.revision
    RETURNING revision, byte_count AS "byteCount"`,
      [userId],
    );
    return rows[0];
  }

  async updateCounters(
    transaction: Queryable,
    userId: string,
    { revision, byteCount }: SyncCounters,
  ): Promise<void> {
    await transaction.query('UPDATE sync_counters SET revision = $2, byte_count = $3 WHERE user_id = $1', [
      userId,
      revision,
      byteCount,
    ]);
  }

  async findRecords(
    transaction: Queryable,
    { userId, kind }: RecordScope,
    ids: string[],
  ): Promise<RecordRow[]> {
    const { rows } = await transaction.query<RecordRow>(
      `SELECT ${RECORD_COLUMNS} FROM synced_records WHERE user_id = $1 AND kind = $2 AND id = ANY($3)`,
      [userId, kind, ids],
    );
    return rows;
  }

  async upsertRecords(
    transaction: Queryable,
    { userId, kind }: RecordScope,
    records: RecordRow[],
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO synced_records
              (user_id, kind, id, revision, change_id, attempt, replaced_changes, format_version, document)
       SELECT $1, $2, id, revision, "changeId", attempt, "replacedChanges", "formatVersion", document
         FROM json_to_recordset($3)
           AS record(id uuid, revision integer, "changeId" uuid, attempt integer, "replacedChanges" jsonb,
                     "formatVersion" integer, document text)
           ON CONFLICT (user_id, kind, id) DO UPDATE
          SET revision = excluded.revision, change_id = excluded.change_id, attempt = excluded.attempt,
              replaced_changes = excluded.replaced_changes, format_version = excluded.format_version,
              document = excluded.document`,
      [userId, kind, JSON.stringify(records)],
    );
  }

  /** Returns the records after revision `cursor`. A page ends at PAGE_ROW_COUNT rows or after PAGE_BYTES. */
  async listRecords(
    { userId, kind }: RecordScope,
    cursor: number,
  ): Promise<{ rows: RecordRow[]; hasMore: boolean }> {
    const { rows } = await this.database.query<RecordRow & { hasNext: boolean }>(
      `SELECT ${RECORD_COLUMNS}, has_next AS "hasNext"
         FROM (SELECT id, revision, change_id, attempt, replaced_changes, format_version, document,
                      lead(revision) OVER by_revision IS NOT NULL AS has_next,
                      sum(octet_length(document))
                        OVER (by_revision ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS preceding_bytes
                 FROM synced_records
                WHERE user_id = $1 AND kind = $2 AND revision > $3
               WINDOW by_revision AS (ORDER BY revision)
                ORDER BY revision
                LIMIT ${PAGE_ROW_COUNT}) AS page
        WHERE coalesce(preceding_bytes, 0) < ${PAGE_BYTES}
        ORDER BY revision`,
      [userId, kind, cursor],
    );
    return { rows, hasMore: rows.at(-1)?.hasNext ?? false };
  }
}
