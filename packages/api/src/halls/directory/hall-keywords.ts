import { createKeyword, getDistanceMeters, normalizeSearchText, type Coordinates } from '@rokuscope/shared';
import type { Hall } from '../halls.schemas.ts';
import { SpatialIndex } from '../spatial-index.ts';

/** `name` has passed through normalizeSearchText, and each of `spellings` through createKeyword. */
export type NameSpellings = { name: string; spellings: string[] };

export type StationKeywords = Coordinates & { keywords: string[] };

/** A walk of ten minutes. */
const WALKING_DISTANCE_M = 800;
const MAX_NEAREST_STATION_DISTANCE_M = 3000;

const SINGLE_SCRIPT_WORD_PATTERN = /[ァ-ヶー]{2,}|[ぁ-んー]{2,}|[a-z]{2,}/gi;
const GENERIC_WORD_PATTERN = /パチンコ|パチスロ|スロット|パーラー/g;

/** Builds a hall's search keywords: romanised words of its name, other spellings of places and chains, and stations. */
export class HallKeywordBuilder {
  private readonly keywordsByName = new Map<string, string[]>();
  /** Maps the first two characters of a name to the lengths of all names with that prefix, longest first. */
  private readonly nameLengthsByPrefix = new Map<string, number[]>();
  private readonly stations: SpatialIndex<StationKeywords>;

  constructor(names: NameSpellings[], stations: StationKeywords[]) {
    this.stations = new SpatialIndex(stations);
    for (const { name, spellings } of names.toSorted((left, right) => right.name.length - left.name.length)) {
      const prefix = name.slice(0, 2);
      this.keywordsByName.set(name, spellings);
      this.nameLengthsByPrefix.set(prefix, [...(this.nameLengthsByPrefix.get(prefix) ?? []), name.length]);
    }
  }

  /** Omits a keyword that is the start of another, because queries match by prefix. */
  buildKeywords(hall: Hall): string {
    const nameWords = hall.name.replace(GENERIC_WORD_PATTERN, ' ').match(SINGLE_SCRIPT_WORD_PATTERN) ?? [];
    const keywords = [
      ...nameWords.map(createKeyword),
      ...this.listSpellings(normalizeSearchText(hall.name)),
      ...this.listSpellings(normalizeSearchText(hall.address)),
      ...this.listStationKeywords(hall),
    ].sort();
    return keywords
      .filter((keyword, index) => !keywords.at(index + 1)?.startsWith(keyword))
      .map((keyword) => ` ${keyword}`)
      .join('');
  }

  /** Takes the longest known name at each position, so that 東京都 does not yield 京都. */
  private listSpellings(text: string): string[] {
    const spellings: string[] = [];
    let index = 0;
    while (index < text.length) {
      const name = this.findLeadingName(text.slice(index));
      spellings.push(...(this.keywordsByName.get(name ?? '') ?? []));
      index += name?.length ?? 1;
    }
    return spellings;
  }

  private findLeadingName(text: string): string | undefined {
    return this.nameLengthsByPrefix
      .get(text.slice(0, 2))
      ?.map((length) => text.slice(0, length))
      .find((name) => this.keywordsByName.has(name));
  }

  /** Uses the nearest station within MAX_NEAREST_STATION_DISTANCE_M, and all stations within WALKING_DISTANCE_M. */
  private listStationKeywords(hall: Hall): string[] {
    return this.stations
      .findMatches(hall, (_, station) => getDistanceMeters(hall, station) <= MAX_NEAREST_STATION_DISTANCE_M)
      .filter((station, index) => index === 0 || getDistanceMeters(hall, station) <= WALKING_DISTANCE_M)
      .flatMap(({ keywords }) => keywords);
  }
}
