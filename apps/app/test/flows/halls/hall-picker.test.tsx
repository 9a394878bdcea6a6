import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../fake-adapters';
import { buildHall, mockDirectory } from '../../hall-directory';
import { pressButton, typeText } from '../../interactions';
import { renderApp } from '../../render-app';

const HALLS = [buildHall('near', 120), buildHall('found', 9000, { isLocationApproximate: true })];

async function openPicker(adapters) {
  const api = { 'GET /halls/directory': mockDirectory(...HALLS) };
  await renderApp({ path: 'sessions/new?modelId=my-juggler-v', api, adapters });
  await pressButton(/None/);
}

it('selects a nearby hall', async () => {
  await openPicker();
  await pressButton(/Hall near/);
  expect(screen.queryByText('Choose a hall')).toBeNull();
  expect(screen.getByRole('button', { name: /Hall near/ })).toBeOnTheScreen();
});

it('marks the distance to an approximate position', async () => {
  await openPicker();
  expect(await screen.findByRole('button', { name: /Hall found/ })).toHaveTextContent(/~9\.0km/);
});

it('searches by name without asking for location permission', async () => {
  const adapters = createFakeAdapters();
  adapters.location.hasPermission.mockResolvedValue(false);
  await openPicker(adapters);
  await typeText('Hall name or address', 'found');
  expect(await screen.findByText('Hall found')).toBeOnTheScreen();
  expect(adapters.location.getPosition).not.toHaveBeenCalled();
});

it('offers a private hall again after it was named', async () => {
  await openPicker();
  await typeText('Hall name or address', '駅前ホール');
  await pressButton(/Add “駅前ホール”/);
  await pressButton(/駅前ホール/);
  expect(screen.getByRole('button', { name: /Private hall/ })).toHaveTextContent(/駅前ホール/);
});

it('finds any hall without a connection', async () => {
  await openPicker();
  screen.unmount();
  await renderApp({ path: 'sessions/new?modelId=my-juggler-v' });
  await pressButton(/None/);
  expect(await screen.findByText('Hall found')).toBeOnTheScreen();
});

it('clears an optional hall', async () => {
  await openPicker();
  await pressButton(/Hall near/);
  await pressButton(/Hall near/);
  await pressButton(/No hall/);
  expect(screen.queryByText('Hall near')).toBeNull();
});
