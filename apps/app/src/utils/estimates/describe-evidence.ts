import { getSettingLabel, type Evidence, type SlotModel } from '@rokuscope/shared';
import type { TFunction } from 'i18next';

/** Formats three or more consecutive settings as a range and others as a list. */
export function formatSettings(model: SlotModel, settings: number[]): string {
  const labels = settings.map((setting) => getSettingLabel(model, setting));
  const isRange = settings.length > 2 && settings.every((setting, index) => setting === settings[0] + index);
  return isRange ? `${labels[0]}-${labels[labels.length - 1]}` : labels.join('/');
}

/** Returns the short comment on a counter's tile. `evidence` is undefined for a counter that was not counted. */
export function getCounterComment(
  t: TFunction,
  model: SlotModel,
  evidence: Evidence | undefined,
): string | undefined {
  if (!evidence) return undefined;
  const { status, count, nearestSettings } = evidence;
  if (status === 'mistyped') return t('estimate.checkCount');
  if (status === 'outlier') return t('estimate.leftOut');
  if (status !== 'used') return t('estimate.forReference');
  if (count === 0 || nearestSettings.length === 0) return undefined;
  return t('estimate.nearSetting', { settings: formatSettings(model, nearestSettings) });
}
