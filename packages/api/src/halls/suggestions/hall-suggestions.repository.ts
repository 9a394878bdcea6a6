import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database.ts';
import { createPage, PAGE_ROW_LIMIT, type Page } from '../../http/pagination.ts';
import type { HallChange, OwnSuggestion, OwnSuggestionQuery } from './hall-suggestions.schemas.ts';

export type SuggestionRecord = { id: string; userId: string; change: HallChange; observedOn: string };

export type DecisionRecord = { status: 'approved' | 'rejected'; hallId: string | null; expiresAt: Date };

const SUGGESTION_COLUMNS = 'id, user_id AS "userId", change, observed_on AS "observedOn"';

const HALL_NAME_COLUMN = `coalesce((SELECT name FROM halls WHERE halls.id = hall_id), change ->> 'name') AS "hallName"`;

@Injectable()
export class HallSuggestionsRepository {
  constructor(private readonly database: Database) {}

  /**
   * Replaces the member's pending suggestion of the same hall and kind, if there is one. The row gets a new id, so
   * that a moderator cannot approve values that they have not seen. The kinds installedModels and machineCounts can
   * hold only some values, so they always insert a row, as does newHall.
   */
  async upsertSuggestion(
    transaction: Queryable,
    { userId, change, observedOn }: Omit<SuggestionRecord, 'id'>,
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO hall_suggestions (user_id, hall_id, change, observed_on)
       VALUES ($1, $2::jsonb ->> 'hallId', $2, $3)
           ON CONFLICT (user_id, hall_id, kind)
              WHERE status = 'pending' AND kind NOT IN ('installedModels', 'machineCounts')
           DO UPDATE SET id = DEFAULT, change = excluded.change, observed_on = excluded.observed_on`,
      [userId, JSON.stringify(change), observedOn],
    );
  }

  async findPendingSuggestion(suggestionId: string): Promise<SuggestionRecord | undefined> {
    const { rows } = await this.database.query<SuggestionRecord>(
      `SELECT ${SUGGESTION_COLUMNS} FROM hall_suggestions WHERE id = $1 AND status = 'pending'`,
      [suggestionId],
    );
    return rows.at(0);
  }

  /** Returns false when the suggestion is no longer pending. */
  async lockPendingSuggestion(transaction: Queryable, suggestionId: string): Promise<boolean> {
    const { rowCount } = await transaction.query(
      `SELECT FROM hall_suggestions WHERE id = $1 AND status = 'pending' FOR UPDATE`,
      [suggestionId],
    );
    return rowCount === 1;
  }

  async listPendingSuggestions(cursor = '0'): Promise<Page<SuggestionRecord>> {
    const { rows } = await this.database.query<SuggestionRecord>(
      `SELECT ${SUGGESTION_COLUMNS}
         FROM hall_suggestions
        WHERE status = 'pending' AND id > $1
        ORDER BY id
        LIMIT ${PAGE_ROW_LIMIT}`,
      [cursor],
    );
    return createPage(rows, 'id');
  }

  async listUserSuggestions(
    userId: string,
    { hallId, cursor }: OwnSuggestionQuery,
  ): Promise<Page<OwnSuggestion>> {
    const { rows } = await this.database.query<OwnSuggestion>(
      `SELECT id, observed_on AS "observedOn", status, kind, hall_id AS "hallId", ${HALL_NAME_COLUMN},
              CASE WHEN status = 'pending' OR kind NOT IN ('position', 'newHall') THEN change END AS change
         FROM hall_suggestions
        WHERE user_id = $1 AND ($2::text IS NULL OR hall_id = $2) AND ($3::bigint IS NULL OR id < $3)
        ORDER BY id DESC
        LIMIT ${PAGE_ROW_LIMIT}`,
      [userId, hallId, cursor],
    );
    return createPage(rows, 'id');
  }

  /** Erases the member's position, and returns the hall's name. */
  async storeDecision(
    transaction: Queryable,
    suggestionId: string,
    { status, hallId, expiresAt }: DecisionRecord,
  ): Promise<string> {
    const { rows } = await transaction.query<{ hallName: string }>(
      `UPDATE hall_suggestions
          SET status = $2, hall_id = $3, expires_at = $4, change = change - ARRAY['lat', 'lng', 'accuracyM']
        WHERE id = $1
       RETURNING ${HALL_NAME_COLUMN}`,
      [suggestionId, status, hallId, expiresAt],
    );
    return rows[0].hallName;
  }
}
