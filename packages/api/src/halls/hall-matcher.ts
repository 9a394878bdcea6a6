import { getDistanceMeters, normalizeSearchText } from '@rokuscope/shared';
import type { Hall } from './halls.schemas.ts';

type HallIdentity = Pick<Hall, 'name' | 'lat' | 'lng' | 'isLocationApproximate'>;

type MatchRule = (left: HallIdentity, right: HallIdentity) => boolean;

const DUPLICATE_RADIUS_M = 100;
const SIMILAR_NAME_RADIUS_M = 250;
/** Sources often disagree about a position by several hundred metres. */
const SAME_NAME_RADIUS_M = 1000;
const APPROXIMATE_RADIUS_M = 3000;

const GENERIC_WORD_PATTERN = /ぱちんこ|ぱちすろ|すろっと|ぱーらー|pachinko|slot|&|店$/g;
/** 本館, スロット館 and 2号店 are separate halls that share a name and a street. */
const ANNEX_PATTERN = /館|号|\d|annex|あねっくす/;

function getCoreName({ name }: HallIdentity): string {
  const searchName = normalizeSearchText(name);
  return searchName.replace(GENERIC_WORD_PATTERN, '') || searchName;
}

/** True when two entries have the same normalised name and lie within DUPLICATE_RADIUS_M. */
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
