import type { SlotModel } from '../models/machine-model.ts';

/** Returns the model's settings that every selected hint allows; empty when the hints contradict. */
export function getAllowedSettings(model: SlotModel, settingHintIds: string[] = []): number[] {
  const hints = model.settingHints.filter((hint) => settingHintIds.includes(hint.id));
  return model.settings.filter((setting) => hints.every((hint) => hint.allowedSettings.includes(setting)));
}
