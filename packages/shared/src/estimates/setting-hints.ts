import type { SlotModel } from '../models/machine-model.ts';

export type SettingHint = { id: string; labelJa: string; allowedSettings: number[] };

/** Returns the confirmations that have a `settingHintId`. */
export function getSettingHints(model: SlotModel): SettingHint[] {
  return model.hintGroups.flatMap((group) =>
    group.options.flatMap(({ settingHintId: id, nameJa, allowedSettings }) =>
      id && allowedSettings ? [{ id, labelJa: `${group.nameJa} ${nameJa}`, allowedSettings }] : [],
    ),
  );
}

/** Returns the model's settings that every selected hint allows; empty when the hints contradict. */
export function getAllowedSettings(model: SlotModel, settingHintIds: string[] = []): number[] {
  const hints = getSettingHints(model).filter((hint) => settingHintIds.includes(hint.id));
  return model.settings.filter((setting) => hints.every((hint) => hint.allowedSettings.includes(setting)));
}
