import { getTokyoDate } from '@rokuscope/shared';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const PRECISION_MS = 15_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, PRECISION_MS);
  return () => clearInterval(timer);
}

/** Returns the time in milliseconds, rounded down to PRECISION_MS, and re-renders as it advances. */
export function useCurrentTime(): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / PRECISION_MS) * PRECISION_MS);
}

/** Returns today's date in Asia/Tokyo, read again whenever the app returns to the foreground. */
export function useTokyoDate(): string {
  return useSyncExternalStore(focusManager.subscribe, () => getTokyoDate(new Date()));
}
