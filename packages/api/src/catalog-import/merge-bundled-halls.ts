import { isDeepStrictEqual } from 'node:util';
import type { HallRecord, ListedHall } from '../halls/halls.repository.ts';
import { joinSources, listSources, mergeHalls, type ImportedHall, type MergedHalls } from './merge-halls.ts';

/** A group is corrected only when all of its fields equal those of one previous version. */
const FIELD_GROUPS = [['name'], ['prefecture', 'address'], ['lat', 'lng', 'isLocationApproximate']] as const;

/** True when `listed` has an approved suggestion, or a source that none of `bundledVersions` has. */
function hasOtherSource(listed: ListedHall, bundledVersions: ImportedHall[]): boolean {
  const bundledSources = bundledVersions.flatMap(listSources);
  return (
    Object.keys(listed.confirmationDates).length > 0 ||
    listSources(listed).some((source) => !bundledSources.includes(source))
  );
}

/** Corrects the fields that still have the value of an earlier bundled version. */
function correctHall(
  listed: ListedHall,
  bundled: ImportedHall,
  previousVersions: ImportedHall[],
): HallRecord {
  const correctedFields = FIELD_GROUPS.filter(
    (fields) =>
      !(fields[0] === 'lat' && listed.confirmationDates.position) &&
      previousVersions.some((previous) => fields.every((field) => listed[field] === previous[field])),
  ).flat();
  const hall = {
    ...listed,
    ...Object.fromEntries(correctedFields.map((field) => [field, bundled[field]])),
    isUnconfirmed:
      bundled.isUnconfirmed &&
      (listed.isUnconfirmed || !hasOtherSource(listed, [bundled, ...previousVersions])),
  };
  return isDeepStrictEqual(hall, listed) ? listed : { ...hall, source: joinSources(listed, bundled) };
}

/**
 * Merges the bundled file, whose rows are distinct halls with stable ids. A row with a new id can match only a hall
 * that an operator or a member added.
 */
export function mergeBundledHalls(
  bundledHalls: ImportedHall[],
  previousHalls: ImportedHall[],
  listedHalls: ListedHall[],
): MergedHalls {
  const listedHallsById = new Map<string | undefined, ListedHall>(listedHalls.map((hall) => [hall.id, hall]));
  const bundledIds = new Set(bundledHalls.map(({ id }) => id));
  const previousVersionsById = new Map<string | undefined, ImportedHall[]>();
  for (const hall of previousHalls)
    previousVersionsById.set(hall.id, [...(previousVersionsById.get(hall.id) ?? []), hall]);

  const correctedHalls = bundledHalls.flatMap((bundled) => {
    const listed = listedHallsById.get(bundled.id);
    const hall = listed && correctHall(listed, bundled, previousVersionsById.get(bundled.id) ?? []);
    return hall && hall !== listed ? hall : [];
  });
  const { addedHalls, updatedHalls } = mergeHalls(
    bundledHalls.filter(({ id }) => !listedHallsById.has(id)),
    listedHalls.filter(({ id }) => !bundledIds.has(id)),
    'listed',
  );
  return { addedHalls, updatedHalls: [...correctedHalls, ...updatedHalls] };
}
