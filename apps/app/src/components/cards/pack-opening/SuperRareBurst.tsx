import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { RARITY_STYLES } from '@/constants/cards';
import { SETTING_COLORS } from '@/constants/theme';
import { useAnimationProgress } from '@/hooks/cards/use-animation-progress';

const BURST_DURATION_MS = 2800;
const PARTICLE_COUNT = 42;

/** Consecutive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

type BurstPartProps = { index: number; radius: number; progress: SharedValue<number> };

function Particle({ index, radius, progress }: BurstPartProps): ReactElement {
  const angle = index * GOLDEN_ANGLE;
  const maxDistance = radius * (0.45 + (0.75 * index) / PARTICLE_COUNT);
  const style = useAnimatedStyle(() => {
    const time = progress.get();
    const distance = maxDistance * (1 - (1 - time) ** 6);
    return {
      opacity: interpolate(time, [0, 0.04, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance * 0.8 },
        { translateY: Math.sin(angle) * distance + time ** 2 * radius * 0.6 },
        { rotate: `${angle + time * (6 + (index % 7))}rad` },
        { scaleY: Math.cos(index + time * 18) },
      ],
    };
  });
  const backgroundColor = SETTING_COLORS[1 + (index % (SETTING_COLORS.length - 1))];
  return (
    <Animated.View
      style={[{ position: 'absolute', width: 8, height: 15, borderRadius: 2, backgroundColor }, style]}
    />
  );
}

function Ring({ index, radius, progress }: BurstPartProps): ReactElement {
  const color = RARITY_STYLES.SR.frameColors[index];
  const style = useAnimatedStyle(() => {
    const time = interpolate(progress.get() - index * 0.06, [0, 0.3], [0, 1], 'clamp');
    return { opacity: interpolate(time, [0, 0.1, 1], [0, 1, 0]), transform: [{ scale: 0.5 + time * 2.2 }] };
  });
  return (
    <Animated.View style={[{ position: 'absolute' }, style]}>
      <View
        className="rounded-full border-2"
        style={{ width: radius, height: radius, borderColor: color, boxShadow: `0 0 24px ${color}` }}
      />
    </Animated.View>
  );
}

type SuperRareBurstProps = { radius: number };

/** Rings and confetti that spread once from the centre of the parent. */
export function SuperRareBurst({ radius }: SuperRareBurstProps): ReactElement {
  const progress = useAnimationProgress(BURST_DURATION_MS);
  return (
    <View
      testID="super-rare-burst"
      className="pointer-events-none absolute inset-0 items-center justify-center"
    >
      {RARITY_STYLES.SR.frameColors.map((color, index) => (
        <Ring key={color} index={index} radius={radius} progress={progress} />
      ))}
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} radius={radius} progress={progress} />
      ))}
    </View>
  );
}
