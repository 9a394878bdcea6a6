import { focusManager, noop, onlineManager, useIsRestoring } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { getSocket } from '@/api/socket';

/** Returning to the foreground also reconnects the socket, so triggers within this delay share one run. */
export const RESUME_DELAY_MS = 500;

/**
 * Runs `effect` whenever socket events may have been missed: at launch, on return to the foreground and on
 * reconnection. A failed run is not retried until the next of these events.
 */
export function useResumeEffect(effect: () => Promise<unknown>): void {
  const isRestoring = useIsRestoring();
  const runEffect = useEffectEvent(() => {
    if (onlineManager.isOnline() && focusManager.isFocused()) effect().catch(noop);
  });

  useEffect(() => {
    if (isRestoring) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleRun(): void {
      clearTimeout(timer);
      timer = setTimeout(() => runEffect(), RESUME_DELAY_MS);
    }

    const unsubscribers = [focusManager.subscribe(scheduleRun), onlineManager.subscribe(scheduleRun)];
    getSocket().on('connect', scheduleRun);
    scheduleRun();
    return () => {
      clearTimeout(timer);
      getSocket().off('connect', scheduleRun);
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }, [isRestoring]);
}
