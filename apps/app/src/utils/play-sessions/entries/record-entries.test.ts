import { getCounter } from '@rokuscope/shared';
import {
  applyInputs,
  chooseRange,
  deriveResults,
  getSessionModel,
  playJugglerDay,
  startSession,
  stepGames,
  tapCounter,
  typeTotals,
} from '../../../../test/counting';
import { isLateFirstTap } from './counting-range';
import { recordGames } from './record-entries';
import { countBonusesSinceGameEntry } from './replay-entries';

const JUGGLER = startSession('my-juggler-v', { games: 1200, big: 4, reg: 5 });
const HANAHANA = startSession('king-hanahana');

describe('a tap', () => {
  it('stays out of the snapshot until games are entered', () => {
    expect(deriveResults(applyInputs(JUGGLER, tapCounter('grape', 3)))).toMatchObject({
      snapshot: { koyaku: { grape: 0 } },
      pendingCounts: { grape: 3 },
    });
  });

  it('stays pending while the count exceeds the entered games', () => {
    const session = applyInputs(JUGGLER, tapCounter('grape', 16), stepGames(10));
    expect(deriveResults(session).pendingCounts).toEqual({ grape: 16 });
  });

  it('is confirmed by an unchanged game count', () => {
    const session = applyInputs(JUGGLER, stepGames(100), tapCounter('grape', 16), (log) =>
      recordGames(log, 1300),
    );
    expect(deriveResults(session).snapshot.koyaku).toEqual({ grape: 16 });
  });

  it('of a subset applies to its parent at once', () => {
    const { snapshot } = deriveResults(applyInputs(JUGGLER, tapCounter('soloReg')));
    expect(snapshot).toMatchObject({ reg: 6, koyaku: { soloReg: 1 } });
  });

  it('of an in-BIG koyaku applies at once', () => {
    const session = applyInputs(HANAHANA, stepGames(100), tapCounter('big'), tapCounter('bigWatermelon'));
    expect(deriveResults(session).snapshot.koyaku).toEqual({ bigWatermelon: 1 });
  });
});

describe('subtracting', () => {
  it('does not take a parent below its subsets', () => {
    expect(applyInputs(JUGGLER, tapCounter('soloReg'), tapCounter('reg', -1)).reg).toBe(6);
  });

  it('does not go below the start count', () => {
    expect(applyInputs(JUGGLER, tapCounter('big', -1), stepGames(-100))).toMatchObject({
      games: 1200,
      big: 4,
    });
  });

  it('lowers a typed total', () => {
    const session = applyInputs(
      JUGGLER,
      typeTotals({ games: 2000, big: 8 }),
      tapCounter('big', -1),
      stepGames(-10),
    );
    expect(session).toMatchObject({ games: 1990, big: 7 });
  });
});

describe('the counting range', () => {
  it.each([
    ['grape', 1210, false],
    ['grape', 1300, true],
    ['cherry', 1300, false],
  ])('treats a first %s at %i games as late: %s', (key, games, expected) => {
    const counter = getCounter(getSessionModel(JUGGLER).counters, key);
    expect(isLateFirstTap(applyInputs(JUGGLER, typeTotals({ games })), counter)).toBe(expected);
  });

  it('of an in-BIG koyaku starts with the BIG in progress', () => {
    const inputs = [
      typeTotals({ games: 4000, big: 15 }),
      tapCounter('bigWatermelon'),
      chooseRange('bigWatermelon', 'now'),
    ];
    expect(deriveResults(applyInputs(HANAHANA, inputs)).snapshot.unobservedBig).toBe(14);
  });
});

describe('countBonusesSinceGameEntry', () => {
  it('counts the bonuses tapped after sitting down', () => {
    expect(countBonusesSinceGameEntry(applyInputs(JUGGLER, tapCounter('big'), tapCounter('reg')))).toBe(2);
  });

  it('returns 0 after a game count', () => {
    expect(countBonusesSinceGameEntry(applyInputs(JUGGLER, tapCounter('big'), stepGames(100)))).toBe(0);
  });

  it("returns 0 while the hall's counter is copied by tapping", () => {
    expect(
      countBonusesSinceGameEntry(applyInputs(HANAHANA, typeTotals({ games: 3000 }), tapCounter('big', 9))),
    ).toBe(0);
  });
});

describe('a 10,000-game day entered ten games at a time', () => {
  const session = playJugglerDay(10_000);

  it('fits in 20 kB', () => {
    expect(JSON.stringify(session).length).toBeLessThan(20_000);
  });

  it('keeps every count', () => {
    expect(session).toMatchObject({ games: 10_000, big: 40, reg: 40, koyaku: { grape: 1666, cherry: 250 } });
  });

  it('keeps the early trend points', () => {
    const earlyTrend = deriveResults(playJugglerDay(1000)).trend.slice(0, -1);
    expect(deriveResults(session).trend.slice(0, earlyTrend.length)).toEqual(earlyTrend);
  });
});
