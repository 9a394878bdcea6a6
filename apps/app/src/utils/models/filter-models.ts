import { isAType, searchModels, type MachineModel } from '@rokuscope/shared';

export const MODEL_CATEGORIES = ['aType', 'smartAt', 'medalAt', 'pachinko'] as const;

export type ModelCategory = (typeof MODEL_CATEGORIES)[number];

export type ModelFilter = { query: string; category: ModelCategory | null; isNewestFirst: boolean };

export function getModelCategory(model: MachineModel): ModelCategory {
  if (model.kind === 'pachinko') return 'pachinko';
  if (isAType(model)) return 'aType';
  return model.machineType.startsWith('smart') ? 'smartAt' : 'medalAt';
}

export function filterModels(
  models: MachineModel[],
  { query, category, isNewestFirst }: ModelFilter,
): MachineModel[] {
  const matches = searchModels(models, query).filter(
    (model) => category === null || getModelCategory(model) === category,
  );
  if (!isNewestFirst) return matches;
  return matches.sort((left, right) => (right.releaseDate ?? '').localeCompare(left.releaseDate ?? ''));
}
