import fc from 'fast-check';
import {
  applyInputs,
  chooseRange,
  deriveResults,
  getSessionModel,
  logHit,
  startSession,
  stepGames,
  tapCounter,
  typeCurrent,
  typeTotals,
} from '../../../../test/counting';
import { getSessionCeilings } from '../session-ceilings';
import { replaceStartCounts } from '../start-counts';
import { replayEntries } from './replay-entries';
import { replaceEntry } from './set-entries';

const PARAMETERS = { seed: 20_270_109, numRuns: 400 };
const START_COUNTS = { games: 1200, big: 4, reg: 5 };

const countArbitrary = fc.integer({ min: 0, max: 900 });
const counterKeyArbitrary = fc.constantFrom('grape', 'cherry', 'big', 'reg', 'soloReg', 'cherryReg');

function getTotal(session, key) {
  return key === 'games' ? session.games : (replayEntries(session).counts[key] ?? 0);
}

function deleteLastEntry(session) {
  return replaceEntry(session, session.entries.length - 1);
}

/** Checks that a mistake and its correction, inserted anywhere in a day, change no derived result. */
function assertResultsUnchanged(session, inputArbitrary, mistakeArbitrary) {
  const deriveAll = (result) => [deriveResults(result), getSessionCeilings(result, getSessionModel(result))];
  const dayArbitrary = fc.array(inputArbitrary, { maxLength: 25, size: 'max' });
  const property = fc.property(dayArbitrary, fc.nat(), mistakeArbitrary, (inputs, position, mistake) => {
    const index = position % (inputs.length + 1);
    const corrected = applyInputs(session, inputs.slice(0, index), mistake, inputs.slice(index));
    expect(deriveAll(corrected)).toEqual(deriveAll(applyInputs(session, inputs)));
  });
  fc.assert(property, PARAMETERS);
}

describe('on a Juggler', () => {
  const inputArbitrary = fc
    .tuple(
      fc.integer({ min: 1, max: 20 }),
      fc.oneof(
        counterKeyArbitrary.map((key) => tapCounter(key)),
        fc.constantFrom(10, 100).map(stepGames),
        fc
          .integer({ min: 20, max: 300 })
          .map((games) => (session) => typeTotals({ games: session.games + games })(session)),
        fc.constant(chooseRange('grape', 'now')),
      ),
    )
    .map(([grapeCount, input]) => [tapCounter('grape', grapeCount), input]);

  it.each([
    ['a subtracted tap', counterKeyArbitrary.map((key) => [tapCounter(key), tapCounter(key, -1)])],
    [
      'a tap that is typed back',
      fc
        .constantFrom('grape', 'cherry', 'big', 'reg')
        .map(
          (key) => (session) =>
            applyInputs(session, tapCounter(key), typeTotals({ [key]: getTotal(session, key) })),
        ),
    ],
    ['a subtracted game step', fc.constantFrom(10, 100).map((step) => [stepGames(step), stepGames(-step)])],
    [
      'a retyped total',
      fc
        .tuple(fc.constantFrom('games', 'big', 'reg', 'grape', 'cherry'), fc.integer({ min: 1, max: 9000 }))
        .map(
          ([key, value]) =>
            (session) =>
              applyInputs(
                session,
                typeTotals({ [key]: value }),
                typeTotals({ [key]: getTotal(session, key) }),
              ),
        ),
    ],
    [
      'a corrected start',
      countArbitrary.map((games) => [
        (session) => replaceStartCounts(session, { ...START_COUNTS, games }),
        (session) => replaceStartCounts(session, START_COUNTS),
      ]),
    ],
  ])('%s changes no derived result', (_, mistakeArbitrary) => {
    expect.hasAssertions();
    assertResultsUnchanged(startSession('my-juggler-v', START_COUNTS), inputArbitrary, mistakeArbitrary);
  });
});

describe('with a hit log', () => {
  const hitArbitrary = fc
    .tuple(fc.constantFrom('cz', 'at'), countArbitrary)
    .map(([event, games]) => logHit(event, games));
  const inputArbitrary = fc.oneof(
    hitArbitrary,
    countArbitrary.map((games) => typeCurrent(games)),
    fc.constant(tapCounter('commonBell')),
  );

  it.each([
    ['a deleted hit', hitArbitrary.map((input) => [input, deleteLastEntry])],
    ['a subtracted tap', fc.constant([tapCounter('commonBell'), tapCounter('commonBell', -1)])],
  ])('%s changes no derived result', (_, mistakeArbitrary) => {
    expect.hasAssertions();
    assertResultsUnchanged(startSession('lycoris-recoil'), inputArbitrary, mistakeArbitrary);
  });
});
