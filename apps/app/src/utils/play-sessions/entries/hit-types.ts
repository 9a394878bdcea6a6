import { getCounter, type Ceiling, type Counter, type SlotModel } from '@rokuscope/shared';
import { listIncrementedKeys } from './record-entries';
import type { HitEntry, HitEvent } from './session-entry';

/** `counter` is undefined for an event that only a ceiling depends on. */
export type HitType = Pick<HitEntry, 'event' | 'keys'> & { counter?: Counter };

/** The counters besides the first hit that are wins; every other one is tapped like a koyaku. */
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

/** A label that names neither a bonus nor an AT is classified by the events that the model has beside it. */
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

/** Returns the events that the log must tell apart to follow `ceiling`. */
function listRequiredEvents({ event, countUnit, reward, afterRegLimit }: Ceiling): HitEvent[] {
  const events: HitEvent[] = [];
  if (event === 'cz' || event === 'bonusOrCz') events.push('cz');
  if (event === 'at' || event === 'bonus') events.push(event);
  if (event === 'big' || event === 'reg' || afterRegLimit !== undefined) events.push('reg');
  if (countUnit === 'misses' && reward === 'at') events.push('at');
  return events;
}

/** Returns the types of hit that the player can log, starting with the first hit. */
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

/** True when the machine's own display runs ahead of the games played. */
export function hasDisplayedGames({ ceilings }: SlotModel): boolean {
  return ceilings.some(({ countUnit }) => countUnit === 'displayedGames');
}
