import { fireEvent, screen } from '@testing-library/react-native';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { pressButton, typeNumber } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderApp } from '../../render-app';

function renderSummary(overrides) {
  const session = buildPlaySession({
    status: 'ended',
    startedAt: '2027-01-20T01:00:00.000Z',
    endedAt: '2027-01-20T05:20:00.000Z',
    games: 3000,
    big: 12,
    reg: 10,
    investment: 15_000,
    payout: 1400,
    ...overrides,
  });
  return renderApp({ path: `sessions/${session.id}/summary`, records: { 'guest/play-sessions': [session] } });
}

const getResultCard = () => screen.getByHintText('Money in and out');

it('shows the result, the time and the hourly result', async () => {
  await renderSummary();
  expect(getResultCard()).toHaveTextContent(/\+¥13,000.*4 h 20 min\+¥3,000\/h/);
});

it("rates only the player's own hits", async () => {
  await renderSummary({ startCounts: { games: 1000, big: 2, reg: 0 } });
  expect(screen.getByHintText('Open the counter')).toHaveTextContent(/BIG10 · 1\/200\.0/);
});

it('shows the final estimate', async () => {
  await renderSummary();
  expect(screen.getByTestId('estimate-card')).toHaveTextContent(/\d+%/);
});

it('shares an image titled with the machine name', async () => {
  const { adapters } = await renderSummary();
  await pressButton('Share');
  expect(adapters.sharing.shareImage).toHaveBeenCalledWith('file:///cache/capture.png', 'My Juggler V');
});

it('omits the memo from the shared image', async () => {
  await renderSummary({ memo: 'Private' });
  await pressButton('Share');
  expect(screen.getByTestId('exported-image', { includeHiddenElements: true })).not.toHaveTextContent(
    /Private/,
  );
});

it('recalculates the balance when the cash received is entered', async () => {
  await renderSummary();
  fireEvent.press(getResultCard());
  await typeNumber('Cash received (¥)', '27500');
  await pressButton('Save');
  expect(getResultCard()).toHaveTextContent(/\+¥12,500/);
});

describe('changing the settlement from exchange to store', () => {
  beforeEach(async () => {
    await renderSummary({ receivedYen: 30_000 });
    fireEvent.press(getResultCard());
    await pressButton('Store');
  });

  it('previews the balance without the cash received', () => {
    expect(screen.getByText('+¥13,000')).toBeOnTheScreen();
  });

  it('makes Close ask before discarding', async () => {
    await pressButton('Close');
    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });
});

it('edits a result that has no counter', async () => {
  await renderSummary({ isResultOnly: true, payout: 0, receivedYen: 20_000 });
  fireEvent.press(getResultCard());
  await typeNumber('In', '16000');
  await pressButton('Save');
  expect(playSessionCollection.listLoaded()).toMatchObject([{ investment: 16_000, receivedYen: 20_000 }]);
});

it('moves a session to an earlier date with its times', async () => {
  await renderSummary();
  for (const name of ['Menu', 'Time, tags and memo', /^Date/, 'January 2nd, 2027', 'Save'])
    await pressButton(name);
  expect(playSessionCollection.listLoaded()).toMatchObject([
    { startedAt: '2027-01-02T01:00:00.000Z', endedAt: '2027-01-02T05:20:00.000Z' },
  ]);
});

it('keeps the value of a payout in yen when the session is resumed', async () => {
  await renderSummary({ payout: 0, receivedYen: 20_000 });
  await pressButton('Menu');
  await pressButton('Resume');
  expect(screen.getByHintText('Money in and out')).toHaveTextContent(/Medals in hand1,000/);
});
