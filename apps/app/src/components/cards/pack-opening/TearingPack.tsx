import type { ReactElement } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { PackBody, PackSeal } from '@/components/cards/PackWrapper';
import { TEAR_DURATION_MS } from '@/constants/cards';
import { COLORS } from '@/constants/theme';
import { useAnimationProgress } from '@/hooks/cards/use-animation-progress';
import { CardBack } from './CardBack';

const HOVER_DURATION_MS = 3600;

const TEAR_LINE_STYLE = {
  position: 'absolute',
  height: 3,
  borderRadius: 2,
  backgroundColor: COLORS.textPrimary,
  boxShadow: `0 0 16px 5px ${COLORS.warning}`,
  transformOrigin: 'left',
} as const;

type TearingPackProps = { width: number; isTearing: boolean };

/** A line of light cuts the seal, the seal flies off, and the cards rise while the wrapper falls. */
export function TearingPack({ width, isTearing }: TearingPackProps): ReactElement {
  const hoverProgress = useAnimationProgress(HOVER_DURATION_MS, { isLooping: true });
  const tearProgress = useAnimationProgress(TEAR_DURATION_MS, { isRunning: isTearing });

  const hoverStyle = useAnimatedStyle(() => {
    const offset = Math.sin(hoverProgress.get() * 2 * Math.PI) * (1 - tearProgress.get());
    return { transform: [{ translateY: offset * 6 }, { rotate: `${offset}deg` }] };
  });
  const lineStyle = useAnimatedStyle(() => ({
    opacity: interpolate(tearProgress.get(), [0, 0.03, 0.35, 0.5], [0, 1, 1, 0], 'clamp'),
    transform: [{ scaleX: interpolate(tearProgress.get(), [0, 0.3], [0.01, 1], 'clamp') }],
  }));
  const sealStyle = useAnimatedStyle(() => {
    const sealProgress = interpolate(tearProgress.get(), [0.3, 0.6], [0, 1], 'clamp');
    return {
      opacity: 1 - sealProgress ** 2,
      transform: [
        { translateX: sealProgress * width * 0.6 },
        { translateY: -sealProgress * width * 0.4 },
        { rotate: `${interpolate(tearProgress.get(), [0, 0.3, 0.6], [0, 12, 55], 'clamp')}deg` },
      ],
    };
  });
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          interpolate(tearProgress.get(), [0.38, 0.6, 0.72, 1], [0, -0.4, -0.44, 0], 'clamp') * width,
      },
      { scale: interpolate(tearProgress.get(), [0.8, 1], [1, 1.2], 'clamp') },
    ],
  }));
  const bodyStyle = useAnimatedStyle(() => {
    const fallProgress = interpolate(tearProgress.get(), [0.55, 0.92], [0, 1], 'clamp') ** 2;
    return { opacity: 1 - fallProgress ** 2, transform: [{ translateY: fallProgress * width * 1.6 }] };
  });

  return (
    <Animated.View style={hoverStyle}>
      <Animated.View style={[{ position: 'absolute', left: width * 0.06, top: width * 0.16 }, cardStyle]}>
        <CardBack width={width * 0.88} rarity="N" />
      </Animated.View>
      <Animated.View style={[{ transformOrigin: 'right bottom' }, sealStyle]}>
        <PackSeal width={width} />
      </Animated.View>
      <Animated.View style={bodyStyle}>
        <PackBody width={width} hasShine />
        <Animated.View style={[TEAR_LINE_STYLE, { width }, lineStyle]} />
      </Animated.View>
    </Animated.View>
  );
}
