import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database.ts';
import { createPage, PAGE_ROW_LIMIT, type Page } from '../../http/pagination.ts';
import type { HallChange, HallSuggestion } from './hall-suggestions.schemas.ts';

export type SuggestionRecord = Omit<HallSuggestion, 'hall'>;

const SUGGESTION_COLUMNS = 'id, change, observed_on AS "observedOn"';

@Injectable()
export class HallSuggestionsRepository {
  constructor(private readonly database: Database) {}

  /**
   * Replaces the member's pending suggestion of the same hall and kind. The replacement gets a new id, so that a
   * moderator cannot approve values that they have not seen.
   */
  async upsertSuggestion(userId: string, change: HallChange, observedOn: string): Promise<void> {
    await this.database.query(
      `INSERT INTO hall_suggestions (user_id, hall_id, change, observed_on)
       VALUES ($1, $2::jsonb ->> 'hallId', $2, $3)
           ON CONFLICT (user_id, hall_id, kind) DO UPDATE
          SET id = DEFAULT, change = excluded.change, observed_on = excluded.observed_on`,
      [userId, JSON.stringify(change), observedOn],
    );
  }

  async findSuggestion(suggestionId: string): Promise<SuggestionRecord | undefined> {
    const { rows } = await this.database.query<SuggestionRecord>(
      `SELECT ${SUGGESTION_COLUMNS} FROM hall_suggestions WHERE id = $1`,
      [suggestionId],
    );
    return rows.at(0);
  }

  async listSuggestions(cursor = '0'): Promise<Page<SuggestionRecord>> {
    const { rows } = await this.database.query<SuggestionRecord>(
      `SELECT ${SUGGESTION_COLUMNS} FROM hall_suggestions WHERE id > $1 ORDER BY id LIMIT ${PAGE_ROW_LIMIT}`,
      [cursor],
    );
    return createPage(rows, 'id');
  }

  /** Returns false when the suggestion is no longer pending. */
  async deleteSuggestion(queryable: Queryable, suggestionId: string): Promise<boolean> {
    const { rowCount } = await queryable.query('DELETE FROM hall_suggestions WHERE id = $1', [suggestionId]);
    return rowCount === 1;
  }
}
