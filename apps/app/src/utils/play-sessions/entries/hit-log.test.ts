import {
  applyInputs,
  logHit,
  SLOT_MODELS,
  startSession,
  typeCurrent,
  typeSeat,
  typeTotals,
} from '../../../../test/counting';
import { replaceHit } from './hit-log';
import { getHitTypes, hasHitLog } from './hit-types';
import { replayEntries } from './replay-entries';

const MONKEY_TURN = startSession('monkey-turn-v');
const GHOUL = startSession('tokyo-ghoul');

function editHit(entryIndex, changes) {
  return (session) => replaceHit(session, entryIndex, { ...session.entries[entryIndex], ...changes });
}

it('adds up the normal-play games', () => {
  const session = applyInputs(MONKEY_TURN, logHit('at', 301), logHit('at', 88), typeCurrent(412));
  expect(session).toMatchObject({ games: 801, big: 2 });
});

it('lets a hit supersede a mistyped current count', () => {
  expect(applyInputs(MONKEY_TURN, typeCurrent(4120), logHit('at', 456)).games).toBe(456);
});

it('leaves out the games before sitting down, even when they are typed later', () => {
  expect(applyInputs(MONKEY_TURN, logHit('at', 456), typeSeat(400)).games).toBe(56);
});

it('continues from start games without a hit', () => {
  const session = startSession('monkey-turn-v', { games: 400, big: 0, reg: 0 });
  expect(applyInputs(session, logHit('at', 456)).games).toBe(456);
});

it('counts the games once when a CZ leaves the count running', () => {
  const session = applyInputs(GHOUL, logHit('cz', 200), logHit('cz', 450), logHit('at', 460));
  expect(session).toMatchObject({ games: 460, big: 1, koyaku: { chanceZone: 2 } });
});

it("repeats the player's choice of whether a type restarts the count", () => {
  const session = applyInputs(
    GHOUL,
    logHit('cz', 200),
    editHit(0, { restartsCount: true }),
    logHit('cz', 250),
  );
  expect(replayEntries(session)).toMatchObject({ games: 450, currentGames: 0 });
});

it('changes no count for a hit that has only displayed games', () => {
  expect(applyInputs(GHOUL, logHit('at', undefined, 600))).toMatchObject({ games: 0, big: 0 });
});

it('adds no games for the first current count after typed totals', () => {
  const session = applyInputs(
    MONKEY_TURN,
    typeTotals({ games: 900, big: 3 }),
    typeCurrent(412),
    logHit('at', 456),
  );
  expect(session).toMatchObject({ games: 944, big: 4 });
});

it('counts the games between two current counts after typed totals', () => {
  const session = applyInputs(
    MONKEY_TURN,
    typeTotals({ games: 900, big: 3 }),
    typeCurrent(100),
    typeCurrent(300),
  );
  expect(session.games).toBe(1100);
});

it('counts a CZ that typed totals left blank from the end of those totals', () => {
  const session = applyInputs(GHOUL, typeTotals({ games: 1800, big: 6 }), logHit('cz', 200));
  expect(replayEntries(session).startGames).toEqual({ chanceZone: 1800 });
});

describe("a hit's hint", () => {
  const hint = { groupId: 'at-end-screen', optionId: 'kaneki' };
  const session = applyInputs(GHOUL, logHit('at', 300), editHit(0, { hint }));

  it('is tallied once, however often the hit is edited', () => {
    expect(applyInputs(session, editHit(0, { medals: 612 })).hintCounts).toEqual({
      'at-end-screen': { kaneki: 1 },
    });
  });

  it('is removed from hintCounts when the hit is deleted', () => {
    expect(replaceHit(session, 0).hintCounts).toEqual({});
  });
});

it('lists the first-hit type at index 0 on every model with a hit log', () => {
  const failingModels = SLOT_MODELS.filter(hasHitLog).filter(
    (model) => getHitTypes(model)[0].keys[0] !== 'big',
  );
  expect(failingModels.map(({ id }) => id)).toEqual([]);
});
