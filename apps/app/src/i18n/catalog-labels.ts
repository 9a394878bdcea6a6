import {
  getSettingLabel,
  MAKERS,
  type Ceiling,
  type Counter,
  type HintGroup,
  type HintOption,
  type Language,
  type MachineModel,
  type SlotModel,
} from '@rokuscope/shared';
import { translateLabel } from './catalog/translate-label';
import { i18n } from './i18n';

type ModelNames = Pick<MachineModel, 'name' | 'nameEn' | 'shortName' | 'shortNameEn'>;

export function getModelName(model: ModelNames, language: Language): string {
  return language === 'ja' ? model.name : model.nameEn;
}

/** Returns a name that fits one line of a header or row. */
export function getShortModelName(model: ModelNames, language: Language): string {
  return (language === 'ja' ? model.shortName : model.shortNameEn) ?? getModelName(model, language);
}

export function getMakerName(maker: string, language: Language): string {
  return language === 'ja' ? maker : (MAKERS[maker]?.nameEn ?? maker);
}

export function getCatalogLabel({ labelJa }: { labelJa: string }, language: Language): string {
  return translateLabel(labelJa, language);
}

/** Returns a caption with the number of medals that the counter's event pays, or undefined when it is unknown. */
export function getCounterCaption(
  model: Pick<SlotModel, 'medalPayouts'>,
  { key, role }: Pick<Counter, 'key' | 'role'>,
  language: Language,
): string | undefined {
  const count = model.medalPayouts?.[key];
  if (count === undefined) return undefined;
  return i18n.t(role === 'koyaku' ? 'catalog.koyakuPayout' : 'catalog.bonusPayout', { count, lng: language });
}

/** Returns the translated name. If there is no translation, returns "<translated kind> · <Japanese name>". */
export function getHintGroupName({ kind, nameJa }: HintGroup, language: Language): string {
  const name = translateLabel(nameJa, language);
  const isTranslated = language === 'ja' || !name.startsWith(nameJa.split('（')[0]);
  return isTranslated ? name : `${i18n.t(`catalog.${kind}`, { lng: language })} · ${name}`;
}

export function getHintOptionName({ nameJa }: Pick<HintOption, 'nameJa'>, language: Language): string {
  return translateLabel(nameJa, language);
}

/** Names an ascending subset of the model's settings as players do: 6, 4 or higher, even, not 2, or 2/5/6. */
function describeSettings(model: SlotModel, settings: number[], language: Language): string {
  const t = i18n.getFixedT(language);
  const labels = settings.map((setting) => getSettingLabel(model, setting));
  const excludedSettings = model.settings.filter((setting) => !settings.includes(setting));
  if (settings.length > 1) {
    if (excludedSettings.every((setting) => setting < settings[0]))
      return t('catalog.settingOrHigher', { setting: labels[0] });
    if (model.settings.every((setting) => settings.includes(setting) === (setting % 2 === 0)))
      return t('catalog.suggestsEven');
    if (excludedSettings.length === 1)
      return t('catalog.notSetting', { setting: getSettingLabel(model, excludedSettings[0]) });
  }
  return t('catalog.settingList', { settings: labels.join(language === 'ja' ? '・' : '/') });
}

/** Returns undefined when `option` has no `meaning`, which is the case when only its rates are known. */
export function getHintMeaning(
  model: SlotModel,
  option: Omit<HintOption, 'id' | 'nameJa'>,
  language: Language,
): string | undefined {
  const t = i18n.getFixedT(language);
  const { meaning, strength, isPresumed, allowedSettings = [], suggestedSettings = [] } = option;
  if (meaning === undefined) return undefined;
  if (meaning === 'default') return t('catalog.defaultOutcome');
  if (meaning === 'confirms') {
    const settings = describeSettings(model, allowedSettings, language);
    return t(isPresumed ? 'catalog.presumedConfirmation' : 'catalog.confirmation', { settings });
  }
  const settings =
    meaning === 'suggestsSettings'
      ? describeSettings(model, suggestedSettings, language)
      : t(`catalog.${meaning}`);
  return t(strength ? `catalog.${strength}Suggestion` : 'catalog.suggestion', { settings });
}

export function getCeilingName({ countUnit, countUnitLabelJa, event }: Ceiling, language: Language): string {
  const t = i18n.getFixedT(language);
  const eventName = event === 'normalPlay' ? '' : t(`catalog.${event}`);
  if (countUnit === 'misses') {
    const missedEvent = countUnitLabelJa ? translateLabel(countUnitLabelJa, language) : eventName;
    return t('catalog.missCeiling', { event: missedEvent });
  }
  if (event === 'normalPlay' || countUnit === 'cycles') return t(`catalog.${countUnit}Ceiling`);
  return t('catalog.eventCeiling', { event: eventName });
}

/** Formats `count` in the ceiling's unit, without "+α". */
export function formatCeilingCount(ceiling: Ceiling, count: number, language: Language): string {
  const unit = translateLabel(ceiling.countUnitLabelJa ?? 'pt', language);
  return i18n.t(`catalog.${ceiling.countUnit}`, { count, unit, lng: language });
}

/** Returns a phrase for use within a sentence. */
export function getCeilingReward({ reward, isRewardDeferred }: Ceiling, language: Language): string {
  const t = i18n.getFixedT(language);
  const rewardName = t(`catalog.${reward}`);
  return isRewardDeferred ? t('catalog.deferredReward', { reward: rewardName }) : rewardName;
}
