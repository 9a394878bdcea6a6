import type { InstalledModel } from '@/api/generated/client';

const STATUS_ORDER = ['removed', 'added', 'changed', 'unchanged'] as const;

export type ModelComparison = {
  modelName: string;
  status: (typeof STATUS_ORDER)[number];
  current: InstalledModel | undefined;
  suggested: InstalledModel | undefined;
};

function getStatus(
  current: InstalledModel | undefined,
  suggested: InstalledModel | undefined,
): ModelComparison['status'] {
  if (!current) return 'added';
  if (!suggested) return 'removed';
  return current.units === suggested.units ? 'unchanged' : 'changed';
}

/** Pairs the models by modelName. Removals are sorted first, because an incomplete data table causes false removals. */
export function compareInstalledModels(
  currentModels: InstalledModel[],
  suggestedModels: InstalledModel[],
): ModelComparison[] {
  const [currentByName, suggestedByName] = [currentModels, suggestedModels].map(
    (models) => new Map(models.map((model) => [model.modelName, model])),
  );
  return [...new Set([...suggestedByName.keys(), ...currentByName.keys()])]
    .map((modelName) => {
      const current = currentByName.get(modelName);
      const suggested = suggestedByName.get(modelName);
      return { modelName, status: getStatus(current, suggested), current, suggested };
    })
    .sort((left, right) => STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status));
}

export function countModelChanges(
  comparisons: ModelComparison[],
): Record<'addedCount' | 'removedCount' | 'changedCount', number> {
  const countStatus = (status: ModelComparison['status']): number =>
    comparisons.filter((comparison) => comparison.status === status).length;
  return {
    addedCount: countStatus('added'),
    removedCount: countStatus('removed'),
    changedCount: countStatus('changed'),
  };
}
