import { Injectable } from '@nestjs/common';
import { BLOCKED_USER_IDS, createVisibilityCondition, VIEWER_ID } from '../access/visibility.sql.ts';
import { Database } from '../database/database.ts';
import { createPage, MAX_SERIAL_ID, PAGE_ROW_LIMIT, type SequencedRow } from '../http/pagination.ts';
import { getMediaUrl } from '../media/media.schemas.ts';
import type { PostSearch } from './post-search.ts';
import type { FeedPost, PostPage, PostState } from './posts.schemas.ts';

const FILTER_COLUMNS = [
  ['postId', 'id'],
  ['authorId', 'author_id'],
  ['hall', 'hall_id'],
  ['model', 'model_id'],
  ['tag', 'tag'],
] as const;

const RECENT_SCAN_ROW_COUNT = 10_000;

/** Formatting the time here is several times cheaper than parsing and formatting it in Node.js. */
const CREATED_AT_ISO = `to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** reply_count includes replies by blocked users, so the replies are recounted when the viewer has a block. */
const VISIBLE_REPLY_COUNT = `
  CASE WHEN ${BLOCKED_USER_IDS} = '{}' THEN reply_count
       ELSE (SELECT count(*)::int FROM replies
              WHERE post_id = page.id AND replies.state <> 'hidden' AND replies.author_id <> ALL (${BLOCKED_USER_IDS}))
  END`;

export type PostFilter = Partial<Record<(typeof FILTER_COLUMNS)[number][0] | 'cursor', string>> & {
  halls?: string[];
  search?: PostSearch;
};

/** Appends a value to the statement's parameters and returns its placeholder. */
type AddParameter = (value: unknown) => string;

function createListSql(condition: string): string {
  return `SELECT * FROM posts WHERE sequence < $2 AND ${condition} ORDER BY sequence DESC LIMIT ${PAGE_ROW_LIMIT}`;
}

/** Merges one page per hall. With `hall_id = ANY`, PostgreSQL would scan the whole feed for halls with few posts. */
function createHallsListSql(condition: string, hallIds: string): string {
  return `SELECT hall_posts.*
            FROM unnest(${hallIds}) AS listed_id,
                 LATERAL (${createListSql(`${condition} AND hall_id = listed_id`)}) AS hall_posts
           ORDER BY sequence DESC LIMIT ${PAGE_ROW_LIMIT}`;
}

/**
 * Scans the newest RECENT_SCAN_ROW_COUNT rows, and reads the search index only when they do not fill the page.
 * MATERIALIZED keeps the planner from serving the last step with an ordered scan of the whole table.
 * As with VIEWER_ID, the subquery around each parameter lets PostgreSQL reuse one generic plan.
 */
function createSearchSql(condition: string, search: PostSearch, addParameter: AddParameter): string {
  const patterns = `(SELECT ${addParameter(search.patterns)}::text[])::text[]`;
  const modelTerms = `coalesce((SELECT ${addParameter(search.termsByModelId)}::jsonb) ->> model_id, '')`;
  const indexQuery = `(SELECT ${addParameter(search.indexQuery)}::tsquery)`;
  // The index only narrows the candidates: a text can have every bigram of a term without having the term.
  const isMatch = `(search_text || ' ' || hall_search_name || ${modelTerms}) LIKE ALL (${patterns}) AND ${condition}`;

  return `
    WITH recent_matches AS MATERIALIZED (
      SELECT sequence
        FROM (SELECT * FROM posts WHERE sequence < $2 ORDER BY sequence DESC LIMIT ${RECENT_SCAN_ROW_COUNT}) AS posts
       WHERE ${isMatch}
       ORDER BY sequence DESC LIMIT ${PAGE_ROW_LIMIT}
    ), index_matches AS MATERIALIZED (
      SELECT sequence FROM posts
       WHERE (SELECT count(*) FROM recent_matches) < ${PAGE_ROW_LIMIT}
         AND create_post_lexemes(search_text, hall_search_name, model_id) @@ ${indexQuery}
         AND ${isMatch}
    )
    SELECT * FROM posts
     WHERE sequence = ANY (ARRAY(TABLE recent_matches
                                 UNION SELECT sequence FROM index_matches WHERE sequence < $2
                                 ORDER BY sequence DESC LIMIT ${PAGE_ROW_LIMIT}))`;
}

function createPageSql(filter: PostFilter, addParameter: AddParameter): string {
  let condition = createVisibilityCondition('posts');
  for (const [name, column] of FILTER_COLUMNS) {
    if (filter[name] !== undefined) condition += ` AND posts.${column} = ${addParameter(filter[name])}`;
  }
  const hallIds = filter.halls && `${addParameter(filter.halls)}::text[]`;
  if (!filter.search) return hallIds ? createHallsListSql(condition, hallIds) : createListSql(condition);
  if (hallIds) condition += ` AND posts.hall_id = ANY (${hallIds})`;
  return createSearchSql(condition, filter.search, addParameter);
}

@Injectable()
export class FeedRepository {
  constructor(private readonly database: Database) {}

  /** Reads a page in one statement, whose text depends only on which filters are present. */
  async listPosts(filter: PostFilter, viewerId: string | undefined): Promise<PostPage> {
    const values: unknown[] = [viewerId, filter.cursor ?? MAX_SERIAL_ID];
    const pageSql = createPageSql(filter, (value) => `$${values.push(value)}`);

    const { rows } = await this.database.query<SequencedRow<FeedPost>>(
      `SELECT id, sequence, author_id AS "authorId", text, to_json(media_ids) AS photos, hall_id AS "hallId",
              model_id AS "modelId", tag, play_report AS "playReport", like_count AS "likeCount",
              ${VISIBLE_REPLY_COUNT} AS "replyCount", lottery, state, ${CREATED_AT_ISO} AS "createdAt",
              (SELECT display_name FROM users WHERE users.id = page.author_id) AS "authorName",
              (SELECT name FROM halls WHERE halls.id = page.hall_id) AS "hallName",
              (SELECT true FROM post_likes WHERE post_id = page.id AND user_id = ${VIEWER_ID}) IS TRUE AS "isLiked"
         FROM (${pageSql}) AS page
        ORDER BY sequence DESC`,
      values,
    );
    return createPage(
      rows.map((row) => ({ ...row, photos: row.photos.map(getMediaUrl) })),
      'sequence',
    );
  }

  async listPostStates(postIds: string[], viewerId: string | undefined): Promise<PostState[]> {
    const { rows } = await this.database.query<PostState>(
      `SELECT id, state FROM posts WHERE id = ANY($2) AND ${createVisibilityCondition('posts')}`,
      [viewerId, postIds],
    );
    return rows;
  }
}
