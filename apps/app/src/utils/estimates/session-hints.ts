import {
  intersectSettings,
  listHintTallies,
  SETTINGS,
  type Hint,
  type HintCounts,
  type HintInput,
  type HintReference,
  type SlotModel,
} from '@rokuscope/shared';
import type { PlaySession } from '@/api/generated/client';

export type SessionHints = Pick<PlaySession, 'hintCounts' | 'confirmations'>;

export type HintChange =
  | (HintReference & { type: 'hint'; delta: 1 | -1 })
  | { type: 'confirmation'; allowedSettings: number[]; isConfirmed: boolean };

/** `hint` is undefined when the player entered the confirmation. */
export type Confirmation = { allowedSettings: number[]; hint?: Hint };

export const NO_HINTS: SessionHints = { hintCounts: {}, confirmations: [] };

export function hasSameSettings(left: number[], right: number[]): boolean {
  return left.join() === right.join();
}

/** Removes a count of 0 and an empty group, so that adding and then subtracting a hint gives an equal snapshot. */
export function addHintCount(
  hintCounts: HintCounts,
  { groupId, optionId }: HintReference,
  delta: number,
): HintCounts {
  const { [groupId]: groupCounts = {}, ...otherGroups } = hintCounts;
  const { [optionId]: count = 0, ...otherOptions } = groupCounts;
  const nextGroupCounts = count + delta > 0 ? { ...otherOptions, [optionId]: count + delta } : otherOptions;
  return Object.keys(nextGroupCounts).length > 0
    ? { ...otherGroups, [groupId]: nextGroupCounts }
    : otherGroups;
}

export function applyHintChange(
  { hintCounts, confirmations }: SessionHints,
  change: HintChange,
): SessionHints {
  if (change.type === 'hint')
    return { hintCounts: addHintCount(hintCounts, change, change.delta), confirmations };
  const others = confirmations.filter((settings) => !hasSameSettings(settings, change.allowedSettings));
  return { hintCounts, confirmations: change.isConfirmed ? [...others, change.allowedSettings] : others };
}

export function createHintsSnapshot({ hintCounts, confirmations }: SessionHints): HintInput {
  return {
    hintCounts,
    allowedSettings: confirmations.length > 0 ? intersectSettings(SETTINGS, confirmations) : undefined,
  };
}

/** Returns a minimal set of confirmations that allow no setting in common; empty when `hints` are consistent. */
export function findContradiction(model: SlotModel, hints: SessionHints): Confirmation[] {
  const isContradictory = (confirmations: Confirmation[]): boolean =>
    intersectSettings(
      model.settings,
      confirmations.map(({ allowedSettings }) => allowedSettings),
    ).length === 0;
  const confirmations: Confirmation[] = [
    ...listHintTallies(model, hints.hintCounts).flatMap((hint) =>
      hint.option.allowedSettings ? { allowedSettings: hint.option.allowedSettings, hint } : [],
    ),
    ...hints.confirmations.map((allowedSettings) => ({ allowedSettings })),
  ];
  if (!isContradictory(confirmations)) return [];

  let contradiction = confirmations;
  for (const confirmation of confirmations) {
    const remainder = contradiction.filter((member) => member !== confirmation);
    if (isContradictory(remainder)) contradiction = remainder;
  }
  return contradiction;
}

/** Returns the allowed settings of "N or higher", "not N", "even" and "odd", each distinct list once. */
export function listConfirmationChoices({ settings }: SlotModel): number[][] {
  const choices = [
    ...settings.slice(1).map((minimum) => settings.filter((setting) => setting >= minimum)),
    ...settings.map((excluded) => settings.filter((setting) => setting !== excluded)),
    ...[0, 1].map((remainder) => settings.filter((setting) => setting % 2 === remainder)),
  ];
  return [...new Map(choices.map((choice) => [choice.join(), choice])).values()];
}
