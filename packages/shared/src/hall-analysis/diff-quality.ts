import { isPlayed, type HallRow } from './hall-rows.ts';

export const DIFF_QUALITIES = ['complete', 'partlyMissing', 'largelyMissing', 'masked', 'absent'] as const;

export type DiffQuality = (typeof DIFF_QUALITIES)[number];

export type DiffAssessment = {
  quality: DiffQuality;
  /** Played rows without a diff. */
  missingCount: number;
  /** When false, no statistic may be derived from the diffs. */
  isUsable: boolean;
};

const MAX_MISSING_SHARE = 0.2;

/**
 * A source can hide diffs by printing 0 or ±1, sometimes for losses only. Diffs count as masked when all of them
 * have those values, or at least MIN_MASKED_SHARE and MIN_MASKED_COUNT of them.
 */
const MIN_MASKED_SHARE = 0.3;
const MIN_MASKED_COUNT = 10;

function getDiffQuality(diffs: number[], playedCount: number): DiffQuality {
  if (playedCount === 0) return 'complete';
  if (diffs.length === 0) return 'absent';
  const maskedCount = diffs.filter((diff) => Math.abs(diff) <= 1).length;
  const maskedThreshold = Math.max(MIN_MASKED_COUNT, MIN_MASKED_SHARE * diffs.length);
  if (maskedCount >= Math.min(diffs.length, maskedThreshold)) return 'masked';
  if (diffs.length === playedCount) return 'complete';
  return playedCount - diffs.length > MAX_MISSING_SHARE * playedCount ? 'largelyMissing' : 'partlyMissing';
}

export function assessDiffs(rows: HallRow[]): DiffAssessment {
  const playedRows = rows.filter(isPlayed);
  const diffs = playedRows.map(({ diff }) => diff).filter((diff) => diff !== null);
  const quality = getDiffQuality(diffs, playedRows.length);
  return {
    quality,
    missingCount: playedRows.length - diffs.length,
    isUsable: quality === 'complete' || quality === 'partlyMissing',
  };
}

export function removeUnusableDiffs(rows: HallRow[], { isUsable }: DiffAssessment): HallRow[] {
  return isUsable ? rows : rows.map((row) => ({ ...row, diff: null }));
}
