import type { Database, Queryable } from '../database/database.ts';
import { HallsRepository } from '../halls/halls.repository.ts';
import { ModelsRepository } from '../models/models.repository.ts';
import type { ImportFile } from './import-file.ts';
import { mergeHalls, type ImportedHall, type Precedence } from './merge-halls.ts';
import { parseHallsCsv } from './parse-halls-csv.ts';
import { parseInstalledModelsCsv } from './parse-installed-models-csv.ts';
import { parseOverpassJson } from './parse-overpass-json.ts';

export type HallFiles = { halls?: ImportFile; overpass?: ImportFile; installedModels?: ImportFile };

/** Returns a one-line summary. */
export async function importHalls(
  hallsRepository: HallsRepository,
  transaction: Queryable,
  halls: ImportedHall[],
  precedence: Precedence,
): Promise<string> {
  const listedHalls = await hallsRepository.listHallsForUpdate(transaction);
  const { addedHalls, updatedHalls } = mergeHalls(halls, listedHalls, precedence);
  await hallsRepository.upsertHalls(transaction, [...addedHalls, ...updatedHalls]);
  return `${halls.length} halls (${addedHalls.length} added, ${updatedHalls.length} updated)`;
}

/** Imports an operator's files in one transaction and returns the lines of a report. */
export async function importHallFiles(database: Database, files: HallFiles): Promise<string[]> {
  const hallsRepository = new HallsRepository(database);
  const models = await new ModelsRepository(database).listModels();
  const hallSources = [
    { file: files.halls, parseFile: parseHallsCsv, precedence: 'imported' },
    { file: files.overpass, parseFile: parseOverpassJson, precedence: 'listed' },
  ] as const;

  return database.runTransaction(async (transaction) => {
    const report: string[] = [];
    for (const { file, parseFile, precedence } of hallSources) {
      if (!file) continue;
      const { halls, warnings } = parseFile(file);
      report.push(
        ...warnings,
        `${file.name}: ${await importHalls(hallsRepository, transaction, halls, precedence)}`,
      );
    }
    if (files.installedModels) {
      const listedHalls = await hallsRepository.listHallsForUpdate(transaction);
      const { records, warnings } = parseInstalledModelsCsv(files.installedModels, listedHalls, models);
      await hallsRepository.replaceInstalledModels(transaction, records);
      report.push(...warnings, `${files.installedModels.name}: ${records.length} installed models`);
    }
    return report;
  });
}
