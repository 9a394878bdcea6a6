import { useEffect } from 'react';
import { Easing, useSharedValue, withRepeat, withTiming, type SharedValue } from 'react-native-reanimated';

type ProgressOptions = { isRunning?: boolean; isLooping?: boolean; easing?: (progress: number) => number };

/** Returns a value that runs from 0 to 1 in `durationMs`. Reanimated skips the animation under reduced motion. */
export function useAnimationProgress(
  durationMs: number,
  { isRunning = true, isLooping = false, easing }: ProgressOptions = {},
): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isRunning) return;
    const animation = withTiming(1, { duration: durationMs, easing: easing ?? Easing.linear });
    progress.set(isLooping ? withRepeat(animation, -1) : animation);
  }, [progress, durationMs, isRunning, isLooping, easing]);

  return progress;
}

export const EASE_OUT = Easing.out(Easing.cubic);
