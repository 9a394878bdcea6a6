import { act, screen } from '@testing-library/react-native';
import { StoredMedalsScreen } from '@/screens/balance/StoredMedalsScreen';
import { UPLOAD_DELAY_MS } from '@/stores/account/sync-scheduler';
import { moveHallRecords } from '@/stores/balance/move-hall-records';
import { createAccountApi } from '../../account-api';
import { advanceTime, pressButton, pressKeys } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderApp } from '../../render-app';
import { renderScreen } from '../../render-screen';
import { renderSession } from '../../render-session';

const ACCOUNT = { hallId: 'hall_a', hallName: 'Hall A', lendingRate: 46, exchangeRate: 5.6 };
const DEPOSIT = {
  ...ACCOUNT,
  status: 'ended',
  startedAt: '2026-10-01T03:00:00.000Z',
  settlement: 'store',
  payout: 1000,
};

function renderBalances(...sessions) {
  return renderScreen(StoredMedalsScreen, {
    records: { 'guest/play-sessions': sessions.map((values) => buildPlaySession(values)) },
  });
}

function renderAfterDeposit(overrides) {
  const session = buildPlaySession({ ...ACCOUNT, ...overrides });
  return renderApp({
    path: `sessions/${session.id}`,
    records: { 'guest/play-sessions': [buildPlaySession(DEPOSIT), session] },
  });
}

async function correctBalance(digits) {
  await pressButton(/Hall A/);
  await pressKeys(digits);
  await pressButton('Save');
}

it('stores the medals in hand at the end of a session', async () => {
  await renderSession(ACCOUNT);
  await pressButton('End');
  await pressKeys('800');
  await pressButton('Store');
  expect(screen.getByHintText('Money in and out')).toHaveTextContent(/Stored medals800 medals/);
});

it('replays stored medals in one tap', async () => {
  await renderAfterDeposit();
  await pressButton('Use 46 medals');
  expect(screen.getByText('Stored medals 954')).toBeOnTheScreen();
  expect(screen.getByText('-¥821')).toBeOnTheScreen();
});

it.each([{ hallId: 'hall_b' }, { lendingRate: 200, exchangeRate: 20 }])(
  'offers no replay with %j',
  async (overrides) => {
    await renderAfterDeposit(overrides);
    expect(screen.queryByText(/Stored medals/)).toBeNull();
  },
);

it('nets deposits and replays', async () => {
  await renderBalances(DEPOSIT, { ...DEPOSIT, replayedMedals: 460, payout: 100 });
  expect(screen.getByRole('button', { name: /Hall A/ })).toHaveTextContent(/640/);
});

it('corrects a balance', async () => {
  await renderBalances(DEPOSIT);
  await correctBalance('1234');
  expect(screen.getByRole('button', { name: /Hall A/ })).toHaveTextContent(/1,234/);
});

it('moves deposits and corrections to another hall', async () => {
  await renderBalances(DEPOSIT);
  await correctBalance('1234');
  await act(() => moveHallRecords('hall_a', { id: 'hall_b', name: 'Hall B' }));
  expect(screen.getByRole('button', { name: /Hall/ })).toHaveTextContent(/Hall B.*1,234/);
});

it("uploads a member's entered balance", async () => {
  const { api, user, medalAdjustments } = createAccountApi();
  await renderApp({ path: 'balance/stored-medals', api, user });
  await pressButton('Enter a balance');
  await pressKeys('500');
  await pressButton('Save');
  await advanceTime(UPLOAD_DELAY_MS);
  expect(medalAdjustments.getRecords()).toMatchObject([{ medalChange: 500 }]);
});
