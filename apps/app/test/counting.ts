import { getCounter } from '@rokuscope/shared';
import models from '@rokuscope/shared/data/models.json';
import { setRangeStart } from '@/utils/play-sessions/entries/counting-range';
import { recordCurrentCount, recordHit, setSeatEntry } from '@/utils/play-sessions/entries/hit-log';
import { getHitTypes } from '@/utils/play-sessions/entries/hit-types';
import { recordGameStep, recordTap, recordTotals } from '@/utils/play-sessions/entries/record-entries';
import { replayEntries } from '@/utils/play-sessions/entries/replay-entries';
import { filterValues } from '@/utils/play-sessions/entries/session-entry';
import { createCountsSnapshot } from '@/utils/play-sessions/session-snapshot';
import { getTrend } from '@/utils/play-sessions/trend';
import { buildPlaySession } from './play-sessions';

export const SLOT_MODELS = models.filter(({ kind }) => kind === 'slot');

export function getSessionModel({ modelId }) {
  return SLOT_MODELS.find(({ id }) => id === modelId);
}

export function startSession(modelId, startCounts = { games: 0, big: 0, reg: 0 }) {
  return buildPlaySession({ modelId, startCounts, ...startCounts });
}

/** An input maps a session to its changed fields, like an action on the counter screen. */
export function applyInputs(session, ...inputs) {
  return inputs.flat(Infinity).reduce((current, input) => ({ ...current, ...input(current) }), session);
}

/** A negative `count` subtracts. */
export function tapCounter(key, count = 1) {
  return Array(Math.abs(count)).fill((session) => {
    const { counters } = getSessionModel(session);
    return recordTap(session, counters, getCounter(counters, key), Math.sign(count));
  });
}

export function typeTotals(totals) {
  return (session) => recordTotals(session, totals);
}

export function stepGames(step) {
  return (session) => recordGameStep(session, step);
}

export function chooseRange(key, start) {
  return (session) => setRangeStart(session, getCounter(getSessionModel(session).counters, key), start);
}

export function logHit(event, games, displayedGames) {
  return (session) => {
    const model = getSessionModel(session);
    const type = getHitTypes(model).find((candidate) => candidate.event === event);
    return recordHit(session, model, type, { games, displayedGames });
  };
}

export function typeCurrent(games, progress = {}) {
  return (session) => recordCurrentCount(session, { games, ...progress });
}

export function typeSeat(games, progress = {}) {
  return (session) => setSeatEntry(session, { type: 'seat', games, progress });
}

/** Returns everything that the screens derive from the entries. */
export function deriveResults(session) {
  return {
    snapshot: createCountsSnapshot(session),
    pendingCounts: filterValues(replayEntries(session).pendingCounts, (_, count) => count > 0),
    trend: getTrend(session, getSessionModel(session)),
  };
}

/** Returns a My Juggler V session in which every grape and bonus was tapped and the games added ten at a time. */
export function playJugglerDay(games) {
  const rounds = Array.from({ length: games / 10 }, (_, index) => [
    tapCounter('grape', index % 3 === 0 ? 1 : 2),
    index % 4 === 0 ? tapCounter('cherry') : [],
    index % 25 === 24 ? [tapCounter('big'), tapCounter('soloReg')] : [],
    stepGames(10),
  ]);
  return applyInputs(startSession('my-juggler-v'), rounds);
}
