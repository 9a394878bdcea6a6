import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { DIAGONAL_GRADIENT } from '@/constants/cards';
import { COLORS, PRIMARY_GLOW_STYLE } from '@/constants/theme';
import { PackBody, PackSeal } from './PackWrapper';

const PACK_WIDTH = 76;

type PackBannerProps = { caption: string; title: string; children: ReactNode };

/** A pack beside a title. `children` is the action. */
export function PackBanner({ caption, title, children }: PackBannerProps): ReactElement {
  return (
    <Card tone="secondary" className="flex-row items-center gap-5 py-4 pl-6 pr-4">
      <LinearGradient
        colors={[COLORS.secondaryContainer, COLORS.primaryContainer]}
        {...DIAGONAL_GRADIENT}
        style={StyleSheet.absoluteFill}
      />
      <View style={[PRIMARY_GLOW_STYLE, { transform: [{ rotate: '-7deg' }] }]}>
        <PackSeal width={PACK_WIDTH} />
        <PackBody width={PACK_WIDTH} />
      </View>
      <View className="flex-1">
        <Text variant="caption" color="onSecondaryContainer">
          {caption}
        </Text>
        <Text variant="heading" className="mb-2.5">
          {title}
        </Text>
        {children}
      </View>
    </Card>
  );
}
