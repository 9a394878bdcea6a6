import { useIsFocused } from '@react-navigation/native';
import { getDistanceMeters } from '@rokuscope/shared';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import type { LocationFailure, Position } from '@/adapters/location';
import { useAdapters } from '@/hooks/use-adapters';

/** A smaller change is treated as GPS noise, which would reload the list on every return to the screen. */
const MIN_MOVEMENT_M = 30;

/** Both fields are undefined until the first attempt ends. */
type PositionState = { position?: Position; failure?: LocationFailure };

export type UserPosition = PositionState & { requestPosition: () => Promise<Position | LocationFailure> };

function applyResult(state: PositionState, result: Position | LocationFailure): PositionState {
  if (typeof result === 'string') return result === 'noFix' && state.position ? state : { failure: result };
  return state.position && getDistanceMeters(state.position, result) < MIN_MOVEMENT_M
    ? state
    : { position: result };
}

/**
 * Requests the position whenever the screen becomes visible. With `shouldPrompt`, the first request asks for
 * permission.
 */
export function useUserPosition({ shouldPrompt }: { shouldPrompt: boolean }): UserPosition {
  const { location } = useAdapters();
  const [state, setState] = useState<PositionState>({});
  const isPromptPending = useRef(shouldPrompt);
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isVisible = useIsFocused() && isAppActive;

  async function updatePosition(options: { shouldPrompt: boolean }): Promise<Position | LocationFailure> {
    isPromptPending.current = false;
    // A fresh fix can take many seconds indoors.
    const cachedPosition = await location.getCachedPosition();
    if (cachedPosition) setState((previous) => (previous.position ? previous : { position: cachedPosition }));
    const result = await location.getPosition(options);
    setState((previous) => applyResult(previous, result));
    return result;
  }

  // The system prompt itself deactivates the app, so prompting on every activation would loop.
  const refreshPosition = useEffectEvent((hasPermission: boolean) => {
    if (hasPermission || isPromptPending.current) void updatePosition({ shouldPrompt: !hasPermission });
    else setState((previous) => (previous.failure ? previous : { failure: 'denied' }));
  });

  useEffect(() => {
    if (isVisible) void location.hasPermission().then((hasPermission) => refreshPosition(hasPermission));
  }, [isVisible, location]);

  return { ...state, requestPosition: () => updatePosition({ shouldPrompt: true }) };
}
