import type { MachineModel } from '@rokuscope/shared';
import type { ApprovedUpdate, HallDetailRecord, HallUpdate } from '../halls.repository.ts';
import type { InstalledModel } from '../halls.schemas.ts';
import type { SuggestionRecord } from './hall-suggestions.repository.ts';
import type { HallChange, InstalledModelsChange } from './hall-suggestions.schemas.ts';

type CurrentValues = Pick<HallDetailRecord, 'installedModels' | 'observationKeys'>;

/** `valueNames` are the names of the ObservationKeys that `update` sets. */
type PlannedValues = { update: HallUpdate; valueNames: string[] };

/** A bigint has up to 19 digits. */
const SUGGESTION_ID_LENGTH = 19;

function getSuggestedValues(change: Exclude<HallChange, InstalledModelsChange>): HallUpdate {
  switch (change.kind) {
    case 'hours':
      return { hours: change };
    case 'machineCounts':
      return { slotCount: change.slotCount, pachinkoCount: change.pachinkoCount };
    case 'position':
      return { position: change };
    case 'closure':
      return { isClosed: change.isClosed };
    case 'newHall':
      return { isClosed: false, position: change.accuracyM === null ? undefined : change };
  }
}

function getValueName(modelName: string): string {
  return `model:${modelName}`;
}

function indexByValueName(models: InstalledModel[]): Map<string, InstalledModel> {
  return new Map(models.map((model) => [getValueName(model.modelName), model]));
}

/**
 * An edit sets the models that differ from baseModels, and an unchanged list sets all of its models. A data table
 * (a change with observedOn) is complete: it sets or removes every model except the catalogued pachinko.
 */
function planModels(
  change: InstalledModelsChange,
  currentModels: InstalledModel[],
  catalog: MachineModel[],
  isLatest: (valueName: string) => boolean,
): PlannedValues {
  const isTable = change.observedOn !== undefined;
  const hasNewerTable = !isLatest('installedModels');
  if (isTable && hasNewerTable) return { update: {}, valueNames: [] };

  const pachinkoNames = new Set(
    catalog.filter(({ kind }) => kind === 'pachinko').map(({ name }) => getValueName(name)),
  );
  const base = indexByValueName(change.baseModels ?? []);
  const suggested = indexByValueName(change.installedModels);
  const merged = indexByValueName(currentModels);
  const currentSlotNames = [...merged.keys()].filter((name) => !pachinkoNames.has(name));
  const allNames = [...new Set([...suggested.keys(), ...base.keys(), ...(isTable ? currentSlotNames : [])])];
  const editedNames = allNames.filter((name) => base.get(name)?.units !== suggested.get(name)?.units);
  const valueNames = (isTable || editedNames.length === 0 ? allNames : editedNames).filter(
    (name) => isLatest(name) && (!hasNewerTable || pachinkoNames.has(name)),
  );

  for (const name of valueNames) {
    const model = suggested.get(name);
    if (!model) merged.delete(name);
    // An added model with null units does not overwrite the units that another suggestion has set.
    else if (model.units !== null || base.has(name) || !merged.has(name)) merged.set(name, model);
  }
  return {
    update: { installedModels: [...merged.values()] },
    valueNames: isTable ? [...valueNames, 'installedModels'] : valueNames,
  };
}

function planValues(values: HallUpdate, isLatest: (valueName: string) => boolean): PlannedValues {
  const entries = Object.entries(values).filter(([name, value]) => value !== undefined && isLatest(name));
  return { update: Object.fromEntries(entries), valueNames: entries.map(([name]) => name) };
}

/**
 * Merges a suggestion into a hall's current values. The latest observation of each value wins, in whichever order
 * suggestions are approved. Returns undefined when every value has a later observation.
 */
export function planUpdate(
  { id, change, observedOn }: SuggestionRecord,
  hall: CurrentValues,
  catalog: MachineModel[],
): ApprovedUpdate | undefined {
  const observationKey = `${observedOn}/${id.padStart(SUGGESTION_ID_LENGTH, '0')}`;
  const isLatest = (valueName: string): boolean => observationKey > (hall.observationKeys[valueName] ?? '');
  const { update, valueNames } =
    change.kind === 'installedModels'
      ? planModels(change, hall.installedModels, catalog, isLatest)
      : planValues(getSuggestedValues(change), isLatest);
  if (valueNames.length === 0) return undefined;
  return {
    update,
    observedOn,
    observationKeys: Object.fromEntries(valueNames.map((name) => [name, observationKey])),
  };
}
