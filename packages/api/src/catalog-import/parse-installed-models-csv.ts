import {
  getModelSearchNames,
  MAX_INSTALLED_MODEL_NAME_LENGTH,
  normalizeSearchText,
  type MachineModel,
} from '@rokuscope/shared';
import { z } from 'zod';
import type { InstalledModelRecord } from '../halls/halls.repository.ts';
import type { Hall } from '../halls/halls.schemas.ts';
import { countCellSchema, createNameCellSchema } from './cell.schemas.ts';
import type { ImportFile } from './import-file.ts';
import { createCellError, parseTable } from './parse-table.ts';

const rowSchema = z.object({
  hall_id: z.string().optional(),
  hall: z.string().optional(),
  model: createNameCellSchema(MAX_INSTALLED_MODEL_NAME_LENGTH),
  units: countCellSchema
    .refine((units) => units > 0, 'must be at least 1; delete the row of a removed model')
    .optional(),
});

const headerAliases = {
  hall_id: ['店舗ID'],
  hall: ['hall_name', '店名', '店舗名', 'ホール名'],
  model: ['model_id', 'model_name', '機種', '機種名'],
  units: ['台数', '設置台数'],
};

type Row = z.output<typeof rowSchema> & { rowNumber: number };

/** Returns a lookup from a name, in any kana, width or case, to the entries that have it. */
function indexByName<Entry>(
  entries: Entry[],
  getNames: (entry: Entry) => string[],
): (name: string) => Entry[] {
  const entriesByName = new Map<string, Entry[]>();
  for (const entry of entries) {
    for (const name of new Set(getNames(entry).map(normalizeSearchText)))
      entriesByName.set(name, [...(entriesByName.get(name) ?? []), entry]);
  }
  return (name) => entriesByName.get(normalizeSearchText(name)) ?? [];
}

function getOnlyMatch<Entry extends { id: string }>(
  file: ImportFile,
  row: Row,
  column: 'hall' | 'model',
  matches: Entry[],
): Entry | undefined {
  if (matches.length <= 1) return matches.at(0);
  const ids = matches.map(({ id }) => id).join(', ');
  throw createCellError(
    file,
    row.rowNumber,
    column,
    `"${row[column]}" is ambiguous; use one of the ids (${ids})`,
  );
}

export function parseInstalledModelsCsv(
  file: ImportFile,
  halls: Hall[],
  models: MachineModel[],
): { records: InstalledModelRecord[]; warnings: string[] } {
  const { rows, warnings } = parseTable(file, { rowSchema, headerAliases });
  const hallIds = new Set(halls.map((hall) => hall.id));
  const findHalls = indexByName(halls, (hall) => [hall.id, hall.name]);
  const findModelsByName = indexByName(models, (model) => [model.id, model.name]);
  const findModelsByAlias = indexByName(models, getModelSearchNames);
  const rowNumbersByKey = new Map<string, number>();

  const records = rows.map((row) => {
    const hallId = row.hall_id ?? getOnlyMatch(file, row, 'hall', findHalls(row.hall ?? ''))?.id;
    if (!hallId || !hallIds.has(hallId))
      throw createCellError(
        file,
        row.rowNumber,
        row.hall_id ? 'hall_id' : 'hall',
        `"${row.hall_id ?? row.hall ?? ''}" is not a listed hall`,
      );

    const model =
      findModelsByName(row.model).at(0) ?? getOnlyMatch(file, row, 'model', findModelsByAlias(row.model));
    const modelName = model?.name ?? row.model;
    const key = `${hallId} ${normalizeSearchText(modelName)}`;
    if (rowNumbersByKey.has(key))
      throw createCellError(
        file,
        row.rowNumber,
        'model',
        `"${row.model}" repeats row ${rowNumbersByKey.get(key)}`,
      );
    rowNumbersByKey.set(key, row.rowNumber);
    if (!model)
      warnings.push(`${file.name}: "${modelName}" is not in the catalogue and is listed by name only`);
    return { hallId, modelId: model?.id ?? null, modelName, units: row.units ?? null };
  });
  return { records, warnings: [...new Set(warnings)] };
}
