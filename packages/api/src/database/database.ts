import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import type { ServerConfig } from '../config/config.ts';
import { createPool } from './create-pool.ts';
import { convertDriverError, DatabaseUnavailableError } from './database-errors.ts';

/** The pool or an open transaction. `sql` must not contain values: each distinct text is prepared and kept. */
export type Queryable = {
  query<Row extends pg.QueryResultRow>(sql: string, values?: unknown[]): Promise<pg.QueryResult<Row>>;
};

type Effect = () => unknown;

export type Transaction = Queryable & {
  /**
   * Queues an effect outside the database, such as a socket event or the removal of a file. A rollback discards it.
   * Its failure is logged and not thrown, because the transaction has succeeded.
   */
  runAfterCommit(effect: Effect): void;
};

type TransactionCallback<Result> = (transaction: Transaction) => Promise<Result>;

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
  async runTransaction<Result>(callback: TransactionCallback<Result>): Promise<Result> {
    const effects: Effect[] = [];
    const result = await this.commitStatements((queryable) =>
      callback({ ...queryable, runAfterCommit: (effect) => effects.push(effect) }),
    );
    for (const effect of effects) {
      try {
        await effect();
      } catch (error) {
        this.logger.error(`An effect failed after its commit: ${(error as Error).stack}`);
      }
    }
    return result;
  }

  /**
   * A transaction that writes rows which reference `userIds`. Every transaction locks in the same order: rows of
   * users, then rows of posts, then the rest. A write and an account deletion therefore never deadlock.
   */
  runMemberTransaction<Result>(userIds: string[], callback: TransactionCallback<Result>): Promise<Result> {
    return this.runTransaction(async (transaction) => {
      await transaction.query('SELECT FROM users WHERE id = ANY($1) FOR KEY SHARE', [userIds]);
      return callback(transaction);
    });
  }

  private async commitStatements<Result>(
    callback: (queryable: Queryable) => Promise<Result>,
  ): Promise<Result> {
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
