import { forecastUnits } from '@rokuscope/shared';
import models from '@rokuscope/shared/data/models.json';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { getSessionCeilings } from '@/utils/play-sessions/session-ceilings';
import { buildHallAnalysis, buildSeatList, buildStarredUnit, STRONG_ROWS } from '../../hall-analyses';
import { pressButton, typeNumber } from '../../interactions';
import { renderApp } from '../../render-app';

const SETUP_PATH = 'sessions/new?modelId=my-juggler-v&hallId=sample_shinjuku&hallName=Shinjuku';

it("gives a Juggler session its unit's forecast for the date", async () => {
  const rows = [...STRONG_ROWS, { ...STRONG_ROWS[0], unit: 105, games: 1000, big: 4, reg: 3 }];
  await renderApp({
    path: SETUP_PATH,
    records: { 'guest/hall-analyses': [buildHallAnalysis({ rows, date: '2027-01-21' })] },
  });
  await typeNumber(/^Machine n/, 105);
  await pressButton('Start counting');

  const [topUnit] = forecastUnits([{ rows, date: '2027-01-21' }], '2027-01-22', 'juggler', models).units;
  expect(playSessionCollection.listLoaded()).toMatchObject([
    { unit: topUnit.unit, fittedDistribution: { shares: topUnit.settingDistribution, isForecast: true } },
  ]);
});

it("uses the hall's fit when only today's data is saved", async () => {
  await renderApp({
    path: SETUP_PATH,
    records: { 'guest/hall-analyses': [buildHallAnalysis({ date: '2027-01-22' })] },
  });
  await pressButton('Start counting');
  expect(playSessionCollection.listLoaded()[0].fittedDistribution).toEqual({
    shares: expect.any(Array),
    dayCount: 1,
  });
});

it('starts a starred unit from the home screen', async () => {
  await renderApp({ records: { 'guest/starred-units': [buildStarredUnit('2027-01-22', 327)] } });
  await pressButton('Play · No. 327');
  await pressButton('Start counting');
  expect(playSessionCollection.listLoaded()).toMatchObject([
    { hallId: 'sample_shinjuku', modelId: 'my-juggler-v', unit: 327 },
  ]);
});

it("starts a compared Juggler from its data counter's counts", async () => {
  await renderApp({
    path: 'seats',
    records: { 'guest/seat-lists': { lists: [buildSeatList('2027-01-22')] } },
  });
  await pressButton('Sit here');
  await pressButton('Start counting');
  expect(playSessionCollection.listLoaded()).toMatchObject([
    { unit: 327, startCounts: { games: 3420, big: 14, reg: 16 } },
  ]);
});

describe('a compared AT machine', () => {
  async function startSeat(modelId, counts) {
    const model = models.find(({ id }) => id === modelId);
    const seat = { unit: 501, games: 0, big: 0, reg: 0, misses: 0, ...counts };
    const list = { ...buildSeatList('2027-01-22'), modelId, seats: [seat] };
    await renderApp({ path: 'seats', records: { 'guest/seat-lists': { lists: [list] } } });
    await pressButton('Sit here');
    await pressButton('Start counting');
    return getSessionCeilings(playSessionCollection.listLoaded()[0], model);
  }

  it('starts at its distances to the ceilings', async () => {
    expect(await startSeat('basilisk-kizuna-2-tenzen', { ceilingCount: 250, misses: 2 })).toMatchObject([
      { distance: { remaining: 83 } },
      { distance: { remaining: 5 } },
    ]);
  });

  it('starts at the full distance to a CZ ceiling, whose count is unknown', async () => {
    expect(await startSeat('koukaku-kidoutai', { ceilingCount: 500 })).toMatchObject([
      { limit: 999, distance: { remaining: 499 } },
      { limit: 550, distance: { remaining: 550 } },
    ]);
  });
});
