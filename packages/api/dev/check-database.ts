import { runCommand } from '../src/commands/run-command.ts';
import { databaseConfigSchema, parseConfig } from '../src/config/config.ts';
import { createDatabaseIfAbsent } from './database.ts';

await runCommand(() => createDatabaseIfAbsent(parseConfig(databaseConfigSchema, process.env).DATABASE_URL));
