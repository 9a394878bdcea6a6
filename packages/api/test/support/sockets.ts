import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Resolves with the payload of the next `event`. */
export function waitForEvent(socket, event) {
  return new Promise((resolve) => socket.once(event, resolve));
}

/** Connects as `member`, or as a guest, until the current test ends. */
export async function connectSocket(app, member, options) {
  const socket = io(app.url, {
    transports: ['websocket'],
    forceNew: true,
    auth: { token: member?.token },
    ...options,
  });
  onTestFinished(() => void socket.disconnect());
  await waitForEvent(socket, 'connect');
  return socket;
}
