import { EventEmitter } from 'node:events';

const listeners = new EventEmitter();
let socketOptions;
let isReachable = true;

function setConnected(isConnected, reason) {
  if (fakeSocket.connected === isConnected) return;
  fakeSocket.connected = isConnected;
  if (isConnected) socketOptions.auth((auth) => (fakeSocket.handshakeAuth = auth));
  listeners.emit(isConnected ? 'connect' : 'disconnect', reason);
}

function setActive(isActive, reason) {
  fakeSocket.active = isActive;
  setConnected(isActive && isReachable, reason);
  return fakeSocket;
}

/**
 * Stands in for socket.io-client's Socket. `emit` and `emitWithAck` are mocks that record what the app sends.
 * Call `receiveEvent`, `setReachable` and `disconnectFromServer` inside act().
 */
export const fakeSocket = {
  active: false,
  connected: false,
  handshakeAuth: undefined,
  emit: jest.fn(),
  emitWithAck: jest.fn(),
  timeout: () => fakeSocket,
  connect: () => setActive(true),
  disconnect: () => setActive(false, 'io client disconnect'),
  on(event, listener) {
    listeners.on(event, listener);
    return fakeSocket;
  },
  off(event, listener) {
    listeners.off(event, listener);
    return fakeSocket;
  },

  receiveEvent: (event, payload) => void listeners.emit(event, payload),
  disconnectFromServer: () => void setActive(false, 'io server disconnect'),
  setReachable(value) {
    isReachable = value;
    setActive(fakeSocket.active, 'transport close');
  },
  reset() {
    isReachable = true;
    fakeSocket.emit.mockReset();
    fakeSocket.emitWithAck.mockReset();
  },
};

export function createFakeSocket(_url, options) {
  socketOptions = options;
  return fakeSocket;
}
