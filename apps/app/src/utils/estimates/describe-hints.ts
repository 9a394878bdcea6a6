import {
  listHintTallies,
  type Hint,
  type HintCounts,
  type Language,
  type SlotModel,
} from '@rokuscope/shared';
import type { TFunction } from 'i18next';
import { getHintGroupName, getHintMeaning, getHintOptionName } from '@/i18n/catalog-labels';
import { joinDetails } from '@/utils/join-details';
import type { DescriptionContext } from './describe-estimate';
import type { Confirmation } from './session-hints';

export function formatHintName({ group, option }: Hint, language: Language): string {
  return joinDetails(getHintGroupName(group, language), getHintOptionName(option, language));
}

/** Formats `allowedSettings` like a confirming hint of the catalogue, such as 設定4以上濃厚. */
export function formatAllowedSettings(
  model: SlotModel,
  allowedSettings: number[],
  language: Language,
): string {
  return getHintMeaning(model, { meaning: 'confirms', allowedSettings }, language) ?? '';
}

export function formatConfirmationSource(t: TFunction, { hint }: Confirmation, language: Language): string {
  return hint ? formatHintName(hint, language) : t('hints.enteredByPlayer');
}

/** Names a confirmation's source and its meaning. */
export function describeConfirmation(
  { model, t, language }: DescriptionContext,
  confirmation: Confirmation,
): string {
  return t('hints.nameAndMeaning', {
    name: formatConfirmationSource(t, confirmation, language),
    meaning: formatAllowedSettings(model, confirmation.allowedSettings, language),
  });
}

/** Lists each hint that was seen with its count; empty when there is none. */
export function formatHintTallies(model: SlotModel, hintCounts: HintCounts, language: Language): string {
  return joinDetails(
    ...listHintTallies(model, hintCounts).map(
      ({ option, count }) => `${getHintOptionName(option, language)} ×${count}`,
    ),
  );
}
