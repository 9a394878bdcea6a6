import { resolve } from 'node:path';
import { importCardFile } from '../card-import/import-cards.ts';
import { databaseConfigSchema, parseConfig } from '../config/config.ts';
import { runWithDatabase } from '../database/database.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const paths = process.argv.slice(2);
  if (paths.length !== 1) throw new Error('Usage: npm run import:cards -- <file.json>');
  // npm changes the working directory to the package and keeps the caller's in INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '.', paths[0]);

  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const { packCount, cardCount, missionCount } = await runWithDatabase(DATABASE_URL, (database) =>
    importCardFile(database, filePath),
  );
  console.log(`Imported ${packCount} series, ${cardCount} cards and ${missionCount} missions.`);
});
