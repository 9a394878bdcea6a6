import pg from 'pg';

/**
 * SQLSTATE prefixes: connection exception, read-only transaction (a demoted primary), transaction rollback
 * (a deadlock), insufficient resources, and operator intervention (a shutdown or statement_timeout).
 */
const TRANSIENT_SQLSTATE_PREFIXES = ['08', '25006', '40', '53', '57'];
const DATA_EXCEPTION_CLASS = '22';
const FOREIGN_KEY_VIOLATION = '23503';

/** A failure that does not depend on the statement, so a retry may succeed. */
export class DatabaseUnavailableError extends Error {}

export function isForeignKeyViolation(error: Error): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

/** Classifies an error from pg. */
export function convertDriverError(error: NodeJS.ErrnoException): Error {
  // pg reports socket errors and its own timeouts without a SQLSTATE. An AggregateError has an empty message.
  if (!(error instanceof pg.DatabaseError)) return new DatabaseUnavailableError(error.message || error.code);

  if (TRANSIENT_SQLSTATE_PREFIXES.some((prefix) => error.code?.startsWith(prefix)))
    return new DatabaseUnavailableError(error.message);
  // The message of a data exception quotes the value, which must not reach the log.
  if (error.code?.startsWith(DATA_EXCEPTION_CLASS))
    return new Error(
      `PostgreSQL rejected a value in routine (${error.routine}) with SQLSTATE (${error.code})`,
    );
  return error;
}
