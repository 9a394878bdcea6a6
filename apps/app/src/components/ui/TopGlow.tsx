import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { COLORS } from '@/constants/theme';

export function TopGlow(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0 h-56">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={0} r={85} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={COLORS.primary} stopOpacity={0.2} />
            <Stop offset={1} stopColor={COLORS.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
