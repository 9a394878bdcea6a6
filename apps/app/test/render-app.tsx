import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { queryClient } from '@/api/query-client';
import { App } from '@/App';
import { createFakeAdapters } from './fake-adapters';
import { installFakeApi } from './fake-api';
import { AUTH_TOKEN, buildUser } from './users';

export const ONBOARDED_DEVICE = {
  id: 'device',
  onboarded: true,
  startTab: 'estimate',
  uiLanguage: 'en',
  trackingAllowed: false,
};

configure({ asyncUtilTimeout: 5000 });
jest.useFakeTimers();

/** Runs the promises and timers that are due within `durationMs`. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the whole app as an onboarded guest, at the deep link `path`. `records` maps a storage prefix such as
 * "guest/play-sessions" to stored records; `api` is passed to installFakeApi. With `user`, which is
 * passed to buildUser, the app starts signed in; that member's storage prefix is "<user id>/".
 */
export async function renderApp({ path, records = {}, api, user, adapters = createFakeAdapters() } = {}) {
  const deviceRecords = {
    'device/preferences': [ONBOARDED_DEVICE],
    'device/account': user ? [buildUser(user)] : [],
  };
  if (user) await adapters.secureStorage.setItem('auth-token', AUTH_TOKEN);
  for (const [prefix, values] of Object.entries({ ...deviceRecords, ...records })) {
    for (const data of values)
      await AsyncStorage.setItem(`${prefix}/${data.id}`, JSON.stringify({ version: 1, data }));
  }
  Linking.getInitialURL.mockResolvedValue(path ? `rokuscope://${path}` : null);
  queryClient.clear();
  onlineManager.setOnline(true);
  installFakeApi(api);
  render(<App adapters={adapters} />);
  await advanceTime();
  await advanceTime();
  return { adapters };
}

export async function pressButton(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime();
}
