import { normalizeSearchText } from '@rokuscope/shared';
import type { HallReference } from '@/utils/halls/hall-reference';

/** Normalising the directory's thousands of names is too slow to repeat for each day of an input. */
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
