import { getCounter, getTrials } from '@rokuscope/shared';
import models from '@rokuscope/shared/data/models.json';
import { buildPlaySession } from '../../../test/play-sessions';
import { applyCountEntry } from './count-entry';
import { getCounterLayout } from './counter-layout';
import { countBonusesSinceGameEntry, setGames, stopCounting, tapCounter } from './counting';
import { addGames } from './game-steps';
import { createCountsSnapshot } from './session-snapshot';
import { getTrend } from './trend';

const model = models.find(({ id }) => id === 'my-juggler-v');
const { counters } = model;
const session = buildPlaySession({ games: 1000, big: 4, reg: 3 });

function tapKey(counts, key, step = 1) {
  return tapCounter(counts, counters, getCounter(counters, key), step);
}

describe('taps', () => {
  it('keeps a koyaku tap out of the snapshot until games are entered', () => {
    expect(createCountsSnapshot(tapKey(session, 'grape'))).toMatchObject({
      koyaku: { grape: 0 },
      koyakuGames: { grape: 0 },
    });
  });

  it('counts a koyaku from the game count of its first tap', () => {
    const counts = setGames(tapKey(session, 'grape'), counters, 1010);
    expect(createCountsSnapshot(counts)).toMatchObject({ koyaku: { grape: 1 }, koyakuGames: { grape: 10 } });
  });

  it('keeps taps pending when they exceed the entered games', () => {
    expect(setGames(tapKey(tapKey(session, 'grape'), 'grape'), counters, 1001).pendingKoyaku).toEqual({
      grape: 2,
    });
  });

  it('subtracts pending taps before confirmed ones', () => {
    const counts = tapKey({ ...session, koyaku: { grape: 171 }, pendingKoyaku: { grape: 1 } }, 'grape', -1);
    expect(createCountsSnapshot(counts).koyaku.grape).toBe(170);
  });

  it('stops counting a koyaku whose only hit is subtracted', () => {
    expect(tapKey(tapKey(session, 'cherry'), 'cherry', -1).koyaku).toEqual({});
  });

  it('applies a subset tap to its parent at once and enables its sibling', () => {
    expect(createCountsSnapshot(tapKey(session, 'soloReg'))).toMatchObject({
      reg: 4,
      koyaku: { soloReg: 1, cherryReg: 0 },
    });
  });

  it("records a REG of unknown type from REG's own button", () => {
    expect(tapKey(tapKey(session, 'soloReg'), 'reg')).toMatchObject({
      reg: 5,
      koyaku: { soloReg: 1, cherryReg: 0 },
    });
  });

  it('does not subtract a parent below its subsets', () => {
    expect(tapKey({ ...session, koyaku: { soloReg: 2, cherryReg: 1 } }, 'reg', -1).reg).toBe(3);
  });

  it('does not subtract below the start count', () => {
    expect(tapKey({ ...session, startCounts: { games: 1000, big: 4, reg: 3 } }, 'big', -1).big).toBe(4);
  });

  it('confirms an in-BIG koyaku when its BIG is tapped', () => {
    const hanahana = models.find(({ id }) => id === 'king-hanahana').counters;
    const counts = ['bigWatermelon', 'big'].reduce(
      (previous, key) => tapCounter(previous, hanahana, getCounter(hanahana, key), 1),
      buildPlaySession({ games: 100 }),
    );
    expect(createCountsSnapshot(counts).koyaku).toEqual({ bigWatermelon: 1 });
  });

  it.each([
    ['early, over all own BIGs', 3, 60],
    ['late, over the BIG in progress only', 14, 20],
  ])('counts an in-BIG koyaku that is first tapped %s', (_, big, expectedTrials) => {
    const hanahana = models.find(({ id }) => id === 'king-hanahana').counters;
    const counter = getCounter(hanahana, 'bigWatermelon');
    const counts = tapCounter(buildPlaySession({ games: 3000, big }), hanahana, counter, 1);
    expect(getTrials(createCountsSnapshot(counts), counter)).toBe(expectedTrials);
  });

  it('counts a rare koyaku over the games before its first hit too', () => {
    const counter = { key: 'rare', role: 'koyaku', denominators: [400, 300] };
    expect(createCountsSnapshot(tapCounter(session, [counter], counter, 1)).koyakuGames).toEqual({
      rare: 1000,
    });
  });

  it('disables exhaustive subsets together', () => {
    expect(
      stopCounting(tapKey(session, 'soloReg'), counters, getCounter(counters, 'cherryReg')).koyaku,
    ).toEqual({});
  });
});

