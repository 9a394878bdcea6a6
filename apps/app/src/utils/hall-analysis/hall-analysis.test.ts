import { MAX_HALL_MODEL_NAME_LENGTH, MAX_HALL_MODELS, MAX_HALL_ROWS } from '@rokuscope/shared';
import { createAnalysisRequest } from './create-analysis-request';
import { packRows, unpackRows } from './hall-analysis';

const LARGEST_TABLE = packRows(
  Array.from({ length: MAX_HALL_ROWS }, (_, index) => ({
    unit: 70_000 + index,
    modelName: String(index % MAX_HALL_MODELS).padStart(MAX_HALL_MODEL_NAME_LENGTH, '機'),
    games: 100_000,
    diff: -100_000,
    big: 9999,
    reg: 9999,
  })),
);

it('unpacks the rows that were packed', () => {
  const rows = [
    { unit: 1, modelName: 'A', games: 100, diff: null },
    { unit: 2, modelName: '', games: 0, diff: 0, big: 0, reg: 0 },
    { unit: 3, modelName: 'A', games: 900, diff: -50, big: 3, reg: 2 },
  ];
  expect(unpackRows(packRows(rows))).toEqual(rows);
});

it('stores the largest table in under 1.5 MB', () => {
  expect(Buffer.byteLength(JSON.stringify(LARGEST_TABLE))).toBeLessThan(1_500_000);
});

it('sends the largest table in under 4 MB', () => {
  const request = createAnalysisRequest({ table: LARGEST_TABLE }, [], 'ja');
  expect(Buffer.byteLength(JSON.stringify(request))).toBeLessThan(4_000_000);
});
