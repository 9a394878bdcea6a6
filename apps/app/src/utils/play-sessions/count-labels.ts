import { findHint, type Ceiling, type Counter, type Language, type SlotModel } from '@rokuscope/shared';
import type { TFunction } from 'i18next';
import {
  formatCeilingCount,
  getCatalogLabel,
  getCeilingReward,
  getHintOptionName,
} from '@/i18n/catalog-labels';
import { i18n } from '@/i18n/i18n';
import { formatGames, NO_VALUE } from '@/utils/format-number';
import { getHitTypes, hasDisplayedGames, isHitOfType, type HitType } from './entries/hit-types';
import { isCustomKey, type HitEntry } from './entries/session-entry';

/** A custom counter keeps the name that the player typed. */
export function getCounterLabel(counter: Counter, language: Language): string {
  return isCustomKey(counter.key) ? counter.labelJa : getCatalogLabel(counter, language);
}

export function getHitEventLabel({ event }: HitType, language: Language): string {
  return event === 'bonus' ? i18n.t('hits.bonus', { lng: language }) : event.toUpperCase();
}

/** `model` is undefined after the session's machine was changed to an unlisted one. */
export function getHitLabel(model: SlotModel | undefined, hit: HitType, language: Language): string {
  const counter = model && getHitTypes(model).find((type) => isHitOfType(hit, type))?.counter;
  const missCeiling = model?.ceilings.find(
    ({ countUnit, event }) => countUnit === 'misses' && event === hit.event,
  );
  const labelJa = counter?.labelJa ?? missCeiling?.countUnitLabelJa;
  return labelJa ? getCatalogLabel({ labelJa }, language) : getHitEventLabel(hit, language);
}

export function getHitHintName(
  model: SlotModel | undefined,
  { hint }: Pick<HitEntry, 'hint'>,
  language: Language,
): string | undefined {
  const option = model && hint && findHint(model, hint)?.option;
  return option && getHintOptionName(option, language);
}

export function formatHitGames({ games }: HitEntry): string {
  return games === undefined ? NO_VALUE : formatGames(games);
}

/** Returns the label of the field that takes the count towards a ceiling. */
export function getProgressLabel(
  { countUnit, countUnitLabelJa, event }: Ceiling,
  language: Language,
): string {
  const t = i18n.getFixedT(language);
  const ownName = countUnitLabelJa && getCatalogLabel({ labelJa: countUnitLabelJa }, language);
  const eventName = event === 'normalPlay' ? undefined : t(`catalog.${event}`);
  if (countUnit === 'misses') return t('ceilings.misses', { event: ownName ?? eventName });
  const unit = ownName ?? t(`ceilings.${countUnit}`);
  return eventName ? t('ceilings.unitSinceEvent', { unit, event: eventName }) : unit;
}

/** Formats as "795G+α でAT". */
export function formatCeilingRule(ceiling: Ceiling, limit: number, language: Language): string {
  const limitText = formatCeilingCount(ceiling, limit, language);
  return i18n.t('ceilings.rule', {
    limit: ceiling.hasPlusAlpha ? limitText.replace(/\dG|$/, '$&+α') : limitText,
    reward: getCeilingReward(ceiling, language),
    lng: language,
  });
}

/** Returns "Real games" when `model` also displays a game count that advances faster than the games played. */
export function getCurrentGamesLabel(t: TFunction, model: SlotModel | undefined): string {
  return t(model && hasDisplayedGames(model) ? 'hits.realGames' : 'hits.currentGames');
}
