import type { PushService } from '@/adapters/push';
import type { PushMessage } from '@/api/generated/client';

declare global {
  /** Set by a test before the app starts. Each `delayMs` counts from the listener's registration. */
  var pushScript: { delayMs: number; message: PushMessage }[] | undefined;
}

let isRegistered = false;

/** Emits the messages of `pushScript` to a signed-in member, and nothing without a script. */
export const fakePush: PushService = {
  register(token) {
    isRegistered = token !== null;
  },
  onMessage(listener) {
    const timers = (globalThis.pushScript ?? []).map(({ delayMs, message }) =>
      setTimeout(() => isRegistered && listener(message), delayMs),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  },
};
