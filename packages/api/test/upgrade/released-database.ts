import { runWithDatabase } from '../../src/database/database.ts';
import { runMigrations } from '../../src/database/run-migrations.ts';
import { createTestDatabase } from '../support/test-database.ts';

/** Migrations 0010 to 0150. */
const RELEASED_MIGRATION_COUNT = 18;

/** Creates a database with the schema of commit 8c8f33d, inserts `rowsByTable` and applies the later migrations. */
export async function createUpgradedDatabase(rowsByTable) {
  const testDatabase = await createTestDatabase('template0');
  await runMigrations(testDatabase.url, RELEASED_MIGRATION_COUNT);
  await runWithDatabase(testDatabase.url, async (database) => {
    for (const [table, rows] of Object.entries(rowsByTable)) {
      const columns = Object.keys(rows[0]).join(', ');
      await database.query(
        `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
        [JSON.stringify(rows)],
      );
    }
  });
  await runMigrations(testDatabase.url);
  return testDatabase;
}
