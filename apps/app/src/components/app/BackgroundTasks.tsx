import { useEffect } from 'react';
import { useAccountRefresh } from '@/hooks/account/use-account-refresh';
import { startSyncScheduler } from '@/stores/account/sync-scheduler';

/** Runs app-wide hooks in a component without children, so that their state changes re-render no screen. */
export function BackgroundTasks(): null {
  useAccountRefresh();
  useEffect(() => startSyncScheduler(), []);
  return null;
}
