import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getSignColor, getTranslucentColor } from '@/constants/theme';

const MUTED_OPACITY = 0.4;

type DivergingBarProps = { value: number; fullScale: number; isMuted?: boolean };

/** Extends right of the centre for a positive `value` and left for a negative one, up to `fullScale`. */
export function DivergingBar({ value, fullScale, isMuted = false }: DivergingBarProps): ReactElement {
  const widthPercent = Math.min(1, Math.abs(value) / fullScale) * 50;
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-surfaceRaised">
      <View
        className="absolute inset-y-0"
        style={{
          left: `${value < 0 ? 50 - widthPercent : 50}%`,
          width: `${widthPercent}%`,
          backgroundColor: getTranslucentColor(getSignColor(value), isMuted ? MUTED_OPACITY : 1),
        }}
      />
      <View className="absolute inset-y-0 left-1/2 w-px bg-textTertiary" />
    </View>
  );
}
