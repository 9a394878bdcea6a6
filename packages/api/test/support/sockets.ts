import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { RealtimeService } from '../../src/realtime/realtime.service.ts';
import { waitUntil } from './wait-until.ts';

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

/**
 * Emits `payload` from `sourceInstance` until `socket` receives it, because an instance starts to listen
 * asynchronously. Resolves with the received payload.
 */
export function waitForRelay(sourceInstance, socket, payload = {}) {
  const event = randomUUID();
  let receivedPayload;
  socket.once(event, (value) => (receivedPayload = value));
  return waitUntil(() => {
    if (!receivedPayload) sourceInstance.get(RealtimeService).emitToAll(event, payload);
    return receivedPayload;
  });
}
