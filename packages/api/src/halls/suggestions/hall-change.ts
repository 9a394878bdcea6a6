import { resolveInstalledModels, type MachineModel } from '@rokuscope/shared';
import type { HallRecord } from '../halls.repository.ts';
import type { HallChange, NewHallChange } from './hall-suggestions.schemas.ts';

export function getHallId(change: HallChange): string | null {
  return change.kind === 'newHall' ? null : change.hallId;
}

export function convertToHallRecord({
  kind: _kind,
  accuracyM,
  ...values
}: NewHallChange): Omit<HallRecord, 'id'> {
  return {
    ...values,
    openTime: null,
    closeTime: null,
    slotCount: null,
    pachinkoCount: null,
    isLocationApproximate: accuracyM === null,
    isUnconfirmed: false,
    source: 'member',
  };
}

/** Replaces each catalogued model's name with its catalogue name, because planUpdate compares lists by modelName. */
export function resolveChangeModels(change: HallChange, models: MachineModel[]): HallChange {
  if (change.kind !== 'installedModels') return change;
  return {
    ...change,
    installedModels: resolveInstalledModels(change.installedModels, models),
    baseModels: resolveInstalledModels(change.baseModels ?? [], models),
  };
}
