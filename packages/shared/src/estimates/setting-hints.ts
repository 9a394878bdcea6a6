import type { HintGroup, HintOption } from '../models/hint-groups.ts';
import type { SlotModel } from '../models/machine-model.ts';
import { sumValues } from './probability.ts';

/** The number of times that each hint was seen, by group id and option id. */
export type HintCounts = Record<string, Record<string, number>>;

export type HintInput = {
  hintCounts?: HintCounts;
  /** The settings that remain possible after the confirmations that the player entered manually. */
  allowedSettings?: number[];
};

export type HintReference = { groupId: string; optionId: string };
export type Hint = { group: HintGroup; option: HintOption };
export type HintTally = Hint & { count: number };

/** What a hint group contributes to the estimate: its options' rates, only its confirming options, or nothing. */
export type HintGroupEffect = 'rates' | 'confirmations' | 'none';

export function findHint(model: SlotModel, { groupId, optionId }: HintReference): Hint | undefined {
  const group = model.hintGroups.find(({ id }) => id === groupId);
  const option = group?.options.find(({ id }) => id === optionId);
  return group && option && { group, option };
}

export function getHintGroupEffect({ hasRates, options }: HintGroup): HintGroupEffect {
  if (hasRates) return 'rates';
  return options.some(({ allowedSettings }) => allowedSettings) ? 'confirmations' : 'none';
}

/** Returns the hints whose count is above 0, in catalogue order. */
export function listHintTallies(model: SlotModel, hintCounts: HintCounts = {}): HintTally[] {
  return model.hintGroups
    .flatMap((group) =>
      group.options.map((option) => ({ group, option, count: hintCounts[group.id]?.[option.id] ?? 0 })),
    )
    .filter(({ count }) => count > 0);
}

/** Returns the members of `settings` that are in every list of `confirmations`. */
export function intersectSettings(settings: number[], confirmations: number[][]): number[] {
  return settings.filter((setting) => confirmations.every((allowed) => allowed.includes(setting)));
}

/** Returns the model's settings that no hint excludes; empty when the hints contradict each other. */
export function getAllowedSettings(
  model: SlotModel,
  { hintCounts, allowedSettings = model.settings }: HintInput,
): number[] {
  return intersectSettings(model.settings, [
    allowedSettings,
    ...listHintTallies(model, hintCounts).map(({ option }) => option.allowedSettings ?? model.settings),
  ]);
}

/** Returns Σ count × ln(probability) over the groups with rates, aligned with the model's `settings`. */
export function getHintLogLikelihoods(model: SlotModel, hintCounts: HintCounts | undefined): number[] {
  const tallies = listHintTallies(model, hintCounts);
  return model.settings.map((_, settingIndex) =>
    sumValues(
      tallies.map(({ group, option: { probabilities }, count }) =>
        group.hasRates && probabilities ? count * Math.log(probabilities[settingIndex]) : 0,
      ),
    ),
  );
}

/** Converts the hint ids of a version 1 record. Each counts as seen once. */
export function convertSettingHintIds(model: SlotModel, settingHintIds: string[]): HintCounts {
  const hintCounts: HintCounts = {};
  for (const group of model.hintGroups) {
    for (const { id, settingHintId } of group.options) {
      if (settingHintId && settingHintIds.includes(settingHintId))
        hintCounts[group.id] = { ...hintCounts[group.id], [id]: 1 };
    }
  }
  return hintCounts;
}
