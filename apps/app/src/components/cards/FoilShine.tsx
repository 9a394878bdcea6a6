import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { getTranslucentColor } from '@/constants/theme';
import { useAnimationProgress } from '@/hooks/cards/use-animation-progress';

const CYCLE_DURATION_MS = 3200;

const SHINE_COLORS = [
  getTranslucentColor('info', 0),
  getTranslucentColor('info', 0.16),
  getTranslucentColor('textPrimary', 0.36),
  getTranslucentColor('warning', 0.16),
  getTranslucentColor('warning', 0),
] as const;

type FoilShineProps = { width: number };

/** A highlight that repeatedly crosses a clipping parent of the given `width`. */
export function FoilShine({ width }: FoilShineProps): ReactElement {
  const progress = useAnimationProgress(CYCLE_DURATION_MS, { isLooping: true });
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(progress.get(), [0, 0.5, 1], [-1.5, 1.5, 1.5]) * width },
      { rotate: '20deg' },
      { scaleX: 0.6 },
      { scaleY: 1.6 },
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <LinearGradient colors={SHINE_COLORS} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={{ flex: 1 }} />
    </Animated.View>
  );
}
