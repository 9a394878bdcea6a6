import { runner } from 'node-pg-migrate';

/** Applies pending migrations and returns their names. Concurrent callers wait for each other. */
export async function runMigrations(databaseUrl: string, maxCount = Infinity): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: 'migrations',
    direction: 'up',
    count: maxCount,
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}
