import type { SlotModel } from '@rokuscope/shared';
import type { PlaySession } from '@/api/generated/client';
import { addHintCount } from '@/utils/estimates/session-hints';
import { setEntryValues, type EntryValues } from './entry-values';
import { isHitOfType, type HitType } from './hit-types';
import { listTotalGames, replayEntries } from './replay-entries';
import type { EntryLog, EntryOfType, HitEntry, PlayCounts, SessionEntry } from './session-entry';
import { appendEntry, replaceEntry, setEntries } from './set-entries';

export const MAX_CURRENT_GAMES = 9999;

export type LoggedHit = { hit: HitEntry; entryIndex: number; totalGames: number };

/** Returns the hits, oldest first. */
export function listHits(log: EntryLog): LoggedHit[] {
  const totalGames = listTotalGames(log);
  return log.entries.flatMap((hit, entryIndex) =>
    hit.type === 'hit' ? { hit, entryIndex, totalGames: totalGames[entryIndex] } : [],
  );
}

/**
 * Returns `restartsCount` of the last hit of `type`. Without such a hit it is true, except for a CZ that is neither
 * the first-hit counter nor the event of a ceiling in real games.
 */
function getDefaultRestart({ entries }: EntryLog, model: SlotModel, type: HitType): boolean {
  const previous = entries.findLast(
    (entry): entry is HitEntry => entry.type === 'hit' && isHitOfType(entry, type),
  );
  if (previous) return previous.restartsCount;
  if (type.event !== 'cz' || type.keys.includes('big')) return true;
  return model.ceilings.some(
    ({ countUnit, event }) => countUnit === 'games' && ['cz', 'bonusOrCz'].includes(event),
  );
}

export function createHit(log: EntryLog, model: SlotModel, type: HitType): HitEntry {
  return {
    type: 'hit',
    event: type.event,
    keys: type.keys,
    restartsCount: getDefaultRestart(log, model, type),
  };
}

/**
 * Returns a range entry for each of `keys` that the last typed totals left blank. The range starts at the game
 * count of those totals, because the number of such hits before it is unknown.
 */
function listLateRanges(log: EntryLog, { keys }: HitType): SessionEntry[] {
  const { counts, readings } = replayEntries(log);
  const start = readings.findLast(({ entryIndex }) => log.entries[entryIndex].type === 'totals')?.games;
  if (start === undefined) return [];
  return keys.filter((key) => !(key in counts)).map((key) => ({ type: 'range', key, unit: 'games', start }));
}

export function recordHit(
  log: EntryLog,
  model: SlotModel,
  type: HitType,
  gameCounts: Pick<HitEntry, 'games' | 'displayedGames'>,
): PlayCounts {
  const hit = { ...createHit(log, model, type), ...gameCounts };
  return setEntries(log, [...log.entries, ...listLateRanges(log, type), hit]);
}

export function recordCurrentCount(log: EntryLog, values: EntryValues): PlayCounts {
  const isBaseline = typeof values.games === 'number' && replayEntries(log).currentGames === undefined;
  return appendEntry(
    log,
    setEntryValues({ type: 'current', progress: {}, ...(isBaseline && { isBaseline }) }, values),
  );
}

/** Deletes the hit when `replacement` is undefined. The session's hint tallies follow the hit's hint. */
export function replaceHit(
  session: PlaySession,
  entryIndex: number,
  replacement?: HitEntry,
): PlayCounts & Pick<PlaySession, 'hintCounts'> {
  const previous = session.entries[entryIndex];
  let { hintCounts } = session;
  if (previous.type === 'hit' && previous.hint) hintCounts = addHintCount(hintCounts, previous.hint, -1);
  if (replacement?.hint) hintCounts = addHintCount(hintCounts, replacement.hint, 1);
  return { ...replaceEntry(session, entryIndex, replacement), hintCounts };
}

export function getSeatEntry({ entries }: EntryLog): EntryOfType<'seat'> | undefined {
  return entries.find((entry) => entry.type === 'seat');
}

/** Replaces the seat entry. It is always stored at index 0, even when it is typed after other entries. */
export function setSeatEntry(log: EntryLog, seat: SessionEntry): PlayCounts {
  return setEntries(log, [seat, ...log.entries.filter(({ type }) => type !== 'seat')]);
}
