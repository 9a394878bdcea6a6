import type { INestApplicationContext, Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import pg from 'pg';
import { CatalogImportModule } from '../src/catalog-import/catalog-import.module.ts';
import { CatalogImportService } from '../src/catalog-import/catalog-import.service.ts';
import { CommandDatabaseModule } from '../src/database/command-database.module.ts';
import { runWithDatabase } from '../src/database/database.ts';
import { runMigrations } from '../src/database/run-migrations.ts';

const INVALID_CATALOG_NAME = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` in the maintenance database of the server at `databaseUrl`. */
export async function runMaintenanceQuery(databaseUrl: string, sql: string): Promise<void> {
  await runWithDatabase(replaceDatabaseName(databaseUrl, 'postgres'), (database) => database.pool.query(sql));
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  try {
    await runWithDatabase(databaseUrl, (database) => database.query('SELECT 1'));
  } catch (error) {
    const { code, message } = error as pg.DatabaseError;
    if (code !== INVALID_CATALOG_NAME) {
      throw new Error(
        `PostgreSQL is unreachable at ${host}: ${message || code}\n` +
          'Start PostgreSQL, or set DATABASE_URL (postgres://user:password@host:port/database) in the environment or in packages/api/.env.',
      );
    }
    await runMaintenanceQuery(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)))}`,
    );
  }
}

/** Starts the module of an operator command, without the command-line parser. */
export function createCommandContext(databaseUrl: string, module: Type): Promise<INestApplicationContext> {
  return NestFactory.createApplicationContext(
    { module, imports: [CommandDatabaseModule.register({ DATABASE_URL: databaseUrl })] },
    { logger: ['error', 'warn'], abortOnError: false },
  );
}

/** Creates the database if absent, migrates it and imports the catalogue. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfAbsent(databaseUrl);
  await runMigrations(databaseUrl);
  const context = await createCommandContext(databaseUrl, CatalogImportModule);
  await context
    .get(CatalogImportService)
    .importCatalog()
    .finally(() => context.close());
}
