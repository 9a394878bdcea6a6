import type { Database, Queryable } from '../database/database.ts';
import { HallsRepository, type InstalledModelRecord, type ListedHall } from '../halls/halls.repository.ts';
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

function skipApprovedLists(
  records: InstalledModelRecord[],
  listedHalls: ListedHall[],
): { importableRecords: InstalledModelRecord[]; skippedHallIds: string[] } {
  const approvedHallIds = new Set(
    listedHalls.filter((hall) => hall.confirmationDates.installedModels).map(({ id }) => id),
  );
  const importedHallIds = new Set(records.map(({ hallId }) => hallId));
  return {
    importableRecords: records.filter(({ hallId }) => !approvedHallIds.has(hallId)),
    skippedHallIds: [...importedHallIds].filter((hallId) => approvedHallIds.has(hallId)),
  };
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
      const { importableRecords, skippedHallIds } = skipApprovedLists(records, listedHalls);
      await hallsRepository.replaceInstalledModels(transaction, importableRecords);
      const fileName = files.installedModels.name;
      report.push(
        ...warnings,
        ...skippedHallIds.map((hallId) => `${fileName}: hall (${hallId}) keeps its approved list`),
        `${fileName}: ${importableRecords.length} installed models`,
      );
    }
    return report;
  });
}
