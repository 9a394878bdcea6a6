import { normalizeSearchText } from '@rokuscope/shared';
import type { HallReference } from '@/utils/halls/hall-reference';

/** Caches the normalised names, because normalising thousands of them for each day of an input is too slow. */
const namesByHallList = new WeakMap<HallReference[], string[]>();

/** Returns undefined unless exactly one hall has `name`, ignoring width, case and spaces. */
export function findHallByName(halls: HallReference[], name: string): HallReference | undefined {
  const names = namesByHallList.get(halls) ?? halls.map((hall) => normalizeSearchText(hall.name));
  namesByHallList.set(halls, names);
  const normalizedName = normalizeSearchText(name);
  const index = names.indexOf(normalizedName);
  if (index < 0 || halls[names.lastIndexOf(normalizedName)].id !== halls[index].id) return undefined;
  return { id: halls[index].id, name: halls[index].name };
}
