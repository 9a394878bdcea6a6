import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { COLORS, getTranslucentColor, TONES, type Tone } from '@/constants/theme';

type CardProps = Pick<
  PressableProps,
  'accessibilityHint' | 'aria-label' | 'disabled' | 'onLongPress' | 'testID'
> & {
  children: ReactNode;
  /** Tints the border and adds a gradient. */
  tone?: Tone;
  onPress?: () => void;
  /** Replaces the default padding and gap. */
  className?: string;
};

export function Card({
  children,
  tone,
  onPress,
  className = 'gap-3 p-4',
  testID,
  ...pressableProps
}: CardProps): ReactElement {
  const containerClassName = clsx('overflow-hidden rounded-card border bg-surface', className);
  const style = { borderColor: tone ? getTranslucentColor(TONES[tone].accent, 0.4) : COLORS.border };
  const gradient = tone && (
    <LinearGradient
      colors={[getTranslucentColor(TONES[tone].accent, 0.18), getTranslucentColor(TONES[tone].accent, 0.03)]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );

  if (!onPress) {
    return (
      <View testID={testID} className={containerClassName} style={style}>
        {gradient}
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPress()}
      className={clsx(containerClassName, 'active:opacity-70')}
      style={style}
      {...pressableProps}
    >
      {gradient}
      {children}
    </Pressable>
  );
}
