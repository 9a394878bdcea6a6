import NetInfo from '@react-native-community/netinfo';
import { QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { queryClient } from './query-client';

jest.useFakeTimers();

async function emitEvent(source, value) {
  source.addEventListener.mock.lastCall.at(-1)(value);
  await jest.advanceTimersByTimeAsync(0);
}

/** Returns the query function of a mounted query that is always stale. */
async function observeQuery() {
  const queryFn = jest.fn(async () => 'data');
  new QueryObserver(queryClient, { queryKey: ['test'], queryFn, staleTime: 0 }).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  return queryFn;
}

beforeAll(() => queryClient.mount());
beforeEach(() => emitEvent(NetInfo, { isConnected: true }));
afterEach(() => queryClient.clear());

it('refetches a stale query when the app returns to the foreground', async () => {
  const queryFn = await observeQuery();
  await emitEvent(AppState, 'background');
  expect(queryFn).toHaveBeenCalledTimes(1);
  await emitEvent(AppState, 'active');
  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('pauses a query until NetInfo reports a connection', async () => {
  await emitEvent(NetInfo, { isConnected: false });
  const queryFn = await observeQuery();
  expect(queryFn).not.toHaveBeenCalled();
  await emitEvent(NetInfo, { isConnected: true });
  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('fetches while the connection state is unknown', async () => {
  await emitEvent(NetInfo, { isConnected: null });
  expect(await observeQuery()).toHaveBeenCalledTimes(1);
});
