import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { DrawnCard } from '@/api/generated/client';
import { CardFace } from '@/components/cards/CardFace';
import { FLIP_DELAY_MS, RARITY_STYLES } from '@/constants/cards';
import { EASE_OUT, useAnimationProgress } from '@/hooks/cards/use-animation-progress';
import { CardBack } from './CardBack';
import { RotatingRays } from './RotatingRays';
import { SuperRareBurst } from './SuperRareBurst';

const ENTRY_DURATION_MS = 300;
const FLIP_DURATION_MS = 700;
const PERSPECTIVE = 1100;
const RAY_SIZE_RATIOS = { N: 1.9, R: 2.5, SR: 3.3 };

type FlippingCardProps = { card: DrawnCard; width: number; isFaceUp: boolean };

export function FlippingCard({ card, width, isFaceUp }: FlippingCardProps): ReactElement {
  const { rarity } = card;
  const entryProgress = useAnimationProgress(ENTRY_DURATION_MS, { easing: EASE_OUT });
  const shakeProgress = useAnimationProgress(FLIP_DELAY_MS.SR, { isRunning: rarity === 'SR' });
  const flipProgress = useAnimationProgress(FLIP_DURATION_MS, { isRunning: isFaceUp, easing: EASE_OUT });

  const containerStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 0.85 + 0.15 * entryProgress.get() + 0.08 * Math.sin(flipProgress.get() * Math.PI) },
      // The shake's frequency and amplitude increase with its progress. The angle is 0 when the progress is 1.
      { rotate: `${Math.sin(shakeProgress.get() ** 2 * 20 * Math.PI) * shakeProgress.get() * 3.5}deg` },
    ],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: flipProgress.get() < 0.5 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${flipProgress.get() * 180}deg` }],
  }));
  const faceStyle = useAnimatedStyle(() => ({
    opacity: flipProgress.get() < 0.5 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${(flipProgress.get() - 1) * 180}deg` }],
  }));

  return (
    <View className="items-center justify-center">
      <RotatingRays
        size={width * RAY_SIZE_RATIOS[rarity]}
        color={RARITY_STYLES[rarity].frameColors[0]}
        entryDurationMs={FLIP_DELAY_MS[rarity]}
      />
      <Animated.View aria-hidden style={containerStyle}>
        <Animated.View style={backStyle}>
          <CardBack width={width} rarity={rarity} />
        </Animated.View>
        <Animated.View style={[{ position: 'absolute' }, faceStyle]}>
          <CardFace card={card} width={width} hasShine={isFaceUp} />
        </Animated.View>
      </Animated.View>
      {isFaceUp && rarity === 'SR' && <SuperRareBurst radius={width} />}
    </View>
  );
}
