import { clsx } from 'clsx';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

type SkeletonProps = { className: string };

/** A loading placeholder sized by `className`. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ className }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View aria-hidden style={pulseStyle}>
      <View className={clsx('rounded-xl bg-border/70', className)} />
    </Animated.View>
  );
}
