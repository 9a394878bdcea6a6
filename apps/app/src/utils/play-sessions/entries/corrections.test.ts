import {
  applyInputs,
  chooseRange,
  deriveResults,
  startSession,
  stepGames,
  tapCounter,
  typeTotals,
} from '../../../../test/counting';
import { formatRate } from '../../format-number';
import { replaceStartCounts } from '../start-counts';
import { replaceEntry } from './set-entries';

const START_COUNTS = { games: 1200, big: 4, reg: 5 };
const SESSION = startSession('my-juggler-v', START_COUNTS);

function playSession(...inputs) {
  return deriveResults(applyInputs(SESSION, inputs));
}

function getGrapeRate({ snapshot }) {
  return formatRate(snapshot.koyakuGames.grape, snapshot.koyaku.grape);
}

it('counts from a corrected start', () => {
  const results = playSession(
    (session) => replaceStartCounts(session, { ...START_COUNTS, games: 1500 }),
    tapCounter('grape', 350),
    typeTotals({ games: 3200 }),
    (session) => replaceStartCounts(session, START_COUNTS),
  );
  expect(getGrapeRate(results)).toBe('1/5.7');
});

it('keeps a chosen range when a lower game count is retyped', () => {
  const results = playSession(
    typeTotals({ games: 2500 }),
    tapCounter('grape'),
    chooseRange('grape', 'now'),
    tapCounter('grape', 124),
    typeTotals({ games: 2300 }),
    typeTotals({ games: 3200 }),
  );
  expect(getGrapeRate(results)).toBe('1/5.6');
});

it('moves a chosen range with an edit of the game count before it', () => {
  const results = playSession(
    typeTotals({ games: 2050 }),
    tapCounter('grape', 125),
    chooseRange('grape', 'now'),
    typeTotals({ games: 3200 }),
    (session) => replaceEntry(session, 0, { type: 'totals', values: { games: 2500 } }),
  );
  expect(getGrapeRate(results)).toBe('1/5.6');
});

it('counts from sitting down after a stray +100 before the first grape', () => {
  expect(
    getGrapeRate(playSession(stepGames(100), tapCounter('grape', 350), typeTotals({ games: 3200 }))),
  ).toBe('1/5.7');
});

it('leaves taps pending after +100 and −100', () => {
  const inputs = [tapCounter('grape', 170), typeTotals({ games: 2200 }), tapCounter('grape', 17)];
  expect(playSession(inputs, stepGames(100), stepGames(-100))).toEqual(playSession(inputs));
});

it('does not count a stray cherry that was typed back to 0', () => {
  const inputs = [tapCounter('grape', 170), typeTotals({ games: 2200 })];
  expect(playSession(tapCounter('cherry'), typeTotals({ cherry: 0 }), inputs)).toEqual(playSession(inputs));
});

it('counts a koyaku that the player began with a typed 0', () => {
  const results = playSession(
    typeTotals({ games: 1300, cherry: 0 }),
    tapCounter('cherry'),
    typeTotals({ cherry: 0 }),
  );
  expect(results.snapshot.koyaku).toEqual({ cherry: 0 });
});

describe('a typed count of a koyaku with a late start', () => {
  const countGrapes = (count, games) => [
    typeTotals({ games: 2500 }),
    tapCounter('grape', count),
    chooseRange('grape', 'now'),
    typeTotals({ games }),
  ];

  it('changes no derived result when it is retyped', () => {
    const inputs = countGrapes(125, 3200);
    expect(playSession(inputs, typeTotals({ grape: 12 }), typeTotals({ grape: 125 }))).toEqual(
      playSession(inputs),
    );
  });

  it.each([
    [32, '1/6.3'],
    [33, '1/6.1'],
  ])('keeps the range at %i', (grape, expected) => {
    expect(getGrapeRate(playSession(countGrapes(16, 2700), typeTotals({ grape })))).toBe(expected);
  });
});

it('does not count a subset whose only tap was subtracted', () => {
  const session = applyInputs(startSession('sengoku-otome-5'), typeTotals({ games: 900, big: 2 }));
  expect(applyInputs(session, tapCounter('otomeBonus'), tapCounter('otomeBonus', -1))).toEqual(session);
});

it('treats ten +10 as one +100', () => {
  const taps = tapCounter('grape', 40);
  expect(playSession(taps, Array(10).fill(stepGames(10)))).toEqual(playSession(taps, stepGames(100)));
});

describe('the trend', () => {
  const inputs = [1600, 2000, 2500].map((games) => [tapCounter('grape', 70), typeTotals({ games })]);

  it.each([1300, 2300, 2600, 32_000])('is restored when %i is retyped at once', (games) => {
    const played = [inputs, tapCounter('grape', 120)];
    expect(playSession(played, typeTotals({ games }), typeTotals({ games: 3200 }))).toEqual(
      playSession(played, typeTotals({ games: 3200 })),
    );
  });

  it.each([1300, 32_000])('leaves out %i when it is retyped after further taps', (games) => {
    const taps = tapCounter('grape', 60);
    expect(playSession(inputs, taps, typeTotals({ games }), taps, typeTotals({ games: 3200 }))).toEqual(
      playSession(inputs, taps, taps, typeTotals({ games: 3200 })),
    );
  });

  it('keeps the earlier point when typed totals hold a low game count', () => {
    const reading = typeTotals({ games: 2500, big: 9 });
    expect(playSession(reading, typeTotals({ games: 2300, big: 11 }), typeTotals({ games: 3200 }))).toEqual(
      playSession(reading, typeTotals({ games: 3200, big: 11 })),
    );
  });
});
