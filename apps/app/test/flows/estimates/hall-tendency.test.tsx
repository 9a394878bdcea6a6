import { fireEvent, screen } from '@testing-library/react-native';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { buildHallAnalysis } from '../../hall-analyses';
import { advanceTime, pressButton } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderApp } from '../../render-app';

const FORECAST_LABEL = /This unit’s forecast/;
const HALL = { hallId: 'sample_shinjuku', hallName: 'Shinjuku' };
const HALL_RECORDS = {
  'guest/hall-analyses': [
    buildHallAnalysis(),
    buildHallAnalysis({ date: '2027-01-06' }),
    buildHallAnalysis({ hallId: 'other' }),
  ],
  'guest/recent-halls': [{ id: HALL.hallId, name: HALL.hallName, usedAt: '2027-01-07T00:00:00.000Z' }],
  'guest/hall-terms': [
    { id: `${HALL.hallId}:slot`, hallTendency: 'low', lendingRate: 46, exchangeRate: 5.6 },
  ],
};

async function selectHall() {
  await pressButton(/^Hall/);
  await pressButton(/Shinjuku/);
}

async function renderSetup(modelId) {
  await renderApp({ path: `sessions/new?modelId=${modelId}`, records: HALL_RECORDS });
  await selectHall();
}

function renderStoredSession(overrides, subpath = '') {
  const session = buildPlaySession({ games: 3000, big: 12, reg: 10, ...overrides });
  return renderApp({
    path: `sessions/${session.id}${subpath}`,
    records: { ...HALL_RECORDS, 'guest/play-sessions': [session] },
  });
}

it('loads the rates remembered for the chosen hall', async () => {
  await renderSetup('king-hanahana');
  expect(screen.getByLabelText('Medals exchanged per ¥100')).toHaveAccessibilityValue({ text: '5.6' });
});

it('loads the remembered tendency for a model that is not a Juggler', async () => {
  await renderSetup('king-hanahana');
  expect(screen.getByText('Tight hall')).toBeOnTheScreen();
});

it.each([
  ['2027-01-08', 'high'],
  ['2027-01-07', undefined],
])('on 2027-01-08, turns an event day saved on %s into %s', async (savedOn, expected) => {
  jest.setSystemTime(new Date('2027-01-08T18:00:00+09:00'));
  const hallDefaults = {
    id: 'no-hall:slot',
    hallTendency: 'high',
    lendingRate: 50,
    exchangeRate: 5,
    savedOn,
  };
  await renderApp({
    path: 'sessions/new?modelId=king-hanahana',
    records: { 'guest/hall-terms': [hallDefaults] },
  });
  await pressButton('Start counting');
  expect(playSessionCollection.listLoaded()[0].hallTendency).toBe(expected);
});

it('fits a day once when a sync conflict left two analyses of it', async () => {
  const analyses = HALL_RECORDS['guest/hall-analyses'];
  await renderApp({
    path: 'sessions/new?modelId=my-juggler-v',
    records: { ...HALL_RECORDS, 'guest/hall-analyses': [...analyses, { ...analyses[0], id: 'copy' }] },
  });
  await selectHall();
  await pressButton('Start counting');
  expect(playSessionCollection.listLoaded()).toMatchObject([{ fittedDistribution: { dayCount: 2 } }]);
});

it('says that a Juggler session uses the forecast', async () => {
  await renderSetup('my-juggler-v');
  await pressButton('Start counting');
  expect(screen.getByText(FORECAST_LABEL)).toBeOnTheScreen();
});

it('lets a preset replace the fitted distribution', async () => {
  await renderSetup('my-juggler-v');
  await pressButton(/^Setting mix/);
  await pressButton(/^Event day/, 'radio');
  await pressButton('Start counting');
  expect(playSessionCollection.listLoaded()).toMatchObject([
    { ...HALL, hallTendency: 'high', fittedDistribution: null },
  ]);
});

it('adds a hall to an existing session', async () => {
  await renderStoredSession({}, '/edit');
  await selectHall();
  await pressButton('Save');
  expect(playSessionCollection.listLoaded()).toMatchObject([
    { ...HALL, lendingRate: 46, fittedDistribution: { dayCount: 2 } },
  ]);
});

it('keeps the distribution of an edited session whose hall stays', async () => {
  await renderStoredSession({ ...HALL, hallTendency: 'uniform' }, '/edit');
  await pressButton('Save');
  expect(playSessionCollection.listLoaded()).toMatchObject([
    { hallTendency: 'uniform', fittedDistribution: null },
  ]);
});

it('labels the verdict after the fitted distribution is chosen on the result', async () => {
  await renderStoredSession(HALL);
  fireEvent.press(screen.getByText('Setting 4+'));
  await advanceTime();
  await pressButton(/^Setting mix/);
  await pressButton(FORECAST_LABEL, 'radio');
  expect(screen.getByTestId('exported-image', { includeHiddenElements: true })).toHaveTextContent(
    FORECAST_LABEL,
  );
});
