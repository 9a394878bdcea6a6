import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getModelMatcher, sumPlayTotals } from '@rokuscope/shared';
import models from '@rokuscope/shared/data/models.json';
import { parseHallTable } from './parse-hall-table';

const matchModel = getModelMatcher(models);

function parseFile(fileName) {
  const text = readFileSync(path.join(__dirname, '../../../../test/hall-tables', fileName), 'utf8');
  return parseHallTable(text, { isModelName: (name) => matchModel(name) !== undefined, today: '2027-01-22' });
}

function summarizeDays(fileName) {
  return parseFile(fileName).days.map((rows) => ({ ...rows[0], ...sumPlayTotals(rows) }));
}

function listModelIds(fileName) {
  return parseFile(fileName).rows.map(({ modelName }) => matchModel(modelName)?.id);
}

it('reads no unit from daily totals', () => {
  expect(parseFile('daily-totals.txt')).toMatchObject({ rows: [], warnings: [{ code: 'dailyTotals' }] });
});

it('separates the days of one file', () => {
  expect(summarizeDays('several-days.csv')).toMatchObject([
    { date: '2026-05-02', unitCount: 3, games: 13_800, diff: 350 },
    { date: '2026-05-01', unitCount: 4, games: 23_200, diff: 3350 },
  ]);
});

it('separates the halls of one file', () => {
  expect(summarizeDays('two-halls.csv')).toMatchObject([
    { hallName: '見本ホール東', unitCount: 3, games: 12_000, diff: -600 },
    { hallName: '見本ホール西', unitCount: 3, games: 21_000, diff: 5100 },
  ]);
});

it('reads cards of labels and values', () => {
  expect(parseFile('label-value-cards.txt').rows).toEqual([
    { unit: 201, modelName: 'マイジャグラーV', games: 5250, diff: null, big: 20, reg: 15 },
    { unit: 202, modelName: 'マイジャグラーV', games: 2640, diff: null, big: 8, reg: 4 },
    { unit: 203, modelName: 'マイジャグラーV', games: 7280, diff: null, big: 29, reg: 27 },
  ]);
});

it('takes total_game, not last_game, for games', () => {
  expect(summarizeDays('total-game-label.csv')).toMatchObject([{ unitCount: 3, games: 12_300, diff: null }]);
});

it('reads a model column whose label has a note', () => {
  expect(listModelIds('model-column-variants.csv')).toEqual([
    'my-juggler-v',
    'my-juggler-v',
    'gogo-juggler-3',
  ]);
});

it("matches data sites' spellings of model names", () => {
  expect(listModelIds('model-spellings.csv')).toEqual([
    'new-king-hanahana-v',
    'evangelion-yakusoku-no-tobira',
    'crea-no-hihouden-bt',
    'new-pulsar-sp4',
    'valvrave-2',
    'tokyo-revengers',
    'basilisk-kizuna-2-tenzen',
    'shinuchi-yoshimune',
    'chibariyo-2-plus',
  ]);
});
