import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Rarity } from '@/api/generated/client';
import { CardFrame } from '@/components/cards/CardFrame';
import { LightRays } from '@/components/cards/LightRays';
import { BrandMark } from '@/components/ui';
import { RARITY_STYLES } from '@/constants/cards';

type CardBackProps = { width: number; rarity: Rarity };

export function CardBack({ width, rarity }: CardBackProps): ReactElement {
  const { color, frameColors } = RARITY_STYLES[rarity];
  return (
    <CardFrame width={width} colors={frameColors}>
      <View className="absolute">
        <LightRays size={width * 2} color={frameColors[1]} />
      </View>
      <View className="absolute inset-2.5 rounded-xl border opacity-40" style={{ borderColor: color }} />
      <View
        className="absolute border bg-background/60"
        style={{
          width: width * 0.58,
          height: width * 0.58,
          borderColor: color,
          transform: [{ rotate: '45deg' }],
        }}
      />
      <View className="rounded-full bg-background p-2">
        <BrandMark size={width * 0.42} />
      </View>
    </CardFrame>
  );
}
