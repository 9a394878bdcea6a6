import { afterAll, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/support/test-database.ts';
import { waitUntil } from '../../test/support/wait-until.ts';
import { runWithDatabase } from '../database/database.ts';
import { createRelayPool } from './relay-pool.ts';

const database = await createTestDatabase();

afterAll(() => database.drop());

async function countOtherConnections() {
  const { rowCount } = await runWithDatabase(database.url, (observer) =>
    observer.query(
      `SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`,
    ),
  );
  return rowCount;
}

it('publishes while a second listener waits for the connection of the first', async () => {
  const pool = createRelayPool(database.url, console.error);
  const firstListener = await pool.connect();
  const secondListener = pool.connect();

  await pool.query('NOTIFY sample');
  firstListener.release();

  expect(await secondListener).toBe(firstListener);
  await pool.end();
});

it.each([
  ['is still connecting', (pool) => void pool.connect()],
  ['was never released', (pool) => pool.connect()],
])('closes a listener that %s when the pool ends', async (_state, startListener) => {
  const pool = createRelayPool(database.url, console.error);
  await startListener(pool);

  await pool.end();

  expect(await waitUntil(async () => (await countOtherConnections()) === 0)).toBe(true);
});
