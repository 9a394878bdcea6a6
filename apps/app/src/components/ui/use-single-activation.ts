import { useRef } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/double-tap';

/**
 * Returns a press handler that ignores presses for DOUBLE_TAP_INTERVAL_MS after it has called `onPress`, unless
 * `isRepeatable` is true. Disabling the control through state is not enough, because the second press can arrive
 * before the next render.
 */
export function useSingleActivation(onPress: () => void, isRepeatable = false): () => void {
  const isLockedRef = useRef(false);
  return () => {
    if (isLockedRef.current) return;
    onPress();
    if (isRepeatable) return;
    isLockedRef.current = true;
    setTimeout(() => {
      isLockedRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);
  };
}
