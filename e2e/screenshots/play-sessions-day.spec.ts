import { test } from '../support/fixtures.ts';
import { buildPlaySession, openSession, typeNumber } from '../support/play-sessions.ts';

const HALL = { hallId: 'private_sample', hallName: 'サンプルホール新宿', lendingRate: 46, exchangeRate: 5.6 };

const HITS = [
  [301, 305],
  [88, 148],
  [533, 612],
  [156, 1240],
  [402, 793],
].map(([games, medals]) => ({ type: 'hit', event: 'at', keys: ['big'], restartsCount: true, games, medals }));

const ACTIVE_SESSION = buildPlaySession({
  ...HALL,
  modelId: 'monkey-turn-v',
  unit: 512,
  startedAt: '2027-01-07T04:40:00.000Z',
  games: 1480,
  big: 5,
  entries: HITS,
  investment: 15_000,
});

const HISTORY = [
  {
    startedAt: '2027-01-05T02:00:00.000Z',
    games: 4120,
    big: 17,
    reg: 16,
    investment: 9000,
    payout: 1333,
    settlement: 'store',
  },
  {
    startedAt: '2027-01-03T02:00:00.000Z',
    modelId: 'lycoris-recoil',
    games: 1200,
    big: 3,
    investment: 12_000,
  },
  {
    startedAt: '2027-01-01T15:00:00.000Z',
    modelId: null,
    modelName: '',
    isResultOnly: true,
    investment: 7600,
  },
].map((values) => buildPlaySession({ ...HALL, status: 'ended', ...values }));

const RECORDS = { 'guest/play-sessions': [ACTIVE_SESSION, ...HISTORY] };

test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-01-07T18:00:00+09:00') }));

test('home, the end of a session and its summary', async ({ page, openApp, t, tapButton, captureScreen }) => {
  await openApp('/');
  await captureScreen('day-home-empty');
  await openApp('/', RECORDS);
  await captureScreen('day-home');
  await tapButton('playSessions.active');
  await captureScreen('day-replay');
  await tapButton('money.cash');
  await captureScreen('day-money');
  await tapButton('common.close');
  await tapButton('counter.end');
  await captureScreen('day-end-empty');
  await typeNumber(page, t('money.slotHeld'), '1568');
  await captureScreen('day-end');
  await tapButton('money.exchange');
  await captureScreen('day-summary');
  await tapButton('playSessions.tags');
  await captureScreen('day-details');
});

test('a move to another machine', async ({ page, openApp, t, tapButton, captureScreen }) => {
  await openApp('/sessions/new?modelId=my-juggler-v', RECORDS);
  await captureScreen('day-setup-active');
  await tapButton('playSessions.endPrevious');
  await typeNumber(page, t('money.slotHeld'), '1000');
  await tapButton('money.move');
  await captureScreen('day-setup-carry');
});

test('pachinko', async ({ openApp, tapButton, captureScreen }) => {
  const machine = {
    ...HALL,
    modelId: 'p-evangelion-15',
    machineKind: 'pachinko',
    unit: 104,
    lendingRate: 250,
    exchangeRate: 25,
    startedAt: ACTIVE_SESSION.startedAt,
  };
  await openSession(openApp, machine);
  await captureScreen('pachinko-empty');

  const spinReadings = [14, 33, 49, 70, 82, 99, 114, 136, 149, 167, 183, 200].map(
    (displayedSpins, index) => ({
      type: 'spins',
      displayedSpins,
      investment: 1000 * (index + 1),
      ownBalls: 0,
      heldBalls: 0,
    }),
  );
  await openSession(openApp, { ...machine, games: 200, investment: 12_000, spinReadings });
  await captureScreen('pachinko');
  await tapButton('pachinko.spinsTitle');
  await captureScreen('pachinko-reading');
  await tapButton('common.close');
  await tapButton('pachinko.spinRate');
  await captureScreen('pachinko-border');
});

test('setup and the session menu', async ({ page, openApp, t, tapButton, captureScreen }) => {
  await openApp('/sessions/new');
  await captureScreen('day-picker');
  await page.getByRole('searchbox', { name: t('playSessions.searchModels') }).fill('Prototype X');
  await captureScreen('day-picker-no-match');

  await openApp('/sessions/new?modelId=my-juggler-v');
  await captureScreen('day-setup');
  await tapButton('money.slotGapRate');
  await page.mouse.wheel(0, 2000);
  await captureScreen('day-setup-rates');
  await tapButton('playSessions.start');
  await tapButton('common.menu');
  await captureScreen('day-menu');
  await tapButton('playSessions.delete');
  await captureScreen('day-delete');

  await openApp(`/sessions/${ACTIVE_SESSION.id}/edit`, RECORDS);
  await captureScreen('day-edit');
});
