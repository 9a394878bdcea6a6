import {
  getDistanceMeters,
  normalizeSearchText,
  splitSearchTerms,
  type Coordinates,
  type Prefecture,
} from '@rokuscope/shared';
import type { Hall } from '@/api/generated/client';

export type HallFilter = { query: string; prefecture?: Prefecture; origin?: Coordinates; modelId?: string };

export function matchesQuery(query: string, ...texts: string[]): boolean {
  const searchText = texts.map(normalizeSearchText).join(' ');
  return splitSearchTerms(query).every((term) => searchText.includes(term));
}

/** Applies `filter` to halls that are on the device, except `modelId`: their installed models are not stored. */
export function filterHalls(halls: Hall[], { query, prefecture, origin }: HallFilter): Hall[] {
  return halls
    .filter(
      (hall) =>
        (!prefecture || hall.prefecture === prefecture) && matchesQuery(query, hall.name, hall.address),
    )
    .sort((left, right) => (origin ? getDistanceMeters(origin, left) - getDistanceMeters(origin, right) : 0));
}
