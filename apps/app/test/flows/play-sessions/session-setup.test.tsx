import bundledModels from '@rokuscope/shared/data/models.json';
import { screen } from '@testing-library/react-native';
import { pressButton, typeNumber, typeText } from '../../interactions';
import { createCatalogApi } from '../../model-catalog';
import { buildPlaySession } from '../../play-sessions';
import { renderApp } from '../../render-app';
import { renderSession } from '../../render-session';

it('reaches the counter of a recent model in three taps', async () => {
  await renderApp({
    records: { 'guest/play-sessions': [buildPlaySession({ modelId: 'lycoris-recoil', status: 'ended' })] },
  });
  await pressButton('New session');
  await pressButton(/Lycoris Recoil/);
  await pressButton('Start counting');
  expect(screen.getByLabelText(/^Common bell/)).toBeOnTheScreen();
});

it('shows a unit number without a thousands separator', async () => {
  await renderApp({ path: 'sessions/new?modelId=my-juggler-v' });
  await typeNumber(/^Machine n/, 1001);
  expect(screen.getByText('1001')).toBeOnTheScreen();
});

it('starts the totals at the readings on sitting down', async () => {
  await renderApp({ path: 'sessions/new?modelId=my-juggler-v' });
  await typeNumber('Total games', '1200');
  await typeNumber('BIG', '5');
  await pressButton('Start counting');
  expect(screen.getByLabelText(/^BIG 5 · 1\/240\.0/)).toBeOnTheScreen();
});

it.each([
  ['hall_a', '5.6'],
  ['hall_b', '5'],
])('after a rate is entered at hall_a, setup at %s offers %s', async (hallId, expected) => {
  await renderApp({ path: 'sessions/new?modelId=my-juggler-v&hallId=hall_a&hallName=A' });
  await typeNumber('Medals exchanged per ¥100', '5.6');
  await pressButton('Start counting');
  screen.unmount();

  await renderApp({ path: `sessions/new?modelId=my-juggler-v&hallId=${hallId}&hallName=A` });
  expect(screen.getByLabelText('Medals exchanged per ¥100')).toHaveAccessibilityValue({ text: expected });
});

it('records an unlisted machine without an estimate', async () => {
  await renderApp({ path: 'sessions/new' });
  await typeText('Search by name or nickname', 'Prototype X');
  await pressButton(/Slot$/);
  await pressButton('Start counting');
  expect(screen.getByLabelText(/^BIG 0/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ask AI' })).toBeNull();
});

it('offers a model that only the refreshed catalogue has', async () => {
  const items = [{ ...bundledModels[0], id: 'new-model', nameEn: 'New Model' }];
  await renderApp({ path: 'sessions/new', api: createCatalogApi(items) });
  await typeText('Search by name or nickname', 'New Model');
  expect(await screen.findByText('New Model')).toBeOnTheScreen();
});

it("offers today's hall for the next session", async () => {
  const session = buildPlaySession({ hallId: 'hall_a', hallName: 'Hall A' });
  await renderApp({
    path: 'sessions/new?modelId=my-juggler-v',
    records: { 'guest/play-sessions': [session] },
  });
  expect(screen.getByRole('button', { name: /Hall A/ })).toBeOnTheScreen();
});

it('keeps the typed setup when the machine is changed', async () => {
  await renderApp({ path: 'sessions/new?modelId=my-juggler-v' });
  await typeNumber('Total games', '1200');
  await pressButton('Change');
  await pressButton(/Funky Juggler/);
  expect(screen.getByLabelText('Total games')).toHaveAccessibilityValue({ text: '1200' });
});

it('rejects an exchange rate that pays more than the lending price', async () => {
  await renderApp({ path: 'sessions/new?modelId=my-juggler-v' });
  await typeNumber('Medals lent per ¥1,000', '200');
  await pressButton('Start counting');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'This pays more than the lending price. Enter 20 or more',
  );
});

const DISCARD_QUESTION = 'Discard what you entered?';

const openSetup = () => renderApp({ path: 'sessions/new?modelId=my-juggler-v' });

async function openEditor() {
  await renderSession();
  await pressButton('Menu');
  await pressButton('Edit session details');
}

describe.each([
  ['session setup', openSetup, 'Start counting'],
  ['the session editor', openEditor, 'Save'],
])('leaving %s', (_, openForm, submitLabel) => {
  beforeEach(openForm);

  it('asks before discarding typed input', async () => {
    await typeNumber('Total games', '1200');
    await pressButton('Back');
    expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
  });

  it('asks before discarding a chosen tendency', async () => {
    await pressButton(/^Setting mix/);
    await pressButton('Tight hall', 'radio');
    await pressButton('Back');
    expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
  });

  it('closes without a prompt when nothing was entered', async () => {
    await pressButton('Back');
    expect(screen.queryByText(submitLabel, { includeHiddenElements: true })).toBeNull();
  });

  it('closes without a prompt after a save', async () => {
    await typeNumber('Total games', '1200');
    await pressButton(submitLabel);
    expect(screen.getByRole('button', { name: 'Ask AI' })).toBeOnTheScreen();
  });
});

it('asks before discarding the setup behind the machine picker', async () => {
  await openSetup();
  await typeNumber('Total games', '1200');
  await pressButton('Change');
  await pressButton('Back');
  expect(screen.getByText(DISCARD_QUESTION)).toBeVisible();
});
