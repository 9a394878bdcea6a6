import {
  applyInputs,
  getSessionModel,
  logHit,
  SLOT_MODELS,
  startSession,
  typeCurrent,
  typeSeat,
  typeTotals,
} from '../../../test/counting';
import { getHitTypes } from './entries/hit-types';
import { getSessionCeilings } from './session-ceilings';

const changeSetting = () => ({ isSettingChanged: true });

/** Returns the remaining count by ceiling id. */
function getRemaining(modelId, ...inputs) {
  const session = applyInputs(startSession(modelId), inputs);
  const statuses = getSessionCeilings(session, getSessionModel(session));
  return Object.fromEntries(statuses.map(({ ceiling, distance }) => [ceiling.id, distance?.remaining]));
}

it('leaves 383 games on Monkey Turn V at 412', () => {
  expect(getRemaining('monkey-turn-v', typeCurrent(412))['at-games']).toBe(383);
});

it('leaves 83 after a setting change', () => {
  expect(getRemaining('monkey-turn-v', changeSetting, typeCurrent(412))['at-games']).toBe(83);
});

it('ends the shortened ceiling with the first hit', () => {
  expect(getRemaining('monkey-turn-v', changeSetting, logHit('at', 100), typeCurrent(412))['at-games']).toBe(
    383,
  );
});

it('continues the count between ATs across a CZ', () => {
  expect(getRemaining('lycoris-recoil', logHit('cz', 300), typeCurrent(100))).toEqual({
    'at-games': 450,
    'cz-games': 500,
  });
});

it('continues from the games and misses at sitting down', () => {
  const remaining = getRemaining('karakuri-circus', typeSeat(400, { 'cz-misses': 2 }), logHit('cz', 500));
  expect(remaining).toMatchObject({ 'at-games': 2000, 'cz-misses': 1 });
});

it('restarts the misses with their reward', () => {
  expect(getRemaining('karakuri-circus', logHit('cz', 300), logHit('at', 300))['cz-misses']).toBe(4);
});

it('keeps displayed games apart from real games', () => {
  expect(getRemaining('tokyo-ghoul', typeCurrent(200, { 'cz-displayedGames': 450 }))).toEqual({
    'at-games': 1000,
    'cz-displayedGames': 150,
  });
});

it('restarts typed points with a hit', () => {
  const inputs = [typeCurrent(200, { 'bonus-points': 400 }), logHit('bonus', 250)];
  expect(getRemaining('magia-record', inputs)).toEqual({ 'bonus-points': 950 });
});

it('has no distance in points that were never typed', () => {
  expect(getRemaining('magia-record', typeCurrent(412))['bonus-points']).toBeUndefined();
});

it('has no distance after typed totals with hits', () => {
  expect(getRemaining('monkey-turn-v', typeTotals({ games: 900, big: 3 }))['at-games']).toBeUndefined();
});

it('has no distance to a CZ ceiling after a typed total of games', () => {
  const session = applyInputs(startSession('lycoris-recoil'), [typeTotals({ games: 412 })]);
  const statuses = getSessionCeilings(session, getSessionModel(session));
  expect(statuses.filter(({ distance }) => distance).map(({ ceiling }) => ceiling.event)).toEqual(['at']);
});

describe('every ceiling of the catalogue', () => {
  /** Returns "model/ceiling" for each ceiling that no type of hit takes from a count of 1 to the expected distance. */
  function listFaults(isSelected, getExpectedRemaining) {
    return SLOT_MODELS.flatMap((model) =>
      model.ceilings
        .filter(isSelected)
        .filter((ceiling) =>
          getHitTypes(model).every(
            ({ event }) =>
              getRemaining(model.id, typeSeat(1, { [ceiling.id]: 1 }), logHit(event, 1))[ceiling.id] !==
              getExpectedRemaining(ceiling),
          ),
        )
        .map((ceiling) => `${model.id}/${ceiling.id}`),
    );
  }

  it('can be restarted by a hit', () => {
    expect(
      listFaults(
        () => true,
        ({ limit }) => limit,
      ),
    ).toEqual([]);
  });

  it('in misses can be advanced by a hit', () => {
    expect(
      listFaults(
        ({ countUnit }) => countUnit === 'misses',
        ({ limit }) => limit - 2,
      ),
    ).toEqual([]);
  });

  it('with afterRegLimit is shortened by a REG', () => {
    const getLimit = ({ afterRegLimit }) => afterRegLimit;
    expect(listFaults(getLimit, getLimit)).toEqual([]);
  });
});
