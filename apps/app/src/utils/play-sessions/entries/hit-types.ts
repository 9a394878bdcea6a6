import { getCounter, type Ceiling, type Counter, type SlotModel } from '@rokuscope/shared';
import { listIncrementedKeys } from './record-entries';
import type { HitEntry, HitEvent } from './session-entry';

/** `counter` is undefined for an event that only a ceiling depends on. */
export type HitType = Pick<HitEntry, 'event' | 'keys'> & { counter?: Counter };

/** The counters that are logged as hits, apart from firstHit. A counter that is not listed is tapped. */
const EVENTS_BY_COUNTER_KEY: Record<string, HitEvent | undefined> = {
  big: 'big',
  reg: 'reg',
  chanceZone: 'cz',
  basiliskChance: 'bonus',
  bonusFirstHit: 'bonus',
  totalBonus: 'bonus',
  artFirstHit: 'at',
  atFirstHit: 'at',
  enenGekitou: 'at',
  enenLoop: 'at',
  stFirstHit: 'at',
};

export function hasHitLog(model: SlotModel): boolean {
  return model.gameBasis === 'normalGames' || model.ceilings.length > 0;
}

/**
 * Classifies the firstHit counter by `labelJa`. A generic label means a bonus if the model has a bonus ceiling or a
 * separate AT counter, and otherwise an AT.
 */
function getFirstHitEvent({ counters, ceilings }: SlotModel, { labelJa }: Counter): HitEvent {
  const otherEvents = counters.map(({ key }) => EVENTS_BY_COUNTER_KEY[key]);
  if (labelJa.includes('ボーナス')) return 'bonus';
  if (/バトル|^GB/.test(labelJa)) return 'cz';
  if (/^[A-Z]/.test(labelJa)) return 'at';
  const hasBonusCeiling = ceilings.some(({ event }) => event.startsWith('bonus') || event === 'reg');
  return hasBonusCeiling || otherEvents.includes('at') ? 'bonus' : 'at';
}

function getCounterEvent(model: SlotModel, counter: Counter): HitEvent | undefined {
  if (counter.subsetOf) return getCounterEvent(model, getCounter(model.counters, counter.subsetOf));
  return counter.key === 'firstHit' ? getFirstHitEvent(model, counter) : EVENTS_BY_COUNTER_KEY[counter.key];
}

/** Returns the hit events that must be logged to calculate the count towards the ceiling. */
function listRequiredEvents({ event, countUnit, reward, afterRegLimit }: Ceiling): HitEvent[] {
  const events: HitEvent[] = [];
  if (event === 'cz' || event === 'bonusOrCz') events.push('cz');
  if (event === 'at' || event === 'bonus') events.push(event);
  if (event === 'big' || event === 'reg' || afterRegLimit !== undefined) events.push('reg');
  if (countUnit === 'misses' && reward === 'at') events.push('at');
  return events;
}

/** Returns the hit types that the player can log. The first-hit counter (初当り) is at index 0. */
export function getHitTypes(model: SlotModel): HitType[] {
  const counterTypes = model.counters.flatMap((counter) => {
    const event = getCounterEvent(model, counter);
    return event ? { event, counter, keys: listIncrementedKeys(model.counters, counter) } : [];
  });
  const bonusKeys = counterTypes.find(({ event }) => event === 'bonus')?.keys ?? ['big'];
  const ceilingTypes = [...new Set(model.ceilings.flatMap(listRequiredEvents))]
    .filter((event) => !counterTypes.some((type) => type.event === event))
    .map((event) => ({ event, keys: event === 'reg' ? bonusKeys : [] }));
  return [...counterTypes, ...ceilingTypes];
}

export function isHitOfType(hit: HitType, type: HitType): boolean {
  return hit.event === type.event && hit.keys[0] === type.keys[0];
}

/** True when the machine displays a game count that advances faster than the games played. */
export function hasDisplayedGames({ ceilings }: SlotModel): boolean {
  return ceilings.some(({ countUnit }) => countUnit === 'displayedGames');
}
