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
  const hall = buildHall('a', 400, overrides);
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

it('marks an approximate position, and the distance to it', async () => {
  await renderHall({ isLocationApproximate: true });
  for (const text of ['Approximate location', '~400m away']) expect(screen.getByText(text)).toBeOnTheScreen();
});

it('opens directions to the hall', async () => {
  await renderHall({ lat: 35.5, lng: 139.5 });
  await pressButton('Directions');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining('35.5,139.5'));
});

it('shows when a value was last confirmed', async () => {
  await renderHall({ slotCount: 300, confirmationDates: { slotCount: '2020-03-01' } });
  expect(screen.getByText('Last confirmed Mar 1, 2020')).toBeOnTheScreen();
});

it('offers no check-in at a closed hall', async () => {
  await renderHall({ isClosed: true });
  expect(screen.getByText('This hall has closed down.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Check.in/ })).toBeNull();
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
