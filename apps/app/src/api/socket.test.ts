import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { fakeSocket } from '../../test/fake-socket';
import { getAuthToken, subscribeToAccount } from './current-account';
import { maintainSocketConnection } from './socket';

jest.mock('./current-account', () => ({
  getAuthToken: jest.fn(),
  subscribeToAccount: jest.fn(() => jest.fn()),
}));

let stopConnection;

function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
}

beforeEach(() => {
  AppState.currentState = 'active';
  onlineManager.setOnline(true);
  getAuthToken.mockReturnValue(null);
  stopConnection = maintainSocketConnection();
});

afterEach(() => stopConnection());

it('connects a guest without a token', () => {
  expect(fakeSocket).toMatchObject({ connected: true, handshakeAuth: { token: null } });
});

it('repeats the handshake when the account changes', () => {
  getAuthToken.mockReturnValue('member-token');
  subscribeToAccount.mock.lastCall[0]();

  expect(fakeSocket).toMatchObject({ connected: true, handshakeAuth: { token: 'member-token' } });
});

it('is connected only while online', () => {
  onlineManager.setOnline(false);
  expect(fakeSocket.active).toBe(false);

  onlineManager.setOnline(true);
  expect(fakeSocket.connected).toBe(true);
});

it('is connected only in the foreground', () => {
  setAppState('background');
  expect(fakeSocket.active).toBe(false);

  setAppState('active');
  expect(fakeSocket.connected).toBe(true);
});

it('reconnects after the server closes the socket', () => {
  fakeSocket.disconnectFromServer();

  expect(fakeSocket.connected).toBe(true);
});
