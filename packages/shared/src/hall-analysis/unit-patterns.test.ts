import { describe, expect, it } from 'vitest';
import { getModel } from '../../test/catalog.ts';
import { createRandom, simulateHallDay } from '../../test/simulate-hall.js';
import { analyzeHallRows } from './analyze-hall-rows.ts';

function createBanks(unitCountsById) {
  return Object.entries(unitCountsById).map(([id, unitCount]) => [getModel(id), unitCount]);
}

const JUGGLER_BANKS = createBanks({ 'my-juggler-v': 40 });
const MIXED_BANKS = createBanks({
  'my-juggler-v': 60,
  'neo-im-juggler-ex': 50,
  'king-hanahana': 12,
  'tokyo-ghoul': 60,
  'monkey-turn-v': 40,
  'smart-hokuto-no-ken': 20,
  'okidoki-gold': 5,
  yoshimune: 2,
  'shin-hanabi': 1,
});

function getDayShare({ banks, dayCount, getSetting }, predicate) {
  const random = createRandom(20_270_108);
  const models = banks.map(([model]) => model);
  const outcomes = Array.from({ length: dayCount }, () =>
    predicate(analyzeHallRows(simulateHallDay(random, banks, getSetting), models)),
  );
  return outcomes.filter(Boolean).length / dayCount;
}

function hasPattern({ lastDigits, adjacentRuns }) {
  return lastDigits.some(({ isAboveChance }) => isAboveChance) || adjacentRuns.length > 0;
}

describe('on simulated halls', { timeout: 120_000 }, () => {
  it.each([
    ['one bank', { banks: JUGGLER_BANKS }],
    ['mixed models', { banks: MIXED_BANKS }],
    [
      'one model entirely on setting 6',
      { banks: MIXED_BANKS, getSetting: (_, { id }) => (id === 'king-hanahana' ? 6 : undefined) },
    ],
  ])('reports a pattern on at most 1 in 20 days without one: %s', (_, hall) => {
    expect(getDayShare({ ...hall, dayCount: 1000 }, hasPattern)).toBeLessThanOrEqual(0.05);
  });

  it('finds a last digit on setting 6 on most days', () => {
    const hall = {
      banks: MIXED_BANKS,
      dayCount: 100,
      getSetting: (unit) => (unit % 10 === 7 ? 6 : undefined),
    };
    expect(getDayShare(hall, ({ lastDigits }) => lastDigits[7].isAboveChance)).toBeGreaterThan(0.8);
  });
});

it('continues a run across unit numbers that the hall skips', () => {
  const strongUnits = [112, 113, 115, 116, 117];
  const rows = Array.from({ length: 30 }, (_, index) => 100 + index)
    .filter((unit) => ![4, 9].includes(unit % 10))
    .map((unit) => ({
      unit,
      modelName: 'サンプル機',
      games: 6000,
      diff: strongUnits.includes(unit) ? 4000 : -500,
    }));
  expect(analyzeHallRows(rows, []).adjacentRuns).toMatchObject([strongUnits.map((unit) => ({ unit }))]);
});
