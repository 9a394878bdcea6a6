import { banUser } from '../accounts/update-user-access.ts';
import { databaseConfigSchema, parseConfig } from '../config/config.ts';
import { runWithDatabase } from '../database/database.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  console.log(await runWithDatabase(DATABASE_URL, (database) => banUser(database, process.argv.slice(2))));
});
