import { useEffect, useEffectEvent } from 'react';
import { getSocket } from '@/api/socket';

/** Calls `onEvent` for each `event` while the component is mounted. `Payload` is a generated type. */
export function useSocketEvent<Payload = void>(event: string, onEvent: (payload: Payload) => void): void {
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const listener = (payload: Payload): void => handleEvent(payload);
    getSocket().on(event, listener);
    return () => void getSocket().off(event, listener);
  }, [event]);
}
