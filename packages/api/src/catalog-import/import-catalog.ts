import bundledModels from '@rokuscope/shared/data/models.json' with { type: 'json' };
import type { Database } from '../database/database.ts';
import { HallsRepository } from '../halls/halls.repository.ts';
import { StationsRepository } from '../halls/stations.repository.ts';
import { ModelsRepository } from '../models/models.repository.ts';
import { machineModelSchema } from '../models/models.schemas.ts';
import { readImportFile } from './import-file.ts';
import { importHalls } from './import-hall-files.ts';
import { parseHallsCsv } from './parse-halls-csv.ts';
import { parseStationsCsv } from './parse-stations-csv.ts';

/** Imports the bundled catalogue and returns a one-line summary. Listed halls keep their values. */
export async function importCatalog(database: Database): Promise<string> {
  const models = machineModelSchema.array().parse(bundledModels);
  const { halls } = parseHallsCsv(await readImportFile('data/halls.csv'));
  const stations = parseStationsCsv(await readImportFile('data/stations.csv'));

  return database.runTransaction(async (transaction) => {
    const hallSummary = await importHalls(new HallsRepository(database), transaction, halls, 'listed');
    await new ModelsRepository(database).upsertModels(transaction, models);
    await new StationsRepository(database).replaceStations(transaction, stations);
    return `Imported ${models.length} models, ${stations.length} stations and ${hallSummary}.`;
  });
}
