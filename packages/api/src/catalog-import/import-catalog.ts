import bundledModels from '@rokuscope/shared/data/models.json' with { type: 'json' };
import type { Database } from '../database/database.ts';
import { ModelsRepository } from '../models/models.repository.ts';
import { machineModelSchema } from '../models/models.schemas.ts';

/** Imports the bundled catalogue. Repeating the import changes nothing. */
export async function importCatalog(database: Database): Promise<{ modelCount: number }> {
  const models = machineModelSchema.array().parse(bundledModels);
  await database.runTransaction((transaction) =>
    new ModelsRepository(database).upsertModels(transaction, models),
  );
  return { modelCount: models.length };
}
