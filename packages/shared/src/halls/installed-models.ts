import { getModelMatcher, normalizeModelName } from '../hall-analysis/match-model-name.ts';
import type { MachineModel } from '../models/machine-model.ts';

export type ModelUnits = { modelId: string | null; modelName: string; units: number | null };

const nameIndexesByCatalog = new WeakMap<MachineModel[], Map<string, MachineModel>>();

/** Returns the slot and pachinko models by normalised name. Each `models` array is indexed once. */
function getNameIndex(models: MachineModel[]): Map<string, MachineModel> {
  const nameIndex =
    nameIndexesByCatalog.get(models) ??
    new Map(
      models.flatMap((model) => [model.name, model.nameEn].map((name) => [normalizeModelName(name), model])),
    );
  nameIndexesByCatalog.set(models, nameIndex);
  return nameIndex;
}

/**
 * Links each entry to the catalogue by id or name, and merges the spellings of one model, adding their units.
 * An uncatalogued model keeps its first spelling.
 */
export function resolveInstalledModels(entries: ModelUnits[], models: MachineModel[]): ModelUnits[] {
  const modelsById = new Map<string | null, MachineModel>(models.map((model) => [model.id, model]));
  const modelsByName = getNameIndex(models);
  const matchSlotModel = getModelMatcher(models);
  const entriesByName = new Map<string, ModelUnits>();

  for (const { modelId, modelName, units } of entries) {
    const model =
      modelsById.get(modelId) ?? modelsByName.get(normalizeModelName(modelName)) ?? matchSlotModel(modelName);
    const resolvedName = model?.name ?? modelName;
    const key = normalizeModelName(resolvedName);
    const entry = entriesByName.get(key) ?? {
      modelId: model?.id ?? null,
      modelName: resolvedName,
      units: null,
    };
    entriesByName.set(key, units === null ? entry : { ...entry, units: (entry.units ?? 0) + units });
  }
  return [...entriesByName.values()];
}
