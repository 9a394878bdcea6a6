import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Polygon } from 'react-native-svg';
import { BrandMark, Text } from '@/components/ui';
import { APP_NAME } from '@/constants/brand';
import { DIAGONAL_GRADIENT } from '@/constants/cards';
import { COLORS, SETTING_COLORS } from '@/constants/theme';
import { FoilShine } from './FoilShine';
import { LightRays } from './LightRays';

const FOIL_COLORS = [
  COLORS.secondary,
  COLORS.secondaryContainer,
  COLORS.primaryContainer,
  COLORS.primary,
] as const;

/** A 100 × 12 strip with a serrated top edge. */
const SEAL_POINTS = [
  ...Array.from({ length: 41 }, (_, index) => `${index * 2.5},${index % 2 === 0 ? 2.5 : 0}`),
  '100,12 0,12',
].join(' ');

type PackPartProps = { width: number };

export function PackSeal({ width, isBottom = false }: PackPartProps & { isBottom?: boolean }): ReactElement {
  return (
    <View style={{ transform: [{ scaleY: isBottom ? -1 : 1 }] }}>
      <Svg width={width} height={Math.round(width * 0.12)} viewBox="0 0 100 12" preserveAspectRatio="none">
        <Polygon
          points={SEAL_POINTS}
          fill={isBottom ? COLORS.onPrimaryContainer : COLORS.onSecondaryContainer}
        />
        {[5, 7.5, 10].map((y) => (
          <Line key={y} x1={0} x2={100} y1={y} y2={y} stroke={isBottom ? COLORS.primary : COLORS.secondary} />
        ))}
      </Svg>
    </View>
  );
}

/** The pack without its top seal. */
export function PackBody({ width, hasShine = false }: PackPartProps & { hasShine?: boolean }): ReactElement {
  return (
    <View aria-hidden>
      <LinearGradient
        colors={FOIL_COLORS}
        {...DIAGONAL_GRADIENT}
        style={{
          width,
          height: Math.round(width * 1.32),
          alignItems: 'center',
          justifyContent: 'center',
          overflow: 'hidden',
          borderLeftWidth: width / 100,
          borderRightWidth: width / 100,
          borderColor: COLORS.onSecondaryContainer,
        }}
      >
        <View className="absolute">
          <LightRays size={width * 2} color={COLORS.info} />
        </View>
        <View className="rounded-full bg-background" style={{ padding: width * 0.04 }}>
          <BrandMark size={width * 0.54} />
        </View>
        <Text
          variant="wordmarkSmall"
          allowFontScaling={false}
          className="absolute"
          style={{ bottom: width * 0.11, fontSize: width * 0.125, lineHeight: width * 0.17 }}
        >
          {APP_NAME}
        </Text>
        <View className="absolute inset-x-0 top-0 flex-row" style={{ height: width * 0.02 }}>
          {SETTING_COLORS.map((color) => (
            <View key={color} className="flex-1" style={{ backgroundColor: color }} />
          ))}
        </View>
        {hasShine && <FoilShine width={width} />}
      </LinearGradient>
      <PackSeal width={width} isBottom />
    </View>
  );
}
