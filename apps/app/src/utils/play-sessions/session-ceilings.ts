import {
  findNearestCeiling,
  getCeilingDistance,
  getCeilingLimit,
  type Ceiling,
  type CeilingDistance,
  type CeilingEvent,
  type SlotModel,
} from '@rokuscope/shared';
import { getHitTypes, type HitType } from './entries/hit-types';
import { listTotalGames, replayEntries } from './entries/replay-entries';
import {
  listEntryKeys,
  type HitEntry,
  type HitEvent,
  type PlayCounts,
  type SessionEntry,
} from './entries/session-entry';
import { appendEntry } from './entries/set-entries';
import type { PlaySession } from './play-session';

type CeilingSession = Pick<PlaySession, 'startCounts' | 'entries' | 'isSettingChanged'>;

/** `distance` is undefined while the count towards the ceiling is unknown. */
export type CeilingStatus = { ceiling: Ceiling; limit: number; distance?: CeilingDistance };

const BONUS_EVENTS: HitEvent[] = ['bonus', 'big', 'reg'];

/**
 * The hit events that match each ceiling event. `big` includes 'bonus', because a model with a BIG or REG ceiling
 * logs REG as 'reg', so its 'bonus' hits are BIGs.
 */
const HIT_EVENTS: Record<CeilingEvent, HitEvent[]> = {
  normalPlay: [...BONUS_EVENTS, 'at'],
  at: ['at'],
  bonus: BONUS_EVENTS,
  big: ['bonus', 'big'],
  reg: ['reg'],
  cz: ['cz'],
  bonusOrAt: [...BONUS_EVENTS, 'at'],
  bonusOrCz: [...BONUS_EVENTS, 'cz'],
};

/**
 * True when `hit` resets the count towards the ceiling. Sources do not always say whether a greater win does, such
 * as an AT for a CZ ceiling. It is assumed to, because the opposite error would show a ceiling as nearer than it
 * is.
 */
function isRestartedBy({ countUnit, event, reward }: Ceiling, hit: HitType): boolean {
  if (hit.event === 'at') return true;
  const isOwnEvent = HIT_EVENTS[event].includes(hit.event);
  if (countUnit === 'misses') return !isOwnEvent && hit.event !== 'cz' && reward !== 'at';
  return isOwnEvent || event === 'cz' || (event === 'normalPlay' && hit.keys.includes('big'));
}

function getCountAfterHit(ceiling: Ceiling, count: number | undefined, hit: HitEntry): number | undefined {
  if (isRestartedBy(ceiling, hit)) return 0;
  if (ceiling.countUnit === 'games') return count ?? hit.games;
  if (ceiling.countUnit === 'displayedGames') return hit.displayedGames ?? count;
  const isMiss = ceiling.countUnit === 'misses' && HIT_EVENTS[ceiling.event].includes(hit.event);
  return isMiss ? (count ?? 0) + 1 : count;
}

/** `count` already includes the real games up to `entry`. */
function getCountAfterEntry(
  ceiling: Ceiling,
  count: number | undefined,
  entry: SessionEntry,
): number | undefined {
  if (entry.type === 'hit') return getCountAfterHit(ceiling, count, entry);
  if (entry.type !== 'seat' && entry.type !== 'current') return count;
  const games = ceiling.countUnit === 'games' ? entry.games : undefined;
  return entry.progress[ceiling.id] ?? (entry.type === 'seat' ? games : (count ?? games));
}

/** True when `entry` adds to one of `keys` without a game count for the hit, as typed totals and taps do. */
function hasUntimedHit(entry: SessionEntry, keys: string[]): boolean {
  if (entry.type === 'totals') return keys.some((key) => entry.values[key]);
  return entry.type === 'taps' && listEntryKeys(entry).some((key) => keys.includes(key));
}

/** Returns the status of each of the model's ceilings, in the catalogue's order. */
export function getSessionCeilings(session: CeilingSession, model: SlotModel): CeilingStatus[] {
  if (model.ceilings.length === 0) return [];
  const { startCounts, entries, isSettingChanged } = session;
  const totalGames = [startCounts.games, ...listTotalGames(session)];
  const { unloggedHitIndexes } = replayEntries(session);
  const hitTypes = getHitTypes(model);

  return model.ceilings.map((ceiling) => {
    const restartTypes = hitTypes.filter((type) => isRestartedBy(ceiling, type));
    const restartKeys = restartTypes.flatMap(({ keys }) => keys);
    // A total of games and first hits does not say whether a CZ occurred in those games.
    const isRestartedByCz = restartTypes.some(({ event, keys }) => event === 'cz' && !keys.includes('big'));
    // A displayed game count advances by at least the real games, so they are added to it too.
    const countsGames = ceiling.countUnit === 'games' || ceiling.countUnit === 'displayedGames';
    let hasRestarted = startCounts.big + startCounts.reg > 0;
    let isAfterReg = false;
    let count: number | undefined;
    if (!hasRestarted && !(isRestartedByCz && startCounts.games > 0))
      count = countsGames ? startCounts.games : 0;

    for (const [entryIndex, entry] of entries.entries()) {
      const addedGames = totalGames[entryIndex + 1] - totalGames[entryIndex];
      if (countsGames && count !== undefined) count += addedGames;
      // Every game earns points, so a count of 0 becomes unknown as soon as games are added.
      if (ceiling.countUnit === 'points' && count === 0 && addedGames > 0) count = undefined;
      // An unlogged hit may be of any type, so it is assumed to restart every ceiling.
      if (unloggedHitIndexes.has(entryIndex)) {
        count = undefined;
        hasRestarted = true;
        isAfterReg = false;
      }
      count = getCountAfterEntry(ceiling, count, entry);

      const isCountUnknown =
        hasUntimedHit(entry, restartKeys) || (entry.type === 'totals' && isRestartedByCz && addedGames > 0);
      if (isCountUnknown) count = undefined;
      if (isCountUnknown || (entry.type === 'hit' && isRestartedBy(ceiling, entry))) {
        hasRestarted = true;
        isAfterReg = entry.type === 'hit' && entry.event === 'reg';
      }
    }

    const conditions = { isAfterReset: isSettingChanged && !hasRestarted, isAfterReg };
    const distance =
      count === undefined ? undefined : getCeilingDistance(ceiling, Math.max(0, count), conditions);
    return { ceiling, limit: getCeilingLimit(ceiling, conditions), distance };
  });
}

/** Returns undefined when the model has no ceiling or no count towards one is known. */
export function getNearestSessionCeiling(
  session: CeilingSession,
  model: SlotModel,
): CeilingDistance | undefined {
  return findNearestCeiling(getSessionCeilings(session, model).flatMap(({ distance }) => distance ?? []));
}

/** True while a setting change would still shorten one of the ceilings. */
export function dependsOnSettingChange(session: CeilingSession, model: SlotModel): boolean {
  const [changed, unchanged] = [true, false].map((isSettingChanged) =>
    getSessionCeilings({ ...session, isSettingChanged }, model),
  );
  return changed.some(({ limit }, index) => limit !== unchanged[index].limit);
}

export function incrementProgress(session: CeilingSession, model: SlotModel, { id }: Ceiling): PlayCounts {
  const status = getSessionCeilings(session, model).find(({ ceiling }) => ceiling.id === id);
  return appendEntry(session, { type: 'current', progress: { [id]: (status?.distance?.count ?? 0) + 1 } });
}
