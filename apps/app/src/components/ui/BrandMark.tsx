import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SETTING_COLORS } from '@/constants/theme';
import { Text } from './Text';

/** The first of six arcs on a circle of radius 45 around (50, 50), from 8° to 52°. */
const ARC_PATH = 'M 56.26 5.44 A 45 45 0 0 1 85.46 22.3';

type BrandMarkProps = { size: number };

export function BrandMark({ size }: BrandMarkProps): ReactElement {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        {SETTING_COLORS.map((color, index) => (
          <Path
            key={color}
            d={ARC_PATH}
            transform={`rotate(${index * 60} 50 50)`}
            stroke={color}
            strokeWidth={7}
            strokeLinecap="round"
            fill="none"
          />
        ))}
      </Svg>
      <Text
        variant="wordmark"
        allowFontScaling={false}
        style={{ fontSize: size * 0.56, lineHeight: size * 0.7 }}
      >
        6
      </Text>
    </View>
  );
}
