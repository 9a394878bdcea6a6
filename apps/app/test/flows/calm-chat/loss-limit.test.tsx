import { fireEvent, screen } from '@testing-library/react-native';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { advanceTime, pressButton, typeNumber } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderApp } from '../../render-app';

const OFFER_TITLE = 'Daily loss limit reached';

async function renderWithLimit(overrides, earlierSessions = []) {
  const session = buildPlaySession(overrides);
  await renderApp({
    path: `sessions/${session.id}`,
    records: {
      'device/loss-limit': { limitYen: 10_000 },
      'guest/play-sessions': [
        session,
        ...earlierSessions.map((values) => buildPlaySession({ status: 'ended', ...values })),
      ],
    },
  });
  return session;
}

async function enterInvestment(text) {
  fireEvent.press(screen.getByHintText('Money in and out'));
  await typeNumber('Cash spent (¥)', text);
  await pressButton('Save');
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T18:00:00+09:00')));

it('saves a typed limit', async () => {
  await renderApp({
    path: 'balance',
    records: { 'guest/play-sessions': [buildPlaySession({ investment: 3000 })] },
  });
  await pressButton(/Daily loss limit/);
  await typeNumber('Limit (¥)', '20000');
  await pressButton('Save');
  expect(screen.getByText('Lost today: ¥3,000 of ¥20,000')).toBeOnTheScreen();
});

it('rejects a limit of 0', async () => {
  await renderApp({ path: 'calm' });
  await pressButton(/Daily loss limit/);
  await typeNumber('Limit (¥)', '0');
  await pressButton('Save');
  expect(screen.getByText('Enter a value from 100 to 1,000,000')).toBeOnTheScreen();
});

it('removes the limit', async () => {
  await renderApp({ path: 'calm', records: { 'device/loss-limit': { limitYen: 10_000 } } });
  await pressButton(/Daily loss limit/);
  await pressButton('Remove limit');
  expect(screen.getByText('Not set')).toBeOnTheScreen();
});

it('offers a break when two machines together reach the limit', async () => {
  await renderWithLimit({ investment: 3000 }, [{ modelId: 'lycoris-recoil', investment: 6000 }]);
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  await enterInvestment('4000');
  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

it('counts an open conflict copy in place of its origin', async () => {
  await renderWithLimit({ investment: 11_000, conflictOriginId: 'origin' }, [
    { id: 'origin', investment: 4000 },
    { investment: 1000 },
  ]);
  expect(screen.getByText('-¥12,000')).toBeOnTheScreen();
});

it('ignores a loss of the previous day in Asia/Tokyo', async () => {
  await renderWithLimit({ investment: 3000 }, [
    { startedAt: '2027-01-07T14:59:00.000Z', investment: 50_000 },
  ]);
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('offers no break on an ended session of an earlier day', async () => {
  await renderWithLimit({ status: 'ended', startedAt: '2027-01-05T03:00:00.000Z', investment: 50_000 });
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it.each([
  ['Take a one-minute break', 'One-minute breathing'],
  ['Talk it through', 'This session'],
])('"%s" opens the screen that shows "%s"', async (buttonName, expectedText) => {
  await renderWithLimit({ investment: 12_000 });
  await pressButton(buttonName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a dismissed offer', () => {
  let session;

  beforeEach(async () => {
    session = await renderWithLimit({ investment: 12_000 });
    await pressButton('Close');
  });

  it('stays dismissed after a restart', async () => {
    screen.unmount();
    await renderApp({ path: `sessions/${session.id}` });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('returns when the loss grows', async () => {
    await enterInvestment('13000');
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  it('returns on the next machine', async () => {
    screen.unmount();
    await renderApp({ path: 'sessions/new?modelId=lycoris-recoil' });
    await pressButton('Start counting');
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });
});

it('does not list the stored sessions on a counter tap', async () => {
  await renderWithLimit({ investment: 3000 });
  const listLoaded = jest.spyOn(playSessionCollection, 'listLoaded');
  fireEvent.press(screen.getByLabelText(/^Grape/));
  await advanceTime();
  expect(screen.getByLabelText(/^Grape 1/)).toBeOnTheScreen();
  expect(listLoaded).not.toHaveBeenCalled();
});
