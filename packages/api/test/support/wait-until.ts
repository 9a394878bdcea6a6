import { vi } from 'vitest';

/** Resolves with the first truthy result of `getResult`. The timeout allows for a slow machine. */
export function waitUntil(getResult) {
  return vi.waitUntil(getResult, { timeout: 45_000, interval: 50 });
}
