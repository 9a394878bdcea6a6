import {
  applyInputs,
  getSessionModel,
  logHit,
  SLOT_MODELS,
  startSession,
  stepGames,
  tapCounter,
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

it('leaves 83 games at 412 after a setting change', () => {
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

it('has no distance after first hits that were tapped instead of logged', () => {
  const remaining = getRemaining('monkey-turn-v', stepGames(700), tapCounter('firstHit', 2));
  expect(remaining['at-games']).toBeUndefined();
});

describe('a count below the one at sitting down', () => {
  const seat = typeSeat(400, { 'at-cycles': 4 });

  it('restarts a ceiling in games', () => {
    expect(getRemaining('monkey-turn-v', seat, typeCurrent(50))['at-games']).toBe(745);
  });

  it('leaves the cycles unknown', () => {
    expect(getRemaining('monkey-turn-v', seat, typeCurrent(50))['at-cycles']).toBeUndefined();
  });

  it('ends the shortened ceiling', () => {
    expect(getRemaining('monkey-turn-v', changeSetting, seat, typeCurrent(50))['at-games']).toBe(745);
  });

  it('restarts the count between ATs when it belongs to a CZ', () => {
    expect(getRemaining('tokyo-ghoul', typeSeat(400), logHit('cz', 50))['at-games']).toBe(1150);
  });

  it('has no effect once a higher count replaces it', () => {
    const inputs = [seat, typeCurrent(45), tapCounter('fiveMedalKoyaku'), typeCurrent(450)];
    expect(getRemaining('monkey-turn-v', inputs)).toEqual({ 'at-games': 345, 'at-cycles': 2 });
  });
});

it('attributes a count below that of a logged CZ to the CZ', () => {
  expect(getRemaining('karakuri-circus', logHit('cz', 500), logHit('cz', 300))).toMatchObject({
    'at-games': 1700,
    'cz-misses': 2,
  });
});

describe('every ceiling of the catalogue', () => {
  /**
   * Sets each selected ceiling's count to 1 and logs one hit. Returns "modelId/ceilingId" for the ceilings where no
   * hit type gives the expected remaining count.
   */
  function listFailingCeilings(isSelected, getExpectedRemaining) {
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
      listFailingCeilings(
        () => true,
        ({ limit }) => limit,
      ),
    ).toEqual([]);
  });

  it('in misses can be advanced by a hit', () => {
    expect(
      listFailingCeilings(
        ({ countUnit }) => countUnit === 'misses',
        ({ limit }) => limit - 2,
      ),
    ).toEqual([]);
  });

  it('with afterRegLimit is shortened by a REG', () => {
    const getLimit = ({ afterRegLimit }) => afterRegLimit;
    expect(listFailingCeilings(getLimit, getLimit)).toEqual([]);
  });
});
