import { getCounter } from '@rokuscope/shared';
import models from '@rokuscope/shared/data/models.json';
import { buildPlaySession } from '../../../test/play-sessions';
import { applyCountEntry } from './count-entry';
import { getCounterLayout } from './counter-layout';
import { setGames, stopCounting, tapCounter } from './counting';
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

  it('stops counting a koyaku whose field is cleared', () => {
    expect(applyCountEntry(tapKey(session, 'grape'), counters, { grape: '' }).koyaku).toEqual({});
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
