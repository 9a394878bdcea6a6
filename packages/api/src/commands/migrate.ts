import { databaseConfigSchema, parseConfig } from '../config/config.ts';
import { runMigrations } from '../database/run-migrations.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const names = await runMigrations(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
  console.log([`Applied ${names.length} migrations.`, ...names].join('\n'));
});
