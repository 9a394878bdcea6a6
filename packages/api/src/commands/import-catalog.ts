import { importCatalog } from '../catalog-import/import-catalog.ts';
import { databaseConfigSchema, parseConfig } from '../config/config.ts';
import { runWithDatabase } from '../database/database.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const { modelCount } = await runWithDatabase(DATABASE_URL, importCatalog);
  console.log(`Imported ${modelCount} models.`);
});
