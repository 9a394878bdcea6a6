import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getDevice } from '@/stores/settings/device';
import { pressButton } from '../interactions';
import { ONBOARDED_DEVICE } from '../prepare-device';
import { renderApp } from '../render-app';

it('reports unreadable records', async () => {
  await AsyncStorage.setItem('guest/play-sessions/corrupt', '{');
  await renderApp();
  expect(screen.getByText(/^1 record could not be read/)).toBeOnTheScreen();
});

it('recovers through the error boundary when storage fails to load once', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
  await renderApp();
  consoleError.mockRestore();

  await pressButton('Try again');
  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

it('does not reopen the start guide on a later press of the More tab', async () => {
  await renderApp({ records: { 'device/preferences': { ...ONBOARDED_DEVICE, startTab: 'guide' } } });
  for (const buttonName of ['Back', 'Estimate', 'More']) await pressButton(buttonName);
  expect(screen.getByRole('button', { name: /Start screen/ })).toBeOnTheScreen();
});

it('changes the start screen from More', async () => {
  await renderApp({ path: 'more' });
  await pressButton(/Start screen/);
  await pressButton('Halls', 'radio');
  expect(getDevice().startTab).toBe('halls');
});
