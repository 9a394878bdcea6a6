import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import type { LocationFailure, Position } from '@/adapters/location';
import { useAdapters } from './use-adapters';

export type UserPosition = {
  /** The latest fix. Both it and `failure` are undefined until the first attempt ends. */
  position?: Position;
  failure?: LocationFailure;
  requestPosition: () => Promise<Position | LocationFailure>;
};

/** Takes a fix whenever the screen becomes visible. With `shouldPrompt`, it asks for permission the first time. */
export function useUserPosition({ shouldPrompt }: { shouldPrompt: boolean }): UserPosition {
  const { location } = useAdapters();
  const [state, setState] = useState<Omit<UserPosition, 'requestPosition'>>({});
  const isPromptDue = useRef(shouldPrompt);
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isVisible = useIsFocused() && isAppActive;

  async function requestPosition(): Promise<Position | LocationFailure> {
    isPromptDue.current = false;
    const result = await location.getPosition();
    if (typeof result !== 'string') setState({ position: result });
    else setState((previous) => (result === 'noFix' && previous.position ? previous : { failure: result }));
    return result;
  }

  // The system prompt itself deactivates the app, so prompting on every activation would loop.
  const refreshPosition = useEffectEvent((hasPermission: boolean) => {
    if (hasPermission || isPromptDue.current) void requestPosition();
    else setState((previous) => (previous.failure ? previous : { failure: 'denied' }));
  });

  useEffect(() => {
    if (isVisible) void location.hasPermission().then((hasPermission) => refreshPosition(hasPermission));
  }, [isVisible, location]);

  return { ...state, requestPosition };
}
