import { useAccountRefresh } from '@/hooks/use-account-refresh';

/** Hosts app-wide hooks in a leaf, so that their state changes re-render no screen. */
export function BackgroundTasks(): null {
  useAccountRefresh();
  return null;
}
