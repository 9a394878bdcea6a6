import { CEILING_COUNT_UNITS, CEILING_EVENTS, CEILING_REWARDS, type Ceiling } from './ceilings.ts';
import { HINT_KINDS, HINT_MEANINGS, HINT_STRENGTHS, type HintGroup } from './hint-groups.ts';
import { COUNTER_ROLES, GAME_BASES, type Counter, type MachineModel } from './machine-model.ts';
import { AIM_SYMBOLS, REELS, STOP_ORDERS, type PlayTips } from './play-tips.ts';

function isKnownValue(knownValues: readonly string[], value: string | undefined): boolean {
  return value === undefined || knownValues.includes(value);
}

function isKnownCeiling({ countUnit, event, reward }: Ceiling): boolean {
  return (
    isKnownValue(CEILING_COUNT_UNITS, countUnit) &&
    isKnownValue(CEILING_EVENTS, event) &&
    isKnownValue(CEILING_REWARDS, reward)
  );
}

function areKnownPlayTips({
  stopOrder,
  aimSymbol,
  sideLampAimSymbol,
  watermelonAimReels = [],
}: PlayTips): boolean {
  return (
    isKnownValue(STOP_ORDERS, stopOrder) &&
    [aimSymbol, sideLampAimSymbol].every((symbol) => isKnownValue(AIM_SYMBOLS, symbol)) &&
    watermelonAimReels.every((reel) => isKnownValue(REELS, reel))
  );
}

/** A counter that refers to a removed counter is removed too. */
function filterCounters(counters: Counter[]): Counter[] {
  const keys = counters.map(({ key }) => key);
  const knownCounters = counters.filter(
    ({ role, subsetOf, correlatedWith }) =>
      isKnownValue(COUNTER_ROLES, role) && isKnownValue(keys, subsetOf) && isKnownValue(keys, correlatedWith),
  );
  return knownCounters.length === counters.length ? counters : filterCounters(knownCounters);
}

function filterHintOptions(group: HintGroup): HintGroup {
  const options = group.options.filter(
    ({ meaning, strength }) => isKnownValue(HINT_MEANINGS, meaning) && isKnownValue(HINT_STRENGTHS, strength),
  );
  if (options.length === group.options.length) return group;
  // `probabilities` are conditional on every option being counted, so they are invalid once an option is removed.
  return {
    ...group,
    hasRates: false,
    options: options.map((option) => ({ ...option, probabilities: undefined })),
  };
}

/** Removes each model, counter, ceiling, hint or play tip that has an enum value added by a newer server. */
export function removeUnknownItems(models: MachineModel[]): MachineModel[] {
  return models.flatMap((model): MachineModel[] => {
    if (model.kind === 'pachinko') return [model];
    if (model.kind !== 'slot' || !isKnownValue(GAME_BASES, model.gameBasis)) return [];

    const counters = filterCounters(model.counters);
    if (counters.length === 0) return [];
    const hintGroups = model.hintGroups
      .filter(({ kind }) => isKnownValue(HINT_KINDS, kind))
      .map(filterHintOptions)
      .filter(({ options }) => options.length > 0);
    const playTips = model.playTips && areKnownPlayTips(model.playTips) ? model.playTips : undefined;
    return [{ ...model, counters, hintGroups, playTips, ceilings: model.ceilings.filter(isKnownCeiling) }];
  });
}
