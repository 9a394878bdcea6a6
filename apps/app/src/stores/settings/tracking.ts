import { USAGE_EVENT_BATCH_SIZE, USAGE_EVENT_STACK_MAX_LENGTH } from '@rokuscope/shared';
import { Platform } from 'react-native';
import { getErrorMessageKey } from '@/api/api-error';
import { recordUsageEvents, type UsageEvent } from '@/api/generated/client';
import { subscribeToRequestErrors } from '@/api/query-client';
import { APP_VERSION } from '@/constants/brand';
import { deviceValue, getDevice } from './device';

export const FLUSH_DELAY_MS = 30_000;

/** Events are queued in memory only, and a batch whose request fails is discarded. */
let queuedEvents: UsageEvent[] = [];
let flushTimer: ReturnType<typeof setTimeout> | undefined;

function clearQueue(): void {
  clearTimeout(flushTimer);
  flushTimer = undefined;
  queuedEvents = [];
}

function flushEvents(): void {
  const batch = {
    deviceId: getDevice().id,
    platform: Platform.OS,
    appVersion: APP_VERSION,
    events: queuedEvents,
  };
  clearQueue();
  recordUsageEvents(batch).catch(() => {});
}

function trackEvent(event: Omit<UsageEvent, 'occurredAt'>): void {
  if (!getDevice().trackingAllowed) return;
  queuedEvents.push({ ...event, occurredAt: new Date().toISOString() });
  // Sends an error at once, because the user may close the app before the batch timer fires.
  if (event.type === 'render_error' || queuedEvents.length === USAGE_EVENT_BATCH_SIZE) flushEvents();
  else flushTimer ??= setTimeout(flushEvents, FLUSH_DELAY_MS);
}

deviceValue.subscribe(() => {
  if (!getDevice().trackingAllowed) clearQueue();
});

export function trackScreenView(routeName: string): void {
  trackEvent({ type: 'screen_view', name: routeName });
}

subscribeToRequestErrors((error) => trackEvent({ type: 'request_error', name: getErrorMessageKey(error) }));

/** Sends the stack frames without the message, which may quote the user's input. */
export function trackRenderError({ name, message, stack = '' }: Error): void {
  trackEvent({
    type: 'render_error',
    name,
    stack: stack.replace(message, '').slice(0, USAGE_EVENT_STACK_MAX_LENGTH),
  });
}
