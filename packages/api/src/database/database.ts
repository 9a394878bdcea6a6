import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import type { ServerConfig } from '../config/config.ts';
import { createPool } from './create-pool.ts';
import { convertDriverError, DatabaseUnavailableError } from './database-errors.ts';

/** The pool or an open transaction. `sql` must not contain values: each distinct text is prepared and kept. */
export type Queryable = {
  query<Row extends pg.QueryResultRow>(sql: string, values?: unknown[]): Promise<pg.QueryResult<Row>>;
};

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

function rethrowDriverError(error: Error): never {
  throw convertDriverError(error);
}

export class Database implements Queryable, OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  readonly pool: pg.Pool;

  constructor(config: Pick<ServerConfig, 'DATABASE_URL'>, poolOptions?: pg.PoolConfig) {
    this.pool = createPool(config.DATABASE_URL, { ...poolOptions, types: createTypeParsers() }, (error) =>
      this.logger.warn(`Connection lost: ${error.message}`),
    );
  }

  query<Row extends pg.QueryResultRow>(sql: string, values?: unknown[]): Promise<pg.QueryResult<Row>> {
    return this.pool.query<Row>(createNamedStatement(sql, values)).catch(rethrowDriverError);
  }

  /** Commits when `callback` resolves and rolls back when it rejects. */
  async runTransaction<Result>(callback: (transaction: Queryable) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect().catch(rethrowDriverError);
    let shouldDiscardClient = false;
    try {
      await client.query('BEGIN').catch(rethrowDriverError);
      const result = await callback({
        query: (sql, values) => client.query(createNamedStatement(sql, values)).catch(rethrowDriverError),
      });
      await client.query('COMMIT').catch(rethrowDriverError);
      return result;
    } catch (error) {
      // Closing the connection also rolls back, without waiting for a server that may not respond.
      if (error instanceof DatabaseUnavailableError) shouldDiscardClient = true;
      else await client.query('ROLLBACK').catch(() => (shouldDiscardClient = true));
      throw error;
    } finally {
      client.release(shouldDiscardClient);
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
