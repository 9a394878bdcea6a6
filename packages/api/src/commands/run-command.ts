import { databaseConfigSchema, parseConfig } from '../config/config.ts';
import { runWithDatabase, type Database } from '../database/database.ts';

/** Runs an entry point. On failure it prints the error's message and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    // The AggregateError of a refused connection has an empty message.
    console.error((error as Error).message || error);
    process.exit(1);
  }
}

/** Runs an entry point against DATABASE_URL and prints the text that it returns. */
export function runDatabaseCommand(command: (database: Database) => Promise<string>): Promise<void> {
  return runCommand(async () => {
    const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
    console.log(await runWithDatabase(DATABASE_URL, command));
  });
}
