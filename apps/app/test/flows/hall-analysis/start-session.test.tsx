import { forecastUnits } from '@rokuscope/shared';
import models from '@rokuscope/shared/data/models.json';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { buildHallAnalysis, STRONG_ROWS } from '../../hall-analyses';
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
