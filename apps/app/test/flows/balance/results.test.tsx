import { screen } from '@testing-library/react-native';
import { BalanceScreen } from '@/screens/balance/BalanceScreen';
import { UPLOAD_DELAY_MS } from '@/stores/account/sync-scheduler';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { createAccountApi } from '../../account-api';
import { advanceTime, pressButton, pressKeys, typeNumber, typeText } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderApp } from '../../render-app';
import { renderScreen } from '../../render-screen';

const DAY = 'January 20th, 2027';

async function startResult(options) {
  await renderScreen(BalanceScreen, options);
  await pressButton(DAY);
  await pressKeys('10000');
}

it('accepts a payout in medals', async () => {
  await startResult();
  await typeNumber('Out', '1000');
  await pressButton('medals', 'tab');
  await pressButton('5.6 per ¥100');
  await pressButton('Save');
  expect(screen.getByLabelText(`${DAY} · +¥7,857`)).toBeOnTheScreen();
});

it('rejects a result without any amount', async () => {
  await renderScreen(BalanceScreen);
  await pressButton(DAY);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
});

it('disables a future day', async () => {
  await renderScreen(BalanceScreen);
  expect(screen.getByLabelText('January 23rd, 2027')).toBeDisabled();
});

it('adds a second result without closing', async () => {
  await startResult();
  await pressButton('Save and add');
  await pressKeys('2000');
  await pressButton('Save');
  expect(screen.getByLabelText(`${DAY} · -¥12,000`)).toBeOnTheScreen();
});

it('asks before discarding a typed amount', async () => {
  await startResult();
  await pressButton('Close');
  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});

it('selects a recent hall and machine from their chips', async () => {
  const visit = buildPlaySession({ status: 'ended', hallId: 'hall_a', hallName: 'Hall A' });
  await startResult({ records: { 'guest/play-sessions': [visit] } });
  for (const name of ['Hall A', 'My Juggler V', 'Save']) await pressButton(name);
  expect(playSessionCollection.listLoaded().at(-1)).toMatchObject({
    isResultOnly: true,
    hallId: 'hall_a',
    modelId: 'my-juggler-v',
  });
});

describe('times', () => {
  async function typeTimes(startTime, endTime) {
    await startResult();
    await pressButton('Time, tags and memo');
    await typeText('Start time', startTime);
    await typeText('End time', endTime);
    await pressButton('Save');
  }

  it('give the hourly result', async () => {
    await typeTimes('1000', '１２：３０');
    await pressButton('Save');
    expect(screen.getByTestId('balance-totals')).toHaveTextContent(/Per hour-¥4,000/);
  });

  it('cannot end before the start', async () => {
    await typeTimes('1300', '900');
    expect(screen.getByRole('alert')).toHaveTextContent(/before the start/);
  });
});

it("uploads a member's result with its tags and memo", async () => {
  const { api, user, sessions } = createAccountApi();
  await renderApp({ path: 'balance', api, user });
  await pressButton(DAY);
  await pressKeys('10000');
  await pressButton('Time, tags and memo');
  await typeText('Tags', 'morning、event');
  await typeText('Memo', 'Left early');
  await pressButton('Save');
  await pressButton('Save');
  await advanceTime(UPLOAD_DELAY_MS);
  expect(sessions.getRecords()).toMatchObject([
    { investment: 10_000, tags: ['morning', 'event'], memo: 'Left early' },
  ]);
});
