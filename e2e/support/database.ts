import pg from 'pg';
import { DATABASE_URL } from './environment.ts';

/** For arranging state that no screen can, and for checking what was stored. */
export async function queryDatabase(sql, values = [], connectionString = DATABASE_URL) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}
