import type { SlotModel } from '../models/machine-model.ts';
import type { HallRow } from './hall-rows.ts';
import { normalizeModelName, type ModelMatcher } from './match-model-name.ts';

export type ModelGroup = { model: SlotModel | undefined; modelName: string; rows: HallRow[] };

/** Groups the spellings of one model. A model outside the catalogue keeps its first spelling. */
export function groupRowsByModel(rows: HallRow[], matchModel: ModelMatcher): ModelGroup[] {
  const groups = new Map<SlotModel | string, ModelGroup>();
  const groupsBySpelling = new Map<string, ModelGroup>();
  for (const row of rows) {
    let group = groupsBySpelling.get(row.modelName);
    if (!group) {
      const model = matchModel(row.modelName);
      const key = model ?? normalizeModelName(row.modelName);
      group = groups.get(key) ?? { model, modelName: model?.name ?? row.modelName, rows: [] };
      groups.set(key, group);
      groupsBySpelling.set(row.modelName, group);
    }
    group.rows.push(row);
  }
  return [...groups.values()];
}
