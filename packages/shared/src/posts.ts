import {
  DISTRIBUTION_BASES,
  estimateSettings,
  getDistributionBasis,
  type BonusCounts,
  type DistributionBasis,
  type PlaySessionSnapshot,
  type SettingEstimate,
} from './estimates/index.ts';
import type { SlotModel } from './models/machine-model.ts';

export const POST_TAGS = ['lottery', 'setting', 'newMachine', 'status', 'other'] as const;
export const REPORT_REASONS = [
  'spam',
  'harassment',
  'privacy',
  'misinformation',
  'inappropriate',
  'other',
] as const;

export const MAX_POST_LENGTH = 1000;
export const MAX_REPLY_LENGTH = 500;
export const MAX_POST_PHOTOS = 4;
export const DAILY_POST_LIMIT = 20;
export const MAX_LOTTERY_NUMBER = 9999;

/** The maximum number of ids in one query parameter. It keeps a URL below the 8 KB that proxies accept. */
export const MAX_QUERY_ID_COUNT = 100;

/** 'unknown' marks a report from app version 1.0, which did not record the player's setting distribution. */
export const PLAY_REPORT_BASES = [...DISTRIBUTION_BASES, 'unknown'] as const;

type PlayReport = BonusCounts &
  Pick<SettingEstimate, 'probs' | 'verdict' | 'evidenceStrength'> & { basis: DistributionBasis };

/** Summarises a valid `snapshot` for a post. Money, notes and the unit number are not part of it. */
export function createPlayReport(
  model: SlotModel,
  snapshot: PlaySessionSnapshot,
  { probs, verdict, evidenceStrength }: SettingEstimate = estimateSettings(model, snapshot),
): PlayReport {
  const { games, big, reg } = snapshot;
  return { games, big, reg, probs, verdict, evidenceStrength, basis: getDistributionBasis(model, snapshot) };
}
