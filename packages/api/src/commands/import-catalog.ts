import { CommandRunner, Option, RootCommand } from 'nest-commander';
import { CatalogImportModule } from '../catalog-import/catalog-import.module.ts';
import { CatalogImportService } from '../catalog-import/catalog-import.service.ts';
import { readImportFile, type ImportFile } from '../catalog-import/import-file.ts';
import { CommandDatabaseModule } from '../database/command-database.module.ts';
import { resolveCallerPath } from './resolve-caller-path.ts';
import { runOperatorCommand } from './run-operator-command.ts';

type ImportOptions = { halls?: string; overpass?: string; installedModels?: string; encoding?: string };

async function readFileOption(path: string | undefined, encoding?: string): Promise<ImportFile | undefined> {
  return path === undefined ? undefined : readImportFile(path, encoding);
}

@RootCommand({ name: 'import:catalog', description: 'Import the bundled catalogue, or the given files.' })
class ImportCatalogCommand extends CommandRunner {
  constructor(private readonly catalogImportService: CatalogImportService) {
    super();
  }

  @Option({ flags: '--halls <file>', description: 'a CSV file of halls' })
  parseHallsPath(path: string): string {
    return resolveCallerPath(path);
  }

  @Option({ flags: '--overpass <file>', description: 'an Overpass JSON export of halls' })
  parseOverpassPath(path: string): string {
    return resolveCallerPath(path);
  }

  @Option({ flags: '--installed-models <file>', description: 'a CSV file of installed models' })
  parseInstalledModelsPath(path: string): string {
    return resolveCallerPath(path);
  }

  @Option({ flags: '--encoding <name>', description: 'the encoding of the CSV files, if not UTF-8' })
  parseEncoding(name: string): string {
    return name;
  }

  async run(parameters: string[], options: ImportOptions): Promise<void> {
    if (parameters.length > 0) this.command.help({ error: true });
    const files = {
      halls: await readFileOption(options.halls, options.encoding),
      overpass: await readFileOption(options.overpass),
      installedModels: await readFileOption(options.installedModels, options.encoding),
    };
    if (Object.values(files).some(Boolean))
      console.log((await this.catalogImportService.importHallFiles(files)).join('\n'));
    else console.log(await this.catalogImportService.importCatalog());
  }
}

await runOperatorCommand({
  imports: [CommandDatabaseModule.register(), CatalogImportModule],
  providers: [ImportCatalogCommand],
});
