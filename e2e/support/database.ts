import pg from 'pg';
import { DATABASE_URL } from './environment.ts';

/** Runs SQL on the test database, to set up rows that no screen can create or to assert stored rows. */
export async function queryDatabase(sql, values = [], connectionString = DATABASE_URL) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}
