import { getDistanceMeters, normalizeSearchText } from '@rokuscope/shared';
import type { Hall } from './halls.schemas.ts';

type HallIdentity = Pick<Hall, 'name' | 'lat' | 'lng' | 'isLocationApproximate'>;

export type MatchRule = (left: HallIdentity, right: HallIdentity) => boolean;

const DUPLICATE_RADIUS_M = 100;
const SIMILAR_NAME_RADIUS_M = 250;
/** Sources often disagree about a position by several hundred metres. */
const SAME_NAME_RADIUS_M = 1000;
const APPROXIMATE_RADIUS_M = 3000;
/** Exceeds APPROXIMATE_RADIUS_M at every latitude of Japan. */
const GRID_CELL_DEGREES = 0.04;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

const GENERIC_WORD_PATTERN = /ぱちんこ|ぱちすろ|すろっと|ぱーらー|pachinko|slot|&|店$/g;
/** 本館, スロット館 and 2号店 are separate halls that share a name and a street. */
const ANNEX_PATTERN = /館|号|\d|annex|あねっくす/;

function getCoreName({ name }: HallIdentity): string {
  const searchName = normalizeSearchText(name);
  return searchName.replace(GENERIC_WORD_PATTERN, '') || searchName;
}

/** Two entries of one file that describe the same hall. */
export const isDuplicateEntry: MatchRule = (left, right) =>
  getDistanceMeters(left, right) <= DUPLICATE_RADIUS_M &&
  normalizeSearchText(left.name) === normalizeSearchText(right.name);

export const hasSameName: MatchRule = (left, right) => {
  const isApproximate = left.isLocationApproximate || right.isLocationApproximate;
  const radiusM = isApproximate ? APPROXIMATE_RADIUS_M : SAME_NAME_RADIUS_M;
  return getDistanceMeters(left, right) <= radiusM && getCoreName(left) === getCoreName(right);
};

/** Matches a name without its branch (マルハン) to the full one (マルハン新宿店). */
export const hasSimilarName: MatchRule = (left, right) => {
  if (getDistanceMeters(left, right) > SIMILAR_NAME_RADIUS_M) return false;
  const [shorterName, longerName] = [left, right]
    .map(getCoreName)
    .sort((first, second) => first.length - second.length);
  return longerName.includes(shorterName) && !ANNEX_PATTERN.test(longerName.replace(shorterName, ''));
};

/** A spatial index that compares a hall with its neighbours only. */
export class HallMatcher<Entry extends HallIdentity> {
  private readonly entriesByCell = new Map<string, Set<Entry>>();

  add(entry: Entry): void {
    const key = getCellKey(entry);
    this.entriesByCell.set(key, (this.entriesByCell.get(key) ?? new Set<Entry>()).add(entry));
  }

  delete(entry: Entry): void {
    this.entriesByCell.get(getCellKey(entry))?.delete(entry);
  }

  findNearestMatch(hall: HallIdentity, isMatch: MatchRule): Entry | undefined {
    return NEIGHBOR_OFFSETS.flatMap((rowOffset) =>
      NEIGHBOR_OFFSETS.map((columnOffset) => getCellKey(hall, rowOffset, columnOffset)),
    )
      .flatMap((key) => [...(this.entriesByCell.get(key) ?? [])].filter((entry) => isMatch(hall, entry)))
      .sort((left, right) => getDistanceMeters(hall, left) - getDistanceMeters(hall, right))
      .at(0);
  }
}

function getCellKey({ lat, lng }: HallIdentity, rowOffset = 0, columnOffset = 0): string {
  return `${Math.floor(lat / GRID_CELL_DEGREES) + rowOffset} ${Math.floor(lng / GRID_CELL_DEGREES) + columnOffset}`;
}
