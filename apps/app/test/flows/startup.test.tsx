import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../render-app';

it('reports unreadable records', async () => {
  await AsyncStorage.setItem('guest/play-sessions/corrupt', '{');
  await renderApp();
  expect(screen.getByText(/Records that could not be read: 1/)).toBeOnTheScreen();
});

it('recovers through the error boundary when storage fails to load once', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
  await renderApp();
  consoleError.mockRestore();

  await pressButton('Try again');
  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});
