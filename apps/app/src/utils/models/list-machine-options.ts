import type { MachineModel } from '@rokuscope/shared';
import { createMachineSelection, type MachineSelection } from '@/utils/play-sessions/play-session';
import { filterModels, type ModelFilter } from './filter-models';

export type MachineOption = {
  selection: MachineSelection;
  /** Undefined for a recent machine outside the catalogue. */
  model: MachineModel | undefined;
  /** Set on the first option of a section. */
  section?: 'recentModels' | 'otherModels';
};

function startSection(options: MachineOption[], section: MachineOption['section']): MachineOption[] {
  return options.map((option, index) => (index === 0 ? { ...option, section } : option));
}

/** Recent machines come first: in their own section, or at the top of search results. */
export function listMachineOptions(
  models: MachineModel[],
  recentMachines: MachineSelection[],
  filter: ModelFilter,
): MachineOption[] {
  const matches = filterModels(models, filter);
  const hasQuery = filter.query.trim() !== '';
  const recentOptions = recentMachines
    .map((selection) => ({ selection, model: matches.find(({ id }) => id === selection.modelId) }))
    .filter(({ model }) => model !== undefined || (!hasQuery && filter.category === null));
  const otherOptions = matches
    .filter((model) => !recentOptions.some((option) => option.model === model))
    .map((model) => ({ selection: createMachineSelection(model), model }));

  if (hasQuery || recentOptions.length === 0) return [...recentOptions, ...otherOptions];
  return [...startSection(recentOptions, 'recentModels'), ...startSection(otherOptions, 'otherModels')];
}
