import { normalizeSearchText, splitSearchTerms } from '@rokuscope/shared';
import { hashValue } from '@/utils/hash-value';

const PRIVATE_ID_PREFIX = 'private_';

/** A listed hall, or a private one that a player named. */
export type HallReference = { id: string; name: string };

export function isPrivateHallId(hallId: string): boolean {
  return hallId.startsWith(PRIVATE_ID_PREFIX);
}

/** The id is a hash of the normalised name, so one name means one hall on all of a player's devices. */
export function createPrivateHall(name: string): HallReference {
  const hash = hashValue(normalizeSearchText(name));
  return { id: PRIVATE_ID_PREFIX + hash.toString(36), name: name.trim() };
}

export function matchesHallName({ name }: HallReference, query: string): boolean {
  return splitSearchTerms(query).every((term) => normalizeSearchText(name).includes(term));
}

/** Keeps the first entry of each id. */
export function removeDuplicateHalls<Hall extends { id: string }>(halls: Hall[]): Hall[] {
  const hallsById = new Map<string, Hall>();
  for (const hall of halls) {
    if (!hallsById.has(hall.id)) hallsById.set(hall.id, hall);
  }
  return [...hallsById.values()];
}
