import { Injectable } from '@nestjs/common';
import bundledModels from '@rokuscope/shared/data/models.json' with { type: 'json' };
import { Database, type Queryable } from '../database/database.ts';
import { HallDirectoryRepository } from '../halls/directory/hall-directory.repository.ts';
import { HallsRepository } from '../halls/halls.repository.ts';
import { StationsRepository } from '../halls/stations.repository.ts';
import { ModelsRepository } from '../models/models.repository.ts';
import { machineModelSchema } from '../models/models.schemas.ts';
import { readImportFile, type ImportFile } from './import-file.ts';
import { mergeBundledHalls } from './merge-bundled-halls.ts';
import { mergeHalls, type MergedHalls } from './merge-halls.ts';
import { parseHallsCsv, parseHallVersions } from './parse-halls-csv.ts';
import { parseInstalledModelsCsv } from './parse-installed-models-csv.ts';
import { parseNameSpellings } from './parse-name-spellings.ts';
import { parseOverpassJson } from './parse-overpass-json.ts';
import { parseStationsCsv } from './parse-stations-csv.ts';

export type HallFiles = { halls?: ImportFile; overpass?: ImportFile; installedModels?: ImportFile };

/** Each import is one transaction. */
@Injectable()
export class CatalogImportService {
  constructor(
    private readonly database: Database,
    private readonly hallDirectoryRepository: HallDirectoryRepository,
    private readonly hallsRepository: HallsRepository,
    private readonly modelsRepository: ModelsRepository,
    private readonly stationsRepository: StationsRepository,
  ) {}

  /** Imports the bundled catalogue and returns a one-line summary. */
  async importCatalog(): Promise<string> {
    const models = machineModelSchema.array().parse(bundledModels);
    const { halls } = parseHallsCsv(await readImportFile('data/halls.csv'));
    const previousHalls = parseHallVersions(await readImportFile('data/previous-halls.csv'));
    const names = parseNameSpellings(
      await readImportFile('data/place-readings.csv'),
      await readImportFile('data/chain-spellings.csv'),
    );
    const stations = parseStationsCsv(await readImportFile('data/stations.csv'));

    return this.database.runTransaction(async (transaction) => {
      const listedHalls = await this.hallsRepository.listHallsForUpdate(transaction);
      const changes = await this.storeHalls(
        transaction,
        mergeBundledHalls(halls, previousHalls, listedHalls),
      );
      await this.hallDirectoryRepository.replaceNameSpellings(transaction, names);
      await this.modelsRepository.upsertModels(transaction, models);
      await this.stationsRepository.replaceStations(transaction, stations);
      return `Imported ${models.length} models, ${stations.length} stations and ${halls.length} halls (${changes}).`;
    });
  }

  /** Imports an operator's files and returns the lines of a report. */
  importHallFiles(files: HallFiles): Promise<string[]> {
    const hallSources = [
      { file: files.halls, parseFile: parseHallsCsv, precedence: 'imported' },
      { file: files.overpass, parseFile: parseOverpassJson, precedence: 'listed' },
    ] as const;

    return this.database.runTransaction(async (transaction) => {
      const report: string[] = [];
      for (const { file, parseFile, precedence } of hallSources) {
        if (!file) continue;
        const { halls, warnings } = parseFile(file);
        const listedHalls = await this.hallsRepository.listHallsForUpdate(transaction);
        const changes = await this.storeHalls(transaction, mergeHalls(halls, listedHalls, precedence));
        report.push(...warnings, `${file.name}: ${halls.length} halls (${changes})`);
      }
      if (files.installedModels)
        report.push(...(await this.importInstalledModels(transaction, files.installedModels)));
      return report;
    });
  }

  /** Returns the numbers of added and updated halls as text. */
  private async storeHalls(
    transaction: Queryable,
    { addedHalls, updatedHalls }: MergedHalls,
  ): Promise<string> {
    await this.hallsRepository.upsertHalls(transaction, [...addedHalls, ...updatedHalls]);
    return `${addedHalls.length} added, ${updatedHalls.length} updated`;
  }

  /** Skips the halls whose list a moderator approved. Returns the lines of a report. */
  private async importInstalledModels(transaction: Queryable, file: ImportFile): Promise<string[]> {
    const listedHalls = await this.hallsRepository.listHallsForUpdate(transaction);
    const { records, warnings } = parseInstalledModelsCsv(
      file,
      listedHalls,
      await this.modelsRepository.listModels(),
    );
    const importedHallIds = new Set(records.map(({ hallId }) => hallId));
    const skippedHallIds = new Set(
      listedHalls.flatMap(({ id, confirmationDates }) =>
        importedHallIds.has(id) && confirmationDates.installedModels ? id : [],
      ),
    );
    const importableRecords = records.filter(({ hallId }) => !skippedHallIds.has(hallId));
    await this.hallsRepository.replaceInstalledModels(transaction, importableRecords);
    return [
      ...warnings,
      ...Array.from(skippedHallIds, (hallId) => `${file.name}: hall (${hallId}) keeps its approved list`),
      `${file.name}: ${importableRecords.length} installed models`,
    ];
  }
}
