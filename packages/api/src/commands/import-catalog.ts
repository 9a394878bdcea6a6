import { parseArgs } from 'node:util';
import { importCatalog } from '../catalog-import/import-catalog.ts';
import { readImportFile, type ImportFile } from '../catalog-import/import-file.ts';
import { importHallFiles } from '../catalog-import/import-hall-files.ts';
import { resolveCallerPath } from './resolve-caller-path.ts';
import { runDatabaseCommand } from './run-command.ts';

async function readFileOption(path: string | undefined, encoding?: string): Promise<ImportFile | undefined> {
  return path === undefined ? undefined : readImportFile(resolveCallerPath(path), encoding);
}

await runDatabaseCommand(async (database) => {
  const { values: options } = parseArgs({
    options: {
      halls: { type: 'string' },
      overpass: { type: 'string' },
      'installed-models': { type: 'string' },
      encoding: { type: 'string' },
    },
  });
  const files = {
    halls: await readFileOption(options.halls, options.encoding),
    overpass: await readFileOption(options.overpass),
    installedModels: await readFileOption(options['installed-models'], options.encoding),
  };
  if (!Object.values(files).some(Boolean)) return importCatalog(database);
  return (await importHallFiles(database, files)).join('\n');
});
