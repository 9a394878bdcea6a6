import { fireEvent, screen } from '@testing-library/react-native';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { pressButton, pressKeys, typeNumber } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderApp } from '../../render-app';
import { renderSession } from '../../render-session';

const RATES = { lendingRate: 46, exchangeRate: 5.6 };

const getNewestSession = () => playSessionCollection.listLoaded().at(-1);
const getMoneyCard = () => screen.getByHintText('Money in and out');

async function saveAmount(label, digits) {
  fireEvent.press(getMoneyCard());
  await typeNumber(label, digits);
  await pressButton('Save');
}

it("shows the day's balance over every machine", async () => {
  const session = buildPlaySession({ investment: 3000 });
  const earlierSession = buildPlaySession({ status: 'ended', investment: 400 });
  await renderApp({
    path: `sessions/${session.id}`,
    records: { 'guest/play-sessions': [earlierSession, session] },
  });
  expect(getMoneyCard()).toHaveTextContent(/Today-¥3,400/);
});

it('shows the net medals of the typed amounts', async () => {
  await renderSession({ ...RATES, investment: 10_000 });
  fireEvent.press(getMoneyCard());
  await pressKeys('1000');
  expect(screen.getByText('+540')).toBeOnTheScreen();
});

it('rejects Store when receivedYen is entered', async () => {
  await renderSession({ payout: 1000 });
  await pressButton('End');
  await typeNumber('Cash received (¥)', '17500');
  await pressButton('Store');
  expect(screen.getByRole('alert')).toHaveTextContent('Clear this, or choose Exchange');
});

it('switches to ball rates when a slot session becomes a pachinko session', async () => {
  await renderSession({ payout: 2500 });
  for (const name of ['Menu', 'Edit session details', 'Change']) await pressButton(name);
  fireEvent.changeText(screen.getByRole('searchbox'), 'Prototype X');
  await pressButton(/Prototype X/);
  await pressButton('Save');
  expect(getMoneyCard()).toHaveTextContent(/\+¥10,000/);
});

describe('an untouched carry', () => {
  const CARRY = { ...RATES, investmentMedals: 1000, payout: 1000 };

  it('is spent when cash is added, which can reach the loss limit', async () => {
    const session = buildPlaySession(CARRY);
    const source = buildPlaySession({ ...RATES, status: 'ended', investment: 12_000, payout: 1000 });
    await renderApp({
      path: `sessions/${session.id}`,
      records: { 'guest/play-sessions': [source, session], 'device/loss-limit': { limitYen: 10_000 } },
    });
    await pressButton('+¥1,000');
    expect(screen.getByText('Daily loss limit reached')).toBeOnTheScreen();
    expect(screen.getByText('-¥13,000')).toBeOnTheScreen();
  });

  it('is spent when more cash is typed', async () => {
    await renderSession(CARRY);
    await saveAmount('Cash spent (¥)', '3000');
    expect(getNewestSession()).toMatchObject({ investment: 3000, payout: 0 });
  });

  it('is restored by undo', async () => {
    await renderSession(CARRY);
    await pressButton('+¥1,000');
    await pressButton('Undo');
    expect(getNewestSession()).toMatchObject({ investment: 0, payout: 1000 });
  });

  it('is kept once the player has typed the same count', async () => {
    await renderSession(CARRY);
    await saveAmount('Medals in hand', '1000');
    await pressButton('+¥1,000');
    expect(getNewestSession().payout).toBe(1000);
  });
});

describe('the setup after a move', () => {
  function openSetup(overrides) {
    const source = buildPlaySession({
      ...RATES,
      status: 'ended',
      settlement: 'move',
      payout: 1000,
      ...overrides,
    });
    const visit = buildPlaySession({
      status: 'ended',
      startedAt: '2027-01-02T03:00:00.000Z',
      hallId: 'hall_b',
      hallName: 'Hall B',
    });
    return renderApp({
      path: 'sessions/new?modelId=my-juggler-v',
      records: { 'guest/play-sessions': [visit, source] },
    });
  }

  async function chooseHallB() {
    await pressButton(/^Hall/);
    await pressButton(/Hall B/);
  }

  it('shows the carry', async () => {
    await openSetup();
    expect(screen.getByText('Carrying 1,000 medals')).toBeOnTheScreen();
  });

  it('keeps the carry and the rates when a hall is first chosen', async () => {
    await openSetup();
    await chooseHallB();
    await pressButton('Start counting');
    expect(getNewestSession()).toMatchObject({ ...RATES, hallId: 'hall_b', investmentMedals: 1000 });
  });

  it('says that the medals do not move to another hall', async () => {
    await openSetup({ hallId: 'hall_a', hallName: 'Hall A' });
    await chooseHallB();
    expect(screen.getByText('Not carrying 1,000 medals')).toBeOnTheScreen();
  });

  it('offers to end an active session, and then carries its medals', async () => {
    await openSetup({ status: 'active', settlement: undefined });
    await pressButton('End that session');
    await pressButton('Move');
    expect(screen.getByText('Carrying 1,000 medals')).toBeOnTheScreen();
  });
});
