import type { TFunction } from 'i18next';
import type { HallChange, InstalledModelsChange } from '@/api/generated/client';
import { joinDetails } from '@/utils/join-details';
import { compareInstalledModels, countModelChanges } from './compare-installed-models';

const MAX_NAMED_MODEL_COUNT = 5;

function describeModels(t: TFunction, { baseModels = [], installedModels }: InstalledModelsChange): string {
  const edits = compareInstalledModels(baseModels, installedModels).filter(
    ({ status }) => status !== 'unchanged',
  );
  if (edits.length === 0) return t('mySuggestions.unchangedModels');
  if (edits.length > MAX_NAMED_MODEL_COUNT)
    return t('hallSuggestions.modelChanges', countModelChanges(edits));
  return edits
    .map(({ modelName, suggested }) => {
      if (!suggested) return joinDetails(modelName, t('hallSuggestions.removed'));
      return joinDetails(modelName, suggested.units !== null && t('halls.units', { units: suggested.units }));
    })
    .join('\n');
}

/** Returns the suggested values as text, or an empty string for a position. */
export function describeChange(t: TFunction, change: HallChange): string {
  switch (change.kind) {
    case 'hours':
      return `${change.openTime}–${change.closeTime}`;
    case 'machineCounts':
      return joinDetails(
        change.slotCount !== undefined && t('halls.slotCount', { count: change.slotCount }),
        change.pachinkoCount !== undefined && t('halls.pachinkoCount', { count: change.pachinkoCount }),
      );
    case 'installedModels':
      return describeModels(t, change);
    case 'closure':
      return t(change.isClosed ? 'hallSuggestions.closure' : 'hallSuggestions.reopening');
    case 'newHall':
      return change.address;
    case 'position':
      return '';
  }
}
