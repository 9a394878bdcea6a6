import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import { SERVER_CONFIG, type ServerConfig } from '../config/config.ts';

/** The pool or an open transaction. `sql` must not contain values: each distinct text is prepared and kept. */
export type Queryable = {
  query<Row extends pg.QueryResultRow>(sql: string, values?: unknown[]): Promise<pg.QueryResult<Row>>;
};

const CONNECTION_TIMEOUT_MS = 5000;

const statementNames = new Map<string, string>();

/** A named statement is parsed once per connection instead of once per call. */
function createNamedStatement(sql: string, values: unknown[] = []): pg.QueryConfig {
  if (!statementNames.has(sql)) statementNames.set(sql, `statement_${statementNames.size}`);
  return { name: statementNames.get(sql), text: sql, values };
}

/** Rows hold times as ISO strings and dates as YYYY-MM-DD, as responses do. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  types.setTypeParser(DATE, (text) => text);
  return types;
}

@Injectable()
export class Database implements Queryable, OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  readonly pool: pg.Pool;

  constructor(@Inject(SERVER_CONFIG) config: Pick<ServerConfig, 'DATABASE_URL'>) {
    this.pool = new pg.Pool({
      connectionString: config.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      types: createTypeParsers(),
    });
    // A dropped connection emits 'error' on the pool when idle and on the client when checked out.
    // Either event ends the process unless it has a listener.
    const logError = (error: Error): void => this.logger.warn(`Connection lost: ${error.message}`);
    this.pool.on('error', logError);
    this.pool.on('connect', (client) => client.on('error', logError));
  }

  query<Row extends pg.QueryResultRow>(sql: string, values?: unknown[]): Promise<pg.QueryResult<Row>> {
    return this.pool.query<Row>(createNamedStatement(sql, values));
  }

  /** Commits when `callback` resolves and rolls back when it rejects. */
  async runTransaction<Result>(callback: (transaction: Queryable) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect();
    let rollbackError: Error | undefined;
    try {
      await client.query('BEGIN');
      const result = await callback({
        query: (sql, values) => client.query(createNamedStatement(sql, values)),
      });
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((cause: Error) => (rollbackError = cause));
      throw error;
    } finally {
      // An error argument makes the pool discard the client.
      client.release(rollbackError);
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}

/** Opens a pool for the duration of `callback`, for use outside the Nest application. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = new Database({ DATABASE_URL: databaseUrl });
  try {
    return await callback(database);
  } finally {
    await database.pool.end();
  }
}
