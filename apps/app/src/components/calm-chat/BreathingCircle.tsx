import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PHASE_SECONDS, type BreathingStep } from '@/utils/calm-chat/breathing';

const MIN_SCALE = 0.62;
const RESET_DURATION_MS = 400;

type BreathingCircleProps = { phase: BreathingStep['phase'] | undefined; children: ReactNode };

export function BreathingCircle({ phase, children }: BreathingCircleProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(MIN_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isMotionReduced) return;
    const duration = phase ? PHASE_SECONDS[phase] * 1000 : RESET_DURATION_MS;
    scale.set(withTiming(phase === 'inhale' ? 1 : MIN_SCALE, { duration, easing: Easing.inOut(Easing.sin) }));
  }, [isMotionReduced, phase, scale]);

  return (
    <View className="h-60 w-60 items-center justify-center rounded-full border border-secondary/30">
      <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
        <View className="flex-1 rounded-full bg-secondary/15 p-5">
          <View className="flex-1 rounded-full bg-secondary/25" />
        </View>
      </Animated.View>
      <View className="h-24 w-24 items-center justify-center rounded-full bg-secondaryContainer">
        {children}
      </View>
    </View>
  );
}
