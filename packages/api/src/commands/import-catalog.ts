import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { importCatalog } from '../catalog-import/import-catalog.ts';
import { readImportFile, type ImportFile } from '../catalog-import/import-file.ts';
import { importHallFiles } from '../catalog-import/import-hall-files.ts';
import { databaseConfigSchema, parseConfig } from '../config/config.ts';
import { runWithDatabase } from '../database/database.ts';
import { runCommand } from './run-command.ts';

/** npm runs scripts in the package directory and keeps the caller's directory in INIT_CWD. */
async function readFileOption(path: string | undefined, encoding?: string): Promise<ImportFile | undefined> {
  return path === undefined
    ? undefined
    : readImportFile(resolve(process.env.INIT_CWD ?? '.', path), encoding);
}

await runCommand(async () => {
  const { values: options } = parseArgs({
    options: {
      halls: { type: 'string' },
      overpass: { type: 'string' },
      'installed-models': { type: 'string' },
      encoding: { type: 'string' },
    },
  });
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const files = {
    halls: await readFileOption(options.halls, options.encoding),
    overpass: await readFileOption(options.overpass),
    installedModels: await readFileOption(options['installed-models'], options.encoding),
  };
  const report = await runWithDatabase(DATABASE_URL, async (database) =>
    Object.values(files).some(Boolean) ? importHallFiles(database, files) : [await importCatalog(database)],
  );
  console.log(report.join('\n'));
});
