import { Injectable } from '@nestjs/common';
import type { Coordinates, Prefecture } from '@rokuscope/shared';
import { Database } from '../database/database.ts';
import { createSubstringPattern, getNgrams } from '../database/text-search.ts';
import { createPage, PAGE_ROW_LIMIT } from '../http/pagination.ts';
import { HALL_COLUMNS } from './halls.repository.ts';
import type { Hall, HallList } from './halls.schemas.ts';

export type HallFilter = {
  /** Normalised terms, each of which must occur in the name or the address. */
  terms: string[];
  prefecture?: Prefecture;
  /** A model that the hall must have installed. */
  modelId?: string;
  /** Sorts by distance from `origin` instead of by address. */
  origin?: Coordinates;
  /** The id of the previous page's last hall. */
  cursor?: string;
};

type SearchStrategy = 'orderedScan' | 'filterIndex';

const ORDERED_SCAN_ROW_LIMIT = 500;
const NGRAM_SCAN_ROW_LIMIT = 60;

function isSelective({ terms, modelId }: HallFilter): boolean {
  return terms.length > 0 || modelId !== undefined;
}

@Injectable()
export class HallSearchRepository {
  constructor(private readonly database: Database) {}

  /** A common term or model fills the page from the first rows in sort order; a rare one needs its index. */
  async listHalls(filter: HallFilter): Promise<HallList> {
    let rows = await this.queryHalls(filter, 'orderedScan');
    if (rows.length < PAGE_ROW_LIMIT && isSelective(filter))
      rows = await this.queryHalls(filter, 'filterIndex');
    return createPage(rows, 'id');
  }

  private async queryHalls(
    { terms, prefecture, modelId, origin, cursor }: HallFilter,
    strategy: SearchStrategy,
  ): Promise<Hall[]> {
    const values: unknown[] = [];
    const bindValue = (value: unknown): string => `$${values.push(value)}`;

    const sortKey = origin
      ? `unit_vector <-> get_unit_vector(${bindValue(origin.lat)}, ${bindValue(origin.lng)})`
      : 'address';
    const conditions: string[] = [];
    if (prefecture) conditions.push(`prefecture = ${bindValue(prefecture)}`);
    if (cursor)
      conditions.push(
        `(${sortKey}, id) > (SELECT ${sortKey}, id FROM halls WHERE id = ${bindValue(cursor)})`,
      );
    if (strategy === 'filterIndex' && modelId)
      conditions.push(
        `id = ANY (ARRAY(SELECT hall_id FROM hall_models WHERE model_id = ${bindValue(modelId)}))`,
      );
    if (strategy === 'filterIndex' && terms.length > 0)
      conditions.push(`split_into_ngrams(search_text) @> ${bindValue(terms.flatMap(getNgrams))}`);
    // In address order, the scan can skip the halls that lack the first n-gram.
    if (strategy === 'orderedScan' && terms.length > 0 && !origin) {
      const ngramConditions = [`ngram = ${bindValue(getNgrams(terms[0])[0])}`, ...conditions];
      conditions.push(
        `id = ANY (ARRAY(SELECT id FROM hall_ngrams
                          WHERE ${ngramConditions.join(' AND ')}
                          ORDER BY address, id LIMIT ${NGRAM_SCAN_ROW_LIMIT}))`,
      );
    }

    // A scalar subquery looks up each candidate, whereas a join may read every hall that has the model.
    const modelCondition =
      strategy === 'orderedScan' && modelId
        ? `(SELECT true FROM hall_models WHERE hall_id = id AND model_id = ${bindValue(modelId)})`
        : 'true';

    // A GiST scan cannot sort by a second column, so it includes ties and the next step sorts them by id.
    const scanLimit = `ORDER BY sort_key
      FETCH FIRST ${isSelective({ terms, modelId }) ? ORDERED_SCAN_ROW_LIMIT : PAGE_ROW_LIMIT} ROWS WITH TIES`;

    const { rows } = await this.database.query<Hall>(
      `WITH candidates AS MATERIALIZED (
         SELECT id, search_text, ${sortKey} AS sort_key
           FROM halls
          WHERE ${['NOT is_closed', ...conditions].join(' AND ')}
          ${strategy === 'orderedScan' ? scanLimit : ''}
       ), page AS (
         SELECT id, sort_key
           FROM candidates
          WHERE search_text LIKE ALL (${bindValue(terms.map(createSubstringPattern))})
            AND ${modelCondition}
          ORDER BY sort_key, id
          LIMIT ${PAGE_ROW_LIMIT}
       )
       SELECT ${HALL_COLUMNS} FROM page JOIN halls USING (id) ORDER BY sort_key, id`,
      values,
    );
    return rows;
  }
}
