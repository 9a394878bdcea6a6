import type { PushMessage } from '@/api/generated/client';
import { getSocket, setSocketToken } from '@/api/socket';

export type PushService = {
  /** Subscribes this device to the messages of the member with the bearer `token`. Null unsubscribes it. */
  register(token: string | null): void;
  /** Returns a function that removes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void;
};

/** Receives messages over the API's socket, and therefore only while the app is open. */
export const devicePush: PushService = {
  register: setSocketToken,
  onMessage(listener) {
    getSocket().on('push', listener);
    return () => void getSocket().off('push', listener);
  },
};
