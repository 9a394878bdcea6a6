import { randomUUID } from 'node:crypto';

export function buildEventBatch(eventOverrides = {}, eventCount = 1) {
  const event = {
    type: 'screen_view',
    name: 'Feed',
    occurredAt: '2027-01-08T03:00:00.000Z',
    ...eventOverrides,
  };
  return {
    deviceId: randomUUID(),
    platform: 'ios',
    appVersion: '1.0.0',
    events: Array(eventCount).fill(event),
  };
}
