import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import type { GuideStepId } from '@/constants/guide';
import { COLORS, getTranslucentColor } from '@/constants/theme';
import { Label } from './illustration/primitives';
import { SCENES, SHAPES } from './illustration/scenes';

const BACKGROUND_COLORS = [
  getTranslucentColor('secondary', 0.16),
  getTranslucentColor('primary', 0.06),
] as const;

type StepIllustrationProps = { stepId: GuideStepId; height: number };

export function StepIllustration({ stepId, height }: StepIllustrationProps): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none">
      <LinearGradient colors={BACKGROUND_COLORS} style={StyleSheet.absoluteFill} />
      <View>
        <Svg width="100%" height={height} viewBox="0 0 240 120">
          {SCENES[stepId].map(([content, x, y, scale = 1], index) => (
            <G key={index} transform={`translate(${x} ${y}) scale(${scale})`}>
              {typeof content === 'string' ? (
                SHAPES[content]
              ) : (
                <Label text={content.text} size={14} color={COLORS.textPrimary} />
              )}
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}
