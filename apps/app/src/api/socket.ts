import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { io, type Socket } from 'socket.io-client';
import { getAuthToken, subscribeToAccount } from './current-account';
import { httpClient } from './http-client';

const MIN_RECONNECTION_DELAY_MS = 1000;
const MAX_RECONNECTION_DELAY_MS = 30_000;

let socket: Socket | undefined;
let handshakeToken: string | null = null;

/** Returns the app's one socket. It is created on first use, after the entry point has set the API's address. */
export function getSocket(): Socket {
  socket ??= io(httpClient.defaults.baseURL, {
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelay: MIN_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: (sendAuth) => sendAuth({ token: handshakeToken }),
  });
  return socket;
}

/** The server reads the token only on the handshake, so a change reconnects. */
export function setSocketToken(token: string | null): void {
  if (token === handshakeToken) return;
  handshakeToken = token;
  if (getSocket().active) getSocket().disconnect().connect();
}

function updateToken(): void {
  setSocketToken(getAuthToken());
}

/** Stays connected in iOS's 'inactive' state, which occurs while a permission dialog is open, for example. */
function updateConnection(): void {
  const shouldConnect = onlineManager.isOnline() && AppState.currentState !== 'background';
  if (!shouldConnect) getSocket().disconnect();
  else if (!getSocket().active) getSocket().connect();
}

/** Socket.IO reconnects automatically after a transport failure, but not after 'io server disconnect'. */
function handleDisconnect(reason: Socket.DisconnectReason): void {
  if (reason === 'io server disconnect') updateConnection();
}

/** Keeps the socket connected as the current account while the app is online and in the foreground. */
export function maintainSocketConnection(): () => void {
  const unsubscribeFromAccount = subscribeToAccount(updateToken);
  const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
  const appStateSubscription = AppState.addEventListener('change', updateConnection);
  getSocket().on('disconnect', handleDisconnect);
  updateToken();
  updateConnection();

  return () => {
    unsubscribeFromAccount();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    getSocket().off('disconnect', handleDisconnect).disconnect();
  };
}
