import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { hasSameName, hasSimilarName, isDuplicateEntry } from '../halls/hall-matcher.ts';
import type { HallRecord, ListedHall } from '../halls/halls.repository.ts';
import { SpatialIndex } from '../halls/spatial-index.ts';

export type ImportedHall = Omit<HallRecord, 'id'> & { id?: string };

/** The record whose value is kept when both the imported and the listed hall have one. */
export type Precedence = 'imported' | 'listed';

export type MergedHalls = { addedHalls: HallRecord[]; updatedHalls: HallRecord[] };

export function listSources({ source }: ImportedHall): string[] {
  return source?.split(';') ?? [];
}

export function joinSources(...halls: ImportedHall[]): string {
  return [...new Set(halls.flatMap(listSources))].join(';');
}

/**
 * Applies each lookup, strictest first, to every unmatched imported hall before it tries the next lookup. A listed
 * hall that has been matched is excluded from later name lookups.
 */
function matchHalls(importedHalls: ImportedHall[], listedHalls: ListedHall[]): Map<ImportedHall, ListedHall> {
  const listedHallsById = new Map(listedHalls.map((hall) => [hall.id, hall]));
  const unmatchedHalls = new SpatialIndex(listedHalls);

  const lookups = [
    (hall: ImportedHall) => listedHallsById.get(getHallId(hall)),
    ...[isDuplicateEntry, hasSameName, hasSimilarName].map(
      (rule) => (hall: ImportedHall) => unmatchedHalls.findMatches(hall, rule).at(0),
    ),
  ];
  const matches = new Map<ImportedHall, ListedHall>();
  for (const findListedHall of lookups) {
    for (const hall of importedHalls) {
      const listedHall = !matches.has(hall) && findListedHall(hall);
      if (!listedHall) continue;
      matches.set(hall, listedHall);
      unmatchedHalls.delete(listedHall);
    }
  }
  return matches;
}

function getApprovedValues({ confirmationDates, ...hall }: ListedHall): Partial<HallRecord> {
  return {
    ...(confirmationDates.hours && { openTime: hall.openTime, closeTime: hall.closeTime }),
    ...(confirmationDates.slotCount && { slotCount: hall.slotCount }),
    ...(confirmationDates.pachinkoCount && { pachinkoCount: hall.pachinkoCount }),
    ...(confirmationDates.position && { lat: hall.lat, lng: hall.lng }),
  };
}

/** Approved values are kept. An unknown value never replaces a known one, nor an approximate position an exact one. */
function mergeHall(listed: ListedHall, imported: ImportedHall, precedence: Precedence): HallRecord {
  const [primary, secondary] = precedence === 'imported' ? [imported, listed] : [listed, imported];
  const { lat, lng, isLocationApproximate } =
    primary.isLocationApproximate && !secondary.isLocationApproximate ? secondary : primary;
  const hall = {
    ...listed,
    name: primary.name,
    prefecture: primary.prefecture,
    address:
      !/\d/.test(primary.address) && secondary.address.startsWith(primary.address)
        ? secondary.address
        : primary.address,
    lat,
    lng,
    isLocationApproximate,
    isUnconfirmed: listed.isUnconfirmed && primary.isUnconfirmed,
    openTime: primary.openTime ?? secondary.openTime,
    closeTime: primary.closeTime ?? secondary.closeTime,
    slotCount: primary.slotCount ?? secondary.slotCount,
    pachinkoCount: primary.pachinkoCount ?? secondary.pachinkoCount,
    ...getApprovedValues(listed),
  };
  return isDeepStrictEqual(hall, listed) ? listed : { ...hall, source: joinSources(listed, imported) };
}

/**
 * Derives a missing id from the name and position, so that importing the same row again finds its hall by id, even
 * after that hall was renamed or moved.
 */
function getHallId({ id, name, lat, lng }: ImportedHall): string {
  return id ?? `hall_${createHash('sha256').update(`${name} ${lat} ${lng}`).digest('hex').slice(0, 12)}`;
}

/** Returns the records to write; halls that the import does not change are left out. */
export function mergeHalls(
  importedHalls: ImportedHall[],
  listedHalls: ListedHall[],
  precedence: Precedence,
): MergedHalls {
  const matches = matchHalls(importedHalls, listedHalls);
  return {
    addedHalls: importedHalls
      .filter((hall) => !matches.has(hall))
      .map((hall) => ({ ...hall, id: getHallId(hall) })),
    updatedHalls: [...matches].flatMap(([imported, listed]) => {
      const hall = mergeHall(listed, imported, precedence);
      return hall === listed ? [] : hall;
    }),
  };
}
