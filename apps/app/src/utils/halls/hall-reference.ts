import { normalizeSearchText } from '@rokuscope/shared';

const PRIVATE_ID_PREFIX = 'private_';

/** Their product stays below Number.MAX_SAFE_INTEGER. */
const HASH_BASE = 65_599;
const HASH_MODULUS = 2 ** 36 - 5;

/** A listed hall, or a private one that a player named. */
export type HallReference = { id: string; name: string };

export function isPrivateHallId(hallId: string): boolean {
  return hallId.startsWith(PRIVATE_ID_PREFIX);
}

/** The id is a hash of the normalised name, so one name means one hall on all of a player's devices. */
export function createPrivateHall(name: string): HallReference {
  const hash = normalizeSearchText(name)
    .split('')
    .reduce((value, character) => (value * HASH_BASE + character.charCodeAt(0)) % HASH_MODULUS, 0);
  return { id: PRIVATE_ID_PREFIX + hash.toString(36), name: name.trim() };
}

export function removeDuplicateHalls<Hall extends { id: string }>(halls: Hall[]): Hall[] {
  return [...new Map(halls.map((hall) => [hall.id, hall])).values()];
}
