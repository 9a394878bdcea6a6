import { randomUUID } from 'node:crypto';
import { packRows } from '../src/utils/hall-analysis/hall-analysis.ts';

/** Three My Juggler V units that look like setting 6. */
export const STRONG_ROWS = [101, 102, 103].map((unit) => ({
  unit,
  modelName: 'マイジャグラーV',
  games: 8000,
  diff: 3200,
  big: 36,
  reg: 38,
}));

/** Units ending in 7 win, and so do three runs of adjacent units. */
export const PATTERNED_ROWS = Array.from({ length: 80 }, (_, index) => {
  const unit = 101 + index;
  const isStrong = unit % 10 === 7 || [111, 131, 151].some((start) => unit >= start && unit < start + 5);
  return { unit, modelName: 'L東京喰種', games: 6000, diff: isStrong ? 3000 + unit * 3 : -900 };
});

export function buildHallAnalysis({ rows = STRONG_ROWS, ...overrides } = {}) {
  return {
    id: randomUUID(),
    hallId: 'sample_shinjuku',
    hallName: 'サンプルホール新宿',
    date: '2027-01-07',
    table: packRows(rows),
    summary: null,
    createdAt: '2020-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildStarredUnit(date, unit) {
  return {
    id: `${date}/sample_shinjuku/${unit}`,
    date,
    hallId: 'sample_shinjuku',
    hallName: 'サンプルホール新宿',
    unit,
    modelId: 'my-juggler-v',
    modelName: 'マイジャグラーV',
  };
}

export function buildSeatList(date) {
  const seats = [
    { unit: 325, games: 2180, big: 9, reg: 7 },
    { unit: 326, games: 4050, big: 17, reg: 9 },
    { unit: 327, games: 3420, big: 14, reg: 16 },
  ];
  return {
    date,
    hall: { id: 'sample_shinjuku', name: 'サンプルホール新宿' },
    modelId: 'my-juggler-v',
    seats: seats.map((seat) => ({ ...seat, ceilingCount: 0, misses: 0 })),
  };
}
