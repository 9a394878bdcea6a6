import { getTokyoDate } from '@rokuscope/shared';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Returns today's date in Asia/Tokyo, read again whenever the app returns to the foreground. */
export function useTokyoDate(): string {
  return useSyncExternalStore(focusManager.subscribe, () => getTokyoDate(new Date()));
}
