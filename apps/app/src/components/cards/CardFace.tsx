import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { httpClient } from '@/api/http-client';
import { Icon, Text } from '@/components/ui';
import { RARITY_STYLES } from '@/constants/cards';
import { COLORS, getTranslucentColor } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { formatCardNumber, type CollectibleCard } from '@/utils/cards/card-collection';
import { CardFrame } from './CardFrame';
import { FoilShine } from './FoilShine';

const MISSING_FRAME_COLORS = [COLORS.border, COLORS.border] as const;
const SCRIM_COLORS = [
  getTranslucentColor('background', 0),
  getTranslucentColor('background', 0.75),
  getTranslucentColor('background', 0.92),
] as const;

type CardFaceProps = { card: CollectibleCard; width: number; isMissing?: boolean; hasShine?: boolean };

/** The text is part of the picture, so it scales with `width` and not with the system's font size. */
export function CardFace({ card, width, isMissing = false, hasShine = false }: CardFaceProps): ReactElement {
  const language = useLanguage();
  const { color, frameColors } = RARITY_STYLES[card.rarity];
  const fontSize = Math.max(12, width * 0.072);
  const textStyle = { fontSize, lineHeight: fontSize * 1.25 };
  return (
    <CardFrame width={width} colors={isMissing ? MISSING_FRAME_COLORS : frameColors}>
      <Image
        source={httpClient.getUri({ url: card.imageUrl })}
        blurRadius={isMissing ? width / 28 : 0}
        style={[StyleSheet.absoluteFill, { opacity: isMissing ? 0.38 : 1 }]}
      />
      {isMissing && <Icon name="lock-closed" size={width * 0.2} />}
      <Text
        variant="wordmarkSmall"
        allowFontScaling={false}
        className="absolute left-0 top-0 overflow-hidden rounded-br-xl bg-background/80"
        style={{ ...textStyle, color, paddingHorizontal: fontSize * 0.6, paddingVertical: fontSize * 0.25 }}
      >
        {card.rarity}
      </Text>
      <LinearGradient
        colors={SCRIM_COLORS}
        style={{
          position: 'absolute',
          left: 0,
          right: 0,
          bottom: 0,
          paddingTop: fontSize * 1.6,
          paddingBottom: fontSize * 0.65,
        }}
      >
        <Text
          variant="labelTiny"
          allowFontScaling={false}
          numberOfLines={2}
          className="px-1 text-center"
          style={textStyle}
        >
          {isMissing ? formatCardNumber(card) : card.name[language]}
        </Text>
      </LinearGradient>
      {hasShine && card.rarity !== 'N' && <FoilShine width={width} />}
    </CardFrame>
  );
}
