import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';
import { COLORS } from '@/constants/theme';

/** Offsets the baseline so that text is centred on y. */
const BASELINE_RATIO = 0.36;

type LabelProps = { text: string; x?: number; y?: number; size: number; color?: string };

export function Label({ text, x = 0, y = 0, size, color = COLORS.background }: LabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y + size * BASELINE_RATIO}
      fontSize={size}
      fontFamily="Inter"
      fontWeight="700"
      textAnchor="middle"
      fill={color}
    >
      {text}
    </Text>
  );
}

type StrokeProps = { d: string; color: string; width?: number };

export function Stroke({ d, color, width = 2 }: StrokeProps): ReactElement {
  return (
    <Path d={d} stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" fill="none" />
  );
}
