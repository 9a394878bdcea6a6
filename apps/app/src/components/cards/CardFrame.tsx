import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_HEIGHT_RATIO, DIAGONAL_GRADIENT } from '@/constants/cards';

type CardFrameProps = { width: number; colors: LinearGradientProps['colors']; children: ReactNode };

/** The gradient border of a card's face or back. */
export function CardFrame({ width, colors, children }: CardFrameProps): ReactElement {
  const borderWidth = Math.max(2, Math.round(width / 70));
  const borderRadius = 7 + width / 25;
  return (
    <LinearGradient
      colors={colors}
      {...DIAGONAL_GRADIENT}
      style={{ width, height: width * CARD_HEIGHT_RATIO, padding: borderWidth, borderRadius }}
    >
      <View
        className="flex-1 items-center justify-center overflow-hidden bg-surface"
        style={{ borderRadius: borderRadius - borderWidth }}
      >
        {children}
      </View>
    </LinearGradient>
  );
}
