import {
  convertSettingHintIds,
  getExpectedPayoutRate,
  type SettingEstimate,
  type SlotModel,
} from '@rokuscope/shared';
import type { Estimate, LabelledSnapshot } from '@/api/generated/client';

/** What every screen shows for a snapshot. With `isAdjusted`, its values include the AI's adjustment. */
export type DisplayedEstimate = SettingEstimate & { snapshot: LabelledSnapshot; isAdjusted: boolean };

/** Replaces the values of `estimate` with those that were stored for the same snapshot. */
export function applyStoredResult(
  model: SlotModel,
  estimate: SettingEstimate,
  { snapshot, probs, verdict, isAdjusted }: Estimate,
): DisplayedEstimate {
  return {
    ...estimate,
    snapshot,
    probs,
    verdict,
    isAdjusted,
    expectedPayoutRate: getExpectedPayoutRate(model, probs),
  };
}

/**
 * Converts the hint ids in a snapshot from app version 1.0. A storage migration cannot, because the ids are unique
 * only within `model`, which such an estimate does not name.
 */
export function upgradeSnapshot(
  model: SlotModel,
  { settingHintIds, ...snapshot }: LabelledSnapshot,
): LabelledSnapshot {
  return settingHintIds
    ? { ...snapshot, hintCounts: convertSettingHintIds(model, settingHintIds) }
    : snapshot;
}
