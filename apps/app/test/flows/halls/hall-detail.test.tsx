import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApiError } from '../../fake-api';
import { buildHall } from '../../hall-directory';
import { pressButton } from '../../interactions';
import { renderApp } from '../../render-app';

const INSTALLED_MODELS = [
  { modelId: 'my-juggler-v', modelName: 'マイジャグラーV', units: 24 },
  { modelId: null, modelName: 'テスト機', units: 2 },
];

async function renderHall(overrides) {
  const hall = buildHall('a', 0, { installedModels: [], ...overrides });
  await renderApp({ path: 'halls/a', api: { 'GET /halls/a': () => hall } });
  await screen.findByText(hall.address);
}

it('shows the hours, whether the hall is open, and the machine counts', async () => {
  jest.setSystemTime(new Date('2027-01-08T12:00:00+09:00'));
  await renderHall({ openTime: '10:00', closeTime: '22:45', slotCount: 412 });
  for (const text of ['10:00–22:45', 'Open until 22:45', '×412'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it('explains that a hall has no hours or counts', async () => {
  await renderHall();
  expect(screen.getByText('Check hours and machines at the hall')).toBeOnTheScreen();
});

it("opens an installed model's page", async () => {
  await renderHall({ installedModels: INSTALLED_MODELS });
  await pressButton(/My Juggler V/);
  expect(await screen.findByRole('button', { name: /Explain/ })).toBeOnTheScreen();
});

it('lists an uncatalogued model without a link', async () => {
  await renderHall({ installedModels: INSTALLED_MODELS });
  expect(screen.getByText('テスト機')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /テスト機/ })).toBeNull();
});

it('says that a position is approximate and gives directions by name', async () => {
  await renderHall({ isLocationApproximate: true });
  await pressButton('Directions');
  expect(screen.getByText('Approximate location')).toBeOnTheScreen();
  expect(decodeURIComponent(Linking.openURL.mock.lastCall[0])).toContain('Hall a 東京都新宿区');
});

it('starts a session at the hall', async () => {
  await renderHall();
  await pressButton('Start a session here');
  await pressButton(/My Juggler V/);
  expect(screen.getByRole('button', { name: /Hall a/ })).toBeOnTheScreen();
});

it("opens the hall's data analysis", async () => {
  await renderHall();
  await pressButton('Analyse data');
  expect(screen.getByRole('button', { name: /Hall a/ })).toBeOnTheScreen();
});

it('says that an unknown hall is not listed', async () => {
  await renderApp({
    path: 'halls/a',
    api: { 'GET /halls/a': () => Promise.reject(createApiError(404, 'not_found')) },
  });
  expect(await screen.findByText("This hall isn't listed")).toBeOnTheScreen();
});