describe('typed counts', () => {
  it("covers all of the player's games", () => {
    const counts = tapKey({ ...session, startCounts: { games: 400, big: 0, reg: 0 } }, 'grape');
    expect(createCountsSnapshot(applyCountEntry(counts, counters, { grape: '100' }))).toMatchObject({
      koyaku: { grape: 100 },
      koyakuGames: { grape: 600 },
    });
  });

  it('keeps the start of a koyaku whose field is unchanged', () => {
    const counts = applyCountEntry(tapKey(session, 'grape'), counters, { games: '1,006', grape: '1' });
    expect(createCountsSnapshot(counts).koyakuGames).toEqual({ grape: 6 });
  });

  it('keeps the start of a koyaku whose count is corrected', () => {
    const counts = { ...session, koyaku: { grape: 100 }, koyakuStartGames: { grape: 400 } };
    expect(createCountsSnapshot(applyCountEntry(counts, counters, { grape: '101' }))).toMatchObject({
      koyaku: { grape: 101 },
      koyakuGames: { grape: 600 },
    });
  });

  it('applies a correction to the pending taps', () => {
    const counts = { ...session, koyaku: { grape: 220 }, pendingKoyaku: { grape: 50 } };
    expect(applyCountEntry(counts, counters, { grape: '219' }).pendingKoyaku).toEqual({ grape: 49 });
  });

  it('stops counting a koyaku whose field is cleared', () => {
    expect(applyCountEntry(tapKey(session, 'grape'), counters, { grape: '' }).koyaku).toEqual({});
  });
});

describe('step buttons', () => {
  const counts = { ...session, koyaku: { grape: 255 }, pendingKoyaku: { grape: 85 } };

  it('keeps pending the taps that exceed the added games', () => {
    expect(addGames(counts, counters, 10).pendingKoyaku).toEqual({ grape: 79 });
  });

  it('confirms no tap when games are subtracted', () => {
    expect(addGames(counts, counters, -10).pendingKoyaku).toEqual({ grape: 85 });
  });

  it('confirms every tap once the steps cover its games', () => {
    const stepped = [100, 100, 100, 100, 100].reduce(
      (previous, step) => addGames(previous, counters, step),
      counts,
    );
    expect(stepped.pendingKoyaku).toEqual({});
  });
});

describe('countBonusesSinceGameEntry', () => {
  it('counts the bonuses tapped after sitting down', () => {
    const counts = { ...session, startCounts: { games: 1000, big: 4, reg: 3 } };
    expect(countBonusesSinceGameEntry(tapKey(tapKey(counts, 'big'), 'reg'))).toBe(2);
  });

  it('returns 0 after a game-count entry', () => {
    expect(countBonusesSinceGameEntry(setGames(tapKey(session, 'big'), counters, 1200))).toBe(0);
  });

  it("returns 0 while the hall's counter is copied by tapping", () => {
    expect(countBonusesSinceGameEntry(tapKey(setGames(buildPlaySession(), counters, 3000), 'big'))).toBe(0);
  });
});

it('drops trend points above a corrected game count', () => {
  const counts = [1500, 30_000, 3000].reduce(
    (previous, games) => setGames(previous, counters, games),
    session,
  );
  expect(getTrend(counts, model).map(({ games }) => games)).toEqual([0, 1500, 3000]);
});

it('makes the most frequent counter primary', () => {
  expect(getCounterLayout(counters).primary.key).toBe('grape');
});
