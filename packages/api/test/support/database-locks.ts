import { onTestFinished } from 'vitest';
import { waitUntil } from './wait-until.ts';

/** Runs `sql` in a transaction, which keeps its locks until the returned function commits it or the test ends. */
export async function holdLocks(database, sql, values) {
  const client = await database.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN; SET LOCAL idle_in_transaction_session_timeout = 0');
  await client.query(sql, values);
  return () => client.query('COMMIT');
}

export function waitForBlockedQueries(database, queryCount) {
  return waitUntil(async () => {
    const { rowCount } = await database.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount === queryCount;
  });
}
