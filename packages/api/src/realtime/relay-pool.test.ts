import { afterAll, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/support/test-database.ts';
import { createRelayPool } from './relay-pool.ts';

const database = await createTestDatabase();
const pool = createRelayPool(database.url, console.error);

afterAll(async () => {
  await pool.end();
  await database.drop();
});

it('publishes while a second listener waits for the connection of the first', async () => {
  const firstListener = await pool.connect();
  const secondListener = pool.connect();

  await pool.query('NOTIFY sample');
  firstListener.release();

  expect(await secondListener).toBe(firstListener);
  (await secondListener).release();
});
