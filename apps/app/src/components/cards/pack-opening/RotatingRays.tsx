import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { LightRays } from '@/components/cards/LightRays';
import { useAnimationProgress } from '@/hooks/cards/use-animation-progress';

const ROTATION_DURATION_MS = 40_000;

type RotatingRaysProps = { size: number; color: string; entryDurationMs?: number };

export function RotatingRays({ size, color, entryDurationMs = 500 }: RotatingRaysProps): ReactElement {
  const entryProgress = useAnimationProgress(entryDurationMs);
  const rotationProgress = useAnimationProgress(ROTATION_DURATION_MS, { isLooping: true });
  const style = useAnimatedStyle(() => ({
    opacity: entryProgress.get(),
    transform: [{ rotate: `${rotationProgress.get() * 360}deg` }, { scale: 0.6 + 0.4 * entryProgress.get() }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', pointerEvents: 'none' }, style]}>
      <LightRays size={size} color={color} />
    </Animated.View>
  );
}
