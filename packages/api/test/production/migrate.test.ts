import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { promisify } from 'node:util';
import { PG_MIGRATE_LOCK_ID } from 'node-pg-migrate';
import { afterAll, expect, it } from 'vitest';
import { Database } from '../../src/database/database.ts';
import { holdLocks, waitForBlockedQueries } from '../support/database-locks.ts';
import { createTestDatabase } from '../support/test-database.ts';

const emptyDatabase = await createTestDatabase('template0');
const database = new Database({ DATABASE_URL: emptyDatabase.url });

afterAll(async () => {
  await database.pool.end();
  await emptyDatabase.drop();
});

/** Resolves with the first line of the command's output. */
async function runMigrateCommand() {
  const options = { env: { DATABASE_URL: emptyDatabase.url } };
  const { stdout } = await promisify(execFile)(process.execPath, ['dist/commands/migrate.js'], options);
  return stdout.split('\n')[0];
}

it('applies each migration once when two instances migrate at the same time', async () => {
  const releaseLocks = await holdLocks(database, 'SELECT pg_advisory_xact_lock($1)', [PG_MIGRATE_LOCK_ID]);
  const outputs = Promise.all([runMigrateCommand(), runMigrateCommand()]);
  await waitForBlockedQueries(database, 2);

  await releaseLocks();

  expect((await outputs).sort()).toEqual([
    'Applied 0 migrations.',
    `Applied ${readdirSync('migrations').length} migrations.`,
  ]);
});
