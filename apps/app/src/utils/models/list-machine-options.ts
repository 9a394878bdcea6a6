import { searchModels, type MachineModel } from '@rokuscope/shared';
import { createMachineSelection, type MachineSelection } from '@/utils/play-sessions/play-session';

/** `model` is undefined for a recent machine outside the catalogue. */
export type MachineOption = { selection: MachineSelection; model: MachineModel | undefined };

/** Recent machines come first, also among search results. */
export function listMachineOptions(
  models: MachineModel[],
  recentMachines: MachineSelection[],
  query: string,
): MachineOption[] {
  const matches = searchModels(models, query);
  const recentOptions = recentMachines
    .map((selection) => ({ selection, model: matches.find(({ id }) => id === selection.modelId) }))
    .filter(({ model }) => query === '' || model);
  const otherModels = matches.filter((model) => !recentOptions.some((option) => option.model === model));
  return [
    ...recentOptions,
    ...otherModels.map((model) => ({ selection: createMachineSelection(model), model })),
  ];
}
