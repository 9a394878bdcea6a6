import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { getMediaUrl } from '../media/media.schemas.ts';
import type { FeedPost, PostPage } from './posts.schemas.ts';
import type { SearchTerm } from './search-terms.ts';
import { createPage, PAGE_ROW_LIMIT, type SequencedRow } from './sequence-page.ts';
import { createVisibilityCondition, VIEWER_ID } from './visibility.sql.ts';

const MAX_SEQUENCE = '9223372036854775807';

const FILTER_COLUMNS = [
  ['postId', 'id'],
  ['authorId', 'author_id'],
  ['hall', 'hall_id'],
  ['model', 'model_id'],
  ['tag', 'tag'],
] as const;

/** A term in more than about 2% of posts fills a page within this many rows. */
const RECENT_SCAN_ROW_COUNT = 1000;

/** The index only narrows the candidates: a text can have every bigram of a term without having the term. */
const MATCHES_EVERY_TERM = `
  (SELECT bool_and((strpos(posts.search_text, terms.text) > 0
                    OR posts.hall_id = ANY (terms.hall_ids)
                    OR posts.model_id = ANY (terms."modelIds")) IS TRUE)
     FROM terms)`;

export type PostFilter = Partial<Record<(typeof FILTER_COLUMNS)[number][0] | 'cursor', string>> & {
  terms?: SearchTerm[];
};

function createListSql(condition: string): string {
  return `SELECT * FROM posts WHERE sequence < $2 AND ${condition} ORDER BY sequence DESC LIMIT ${PAGE_ROW_LIMIT}`;
}

/**
 * Scans the newest rows first, which is fastest for a common term, and reads the index only when they do not fill
 * the page. MATERIALIZED keeps the planner from serving the second step with an ordered scan of the whole table.
 */
function createSearchSql(condition: string, termsParameter: string): string {
  return `
    WITH terms AS MATERIALIZED (
      SELECT *, ARRAY(SELECT id FROM halls WHERE strpos(search_name, term.text) > 0) AS hall_ids
        FROM unnest(${termsParameter}::jsonb[]) AS element,
             jsonb_to_record(element) AS term (text text, "modelIds" text[], "indexQuery" text)
    ), index_query AS (
      SELECT string_agg(format('(%s)', array_to_string(
               "indexQuery" || ARRAY(SELECT quote_literal('hall:' || unnest(hall_ids))), ' | ')), ' & ')::tsquery
        FROM terms
    ), recent_matches AS MATERIALIZED (
      SELECT sequence
        FROM (SELECT * FROM posts WHERE sequence < $2 ORDER BY sequence DESC LIMIT ${RECENT_SCAN_ROW_COUNT}) AS posts
       WHERE ${condition} AND ${MATCHES_EVERY_TERM}
       ORDER BY sequence DESC LIMIT ${PAGE_ROW_LIMIT}
    ), index_matches AS MATERIALIZED (
      SELECT sequence FROM posts
       WHERE (SELECT count(*) FROM recent_matches) < ${PAGE_ROW_LIMIT}
         AND create_post_lexemes(search_text, hall_id, model_id) @@ (TABLE index_query)
         AND ${condition} AND ${MATCHES_EVERY_TERM}
    )
    SELECT * FROM posts
     WHERE sequence = ANY (ARRAY(TABLE recent_matches
                                 UNION SELECT sequence FROM index_matches WHERE sequence < $2
                                 ORDER BY sequence DESC LIMIT ${PAGE_ROW_LIMIT}))`;
}

@Injectable()
export class FeedRepository {
  constructor(private readonly database: Database) {}

  /** Reads a page in one statement, whose text depends only on which filters are present. */
  async listPosts(filter: PostFilter, viewerId: string | undefined): Promise<PostPage> {
    const values: unknown[] = [viewerId, filter.cursor ?? MAX_SEQUENCE];
    const addParameter = (value: unknown): string => `$${values.push(value)}`;
    let condition = createVisibilityCondition('posts');
    for (const [name, column] of FILTER_COLUMNS) {
      if (filter[name] !== undefined) condition += ` AND posts.${column} = ${addParameter(filter[name])}`;
    }
    const pageSql = filter.terms
      ? createSearchSql(condition, addParameter(filter.terms))
      : createListSql(condition);

    const { rows } = await this.database.query<SequencedRow<FeedPost>>(
      `SELECT id, sequence, author_id AS "authorId", text, to_json(media_ids) AS photos, hall_id AS "hallId",
              model_id AS "modelId", tag, play_report AS "playReport", like_count AS "likeCount",
              reply_count AS "replyCount", state, created_at AS "createdAt",
              (SELECT display_name FROM users WHERE users.id = page.author_id) AS "authorName",
              (SELECT name FROM halls WHERE halls.id = page.hall_id) AS "hallName",
              (SELECT true FROM post_likes WHERE post_id = page.id AND user_id = ${VIEWER_ID}) IS TRUE AS "isLiked"
         FROM (${pageSql}) AS page
        ORDER BY sequence DESC`,
      values,
    );
    return createPage(rows.map((row) => ({ ...row, photos: row.photos.map(getMediaUrl) })));
  }
}
