import { Injectable } from '@nestjs/common';
import type { MachineModel } from '@rokuscope/shared';
import { Database, type Queryable } from '../database/database.ts';

/** `version` is a hash of the imported entries, or null before the first import. */
export type Catalog = { version: string | null; models: MachineModel[] };

type ModelRow = { definition: MachineModel };

@Injectable()
export class ModelsRepository {
  constructor(private readonly database: Database) {}

  /** Reads the entries only when their version differs from that of `cachedCatalog`. */
  async getCatalog(cachedCatalog?: Catalog): Promise<Catalog> {
    const { rows } = await this.database.query<{ version: string | null; models: MachineModel[] | null }>(
      `SELECT version,
              CASE WHEN (version = $1) IS NOT TRUE
                   THEN (SELECT json_agg(definition ORDER BY sort_index, id) FROM machine_models)
              END AS models
         FROM (SELECT md5(string_agg(definition_hash, '' ORDER BY sort_index, id)) AS version
                 FROM machine_models) AS catalog`,
      [cachedCatalog?.version],
    );
    const [{ version, models }] = rows;
    return { version, models: models ?? cachedCatalog?.models ?? [] };
  }

  async listModels(): Promise<MachineModel[]> {
    return (await this.getCatalog()).models;
  }

  async findModel(modelId: string): Promise<MachineModel | undefined> {
    const { rows } = await this.database.query<ModelRow>(
      'SELECT definition FROM machine_models WHERE id = $1',
      [modelId],
    );
    return rows.at(0)?.definition;
  }

  async upsertModels(transaction: Queryable, models: MachineModel[]): Promise<void> {
    await transaction.query(
      `INSERT INTO machine_models (id, name, sort_index, definition, definition_hash)
       SELECT definition->>'id', definition->>'name', sort_index, definition, md5(definition::text)
         FROM jsonb_array_elements($1) WITH ORDINALITY AS entries (definition, sort_index)
           ON CONFLICT (id) DO UPDATE
          SET name = excluded.name, sort_index = excluded.sort_index, definition = excluded.definition,
              definition_hash = excluded.definition_hash`,
      [JSON.stringify(models)],
    );
  }
}
