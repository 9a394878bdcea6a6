import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { HallsScreen } from '@/screens/halls/HallsScreen';
import { resetHallSearch } from '@/stores/halls/hall-search';
import { buildFavorite, buildHall, mockDirectory } from '../../hall-directory';
import { advanceTime, pressButton } from '../../interactions';
import { renderApp } from '../../render-app';
import { renderScreen } from '../../render-screen';

const HALL = buildHall('a', 100);

async function renderHalls(records) {
  const api = { 'GET /halls/directory': mockDirectory(HALL) };
  await renderScreen(HallsScreen, { api, records });
  await screen.findByText('Hall a');
  return api;
}

async function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceTime();
}

it('lists the halls after a relaunch without a connection', async () => {
  await renderHalls();
  screen.unmount();
  await renderScreen(HallsScreen);
  expect(await screen.findByText('Hall a')).toBeOnTheScreen();
});

it('does not download the directory when the server has the same version', async () => {
  await renderHalls();
  screen.unmount();
  const api = await renderHalls();
  expect(api['GET /halls/directory'].mock.results).toMatchObject([{ value: '' }]);
});

it('does not read the stored directory at launch', async () => {
  await renderHalls();
  screen.unmount();
  AsyncStorage.getItem.mockClear();
  await renderApp();
  expect(AsyncStorage.getItem).not.toHaveBeenCalledWith(expect.stringContaining('hall-directory'));
});

it('excludes the directory from the persisted query cache', async () => {
  await renderApp({ path: 'halls', api: { 'GET /halls/directory': mockDirectory(HALL) } });
  await advanceTime(3000);
  expect(await AsyncStorage.getItem('query-cache')).not.toContain('Hall a');
});

it('marks a new hall after a return to the foreground', async () => {
  const api = await renderHalls();
  api['GET /halls/directory'] = mockDirectory(HALL, buildHall('b', 200));
  await returnToForeground();
  expect(screen.getByTestId('map').props.halls).toMatchObject([{ id: 'a' }, { id: 'b' }]);
});

it('removes a closed hall from an open search after a return to the foreground', async () => {
  resetHallSearch({ text: 'Hall' });
  const api = await renderHalls();
  api['GET /halls/directory'] = mockDirectory({ ...HALL, isClosed: true });
  await returnToForeground();
  expect(screen.getByText('No halls found')).toBeOnTheScreen();
});

it('labels a favourite that has closed', async () => {
  const api = await renderHalls({ 'guest/hall-favorites': [buildFavorite(HALL)] });
  await pressButton('Favourites');
  api['GET /halls/directory'] = mockDirectory({ ...HALL, isClosed: true });
  await returnToForeground();
  expect(screen.getByTestId('hall-row')).toHaveTextContent(/Closed down/);
});
