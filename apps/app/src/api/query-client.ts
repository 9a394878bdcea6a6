import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { AppState } from 'react-native';

const STALE_TIME_MS = 60_000;

// NetInfo's reachability check would contact a third-party host. The app uses only `isConnected`.
NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (status) => setFocused(status === 'active'));
  return () => subscription.remove();
});

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return failureCount < 1 && (status === undefined || status >= 500);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // Queries are kept for offline use; query-persistence.ts bounds what is stored.
    queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: shouldRetryQuery },
    // An offline mutation fails at once instead of running unexpectedly after reconnection.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Calls `listener` for each query or mutation that has failed, after its retries. */
export function subscribeToRequestErrors(listener: (error: unknown) => void): void {
  for (const cache of [queryClient.getQueryCache(), queryClient.getMutationCache()]) {
    cache.subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error') listener(event.action.error);
    });
  }
}
