import { getDistanceMeters, type Coordinates } from './distance.ts';
import { listQueryInterpretations, type QueryTerm } from './hall-query.ts';
import type { Prefecture } from './prefectures.ts';

export type SearchableHall = Coordinates & {
  prefecture: Prefecture;
  isClosed: boolean;
  isUnconfirmed: boolean;
  /** The catalogued models that are installed. */
  modelIds: string[];
  /** The name and the address, each passed through normalizeSearchText, joined by a space. */
  searchText: string;
  /** Results of createKeyword, each preceded by a space. */
  keywords: string;
};

export type HallFilter = {
  query?: string;
  prefecture?: Prefecture;
  /** A model that the hall must have installed. */
  modelId?: string;
  /** Sorts by distance from this point. Without it, the halls keep their order. */
  origin?: Coordinates;
  /** Keeps closed and unconfirmed halls whatever the query. */
  includesInactive?: boolean;
};

/** True for a hall that belongs on the map and in the nearby list. */
export function isActiveHall(hall: Pick<SearchableHall, 'isClosed' | 'isUnconfirmed'>): boolean {
  return !hall.isClosed && !hall.isUnconfirmed;
}

function filterByTerm<Hall extends SearchableHall>(halls: Hall[], term: QueryTerm): Hall[] {
  const patterns = term.keywordPrefixes.map((prefix) => ` ${prefix}`);
  return halls.filter(
    ({ searchText, keywords }) =>
      searchText.includes(term.text) || patterns.some((pattern) => keywords.includes(pattern)),
  );
}

/** Returns the matches of the first interpretation that has any. */
function findMatches<Hall extends SearchableHall>(halls: Hall[], interpretations: QueryTerm[][]): Hall[] {
  for (const terms of interpretations) {
    const matches = terms.reduce(filterByTerm, halls);
    if (matches.length > 0) return matches;
  }
  return [];
}

export function sortByDistance<Point extends Coordinates>(points: Point[], origin: Coordinates): Point[] {
  return points
    .map((point) => ({ point, distanceM: getDistanceMeters(origin, point) }))
    .sort((left, right) => left.distanceM - right.distanceM)
    .map(({ point }) => point);
}

/** Omits closed halls. Unconfirmed halls are found only by a query, and come last. */
export function searchHalls<Hall extends SearchableHall>(
  halls: Hall[],
  { query = '', prefecture, modelId, origin, includesInactive = false }: HallFilter,
): Hall[] {
  const interpretations = listQueryInterpretations(query);
  const hasQuery = interpretations[0].length > 0;
  const candidates = halls.filter(
    (hall) =>
      (includesInactive || (hasQuery ? !hall.isClosed : isActiveHall(hall))) &&
      (!prefecture || hall.prefecture === prefecture) &&
      (!modelId || hall.modelIds.includes(modelId)),
  );
  const matches = findMatches(candidates, interpretations);
  const sortedHalls = origin ? sortByDistance(matches, origin) : matches;
  return [...sortedHalls.filter(isActiveHall), ...sortedHalls.filter((hall) => !isActiveHall(hall))];
}
