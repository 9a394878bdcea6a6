import { isAType, searchModelsAndMakers, type MachineModel } from '@rokuscope/shared';

export const MODEL_CATEGORIES = ['aType', 'smartAt', 'medalAt', 'pachinko'] as const;

export type ModelCategory = (typeof MODEL_CATEGORIES)[number];

export type ModelFilter = { query: string; category: ModelCategory | null; isNewestFirst: boolean };

export const NO_MODEL_FILTER: ModelFilter = { query: '', category: null, isNewestFirst: false };

export function getModelCategory(model: MachineModel): ModelCategory {
  if (model.kind === 'pachinko') return 'pachinko';
  if (isAType(model)) return 'aType';
  return model.machineType.startsWith('smart') ? 'smartAt' : 'medalAt';
}

function getReleaseTime({ releaseDate }: MachineModel): number {
  return releaseDate === null ? 0 : Date.parse(releaseDate);
}

function compareByReleaseDate(left: MachineModel, right: MachineModel): number {
  return getReleaseTime(right) - getReleaseTime(left);
}

function compareByUnitCount(left: MachineModel, right: MachineModel): number {
  return right.installedUnitCount - left.installedUnitCount || compareByReleaseDate(left, right);
}

/** Unless `isNewestFirst`, exact matches come first and then the most installed models. */
export function filterModels(
  models: MachineModel[],
  { query, category, isNewestFirst }: ModelFilter,
): MachineModel[] {
  const candidates = models.filter((model) => category === null || getModelCategory(model) === category);
  const matches = searchModelsAndMakers(candidates.sort(compareByUnitCount), query);
  return isNewestFirst ? matches.sort(compareByReleaseDate) : matches;
}
