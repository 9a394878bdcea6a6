import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { RARITY_STYLES } from '@/constants/cards';
import { CardFace } from './CardFace';
import { LightRays } from './LightRays';

/** A card centred on rays in the colour of its rarity. */
export function CardShowcase(props: ComponentProps<typeof CardFace>): ReactElement {
  const { card, width, isMissing } = props;
  return (
    <View className="items-center justify-center py-3">
      {!isMissing && (
        <View className="pointer-events-none absolute">
          <LightRays size={width * 1.9} color={RARITY_STYLES[card.rarity].color} />
        </View>
      )}
      <CardFace {...props} />
    </View>
  );
}
