import { screen } from '@testing-library/react-native';
import { pressButton } from '../../interactions';
import { applyInputs, tapCounter } from '../../counting';
import { buildPlaySession } from '../../play-sessions';
import { renderApp } from '../../render-app';

function renderHome(...sessions) {
  return renderApp({
    records: { 'guest/play-sessions': sessions.map((values) => buildPlaySession(values)) },
  });
}

it('offers a beginner the guide', async () => {
  await renderHome();
  await pressButton(/New to pachislot/);
  expect(screen.getByRole('button', { name: /Lottery/ })).toBeOnTheScreen();
});

it("returns from the beginner's guide to the home screen", async () => {
  await renderHome();
  await pressButton(/New to pachislot/);
  await pressButton('Back');
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

it("leads with the active session and today's balance", async () => {
  await renderHome(
    { startedAt: '2027-01-22T03:46:00.000Z', investment: 3000 },
    { status: 'ended', investment: 400 },
    { status: 'ended', startedAt: '2027-01-21T03:00:00.000Z', investment: 50_000 },
  );
  expect(screen.getByRole('button', { name: /Playing now/ })).toHaveTextContent(
    /2 h 14 min.*My Juggler V.*Today-¥3,400/,
  );
});

it("names an AT machine's ceiling beside its verdict", async () => {
  await renderHome({ modelId: 'monkey-turn-v', games: 3000, big: 6 });
  expect(screen.getByRole('button', { name: /Playing now/ })).toHaveTextContent(/795G/);
});

it('warns when bonuses were tapped after the last game count', async () => {
  await renderHome(applyInputs(buildPlaySession({ games: 1000, big: 4, reg: 3 }), tapCounter('reg', 6)));
  expect(screen.getByRole('button', { name: /Playing now/ })).toHaveTextContent(/Update the game count/);
});

it("shows an ended session's verdict in its history row", async () => {
  await renderHome({ status: 'ended', games: 6000, big: 15, reg: 8 });
  expect(screen.getByRole('button', { name: /6,000G/ })).toHaveTextContent(/Quit/);
});

it('opens the summary of an ended session', async () => {
  await renderHome({ status: 'ended', hallId: 'hall_a', hallName: 'Hall A' });
  await pressButton('Jan 22 15:00 · Hall A');
  expect(screen.getByRole('button', { name: 'Next machine' })).toBeOnTheScreen();
});
