import { Injectable } from '@nestjs/common';
import type { MachineModel } from '@rokuscope/shared';
import { Database, type Queryable } from '../database/database.ts';

type ModelRow = { definition: MachineModel };

@Injectable()
export class ModelsRepository {
  constructor(private readonly database: Database) {}

  async listModels(): Promise<MachineModel[]> {
    const { rows } = await this.database.query<ModelRow>(
      'SELECT definition FROM machine_models ORDER BY sort_index, id',
    );
    return rows.map((row) => row.definition);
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
      `INSERT INTO machine_models (id, name, sort_index, definition)
       SELECT definition->>'id', definition->>'name', sort_index, definition
         FROM jsonb_array_elements($1) WITH ORDINALITY AS entries (definition, sort_index)
           ON CONFLICT (id) DO UPDATE
          SET name = excluded.name, sort_index = excluded.sort_index, definition = excluded.definition`,
      [JSON.stringify(models)],
    );
  }
}
