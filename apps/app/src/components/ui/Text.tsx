import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { COLORS, type ColorName } from '@/constants/theme';

const VARIANT_CLASSES = {
  title: 'font-sans text-2xl font-bold',
  headline: 'font-sans text-xl font-bold',
  heading: 'font-sans text-lg font-bold',
  label: 'font-sans text-base font-bold',
  labelSmall: 'font-sans text-sm font-bold',
  labelTiny: 'font-sans text-xs font-bold',
  bodyLarge: 'font-sans text-lg',
  body: 'font-sans text-base',
  bodySmall: 'font-sans text-sm',
  caption: 'font-sans text-xs',
  numberTiny: 'font-mono text-xs font-semibold',
  numberSmall: 'font-mono text-sm font-semibold',
  number: 'font-mono text-base font-semibold',
  numberMedium: 'font-mono text-xl font-semibold',
  numberLarge: 'font-mono text-2xl font-semibold',
  numberExtraLarge: 'font-mono text-3xl font-semibold',
  numberDisplay: 'font-mono text-4xl font-semibold',
  wordmark: 'font-display text-3xl font-semibold',
  wordmarkSmall: 'font-display text-lg font-semibold',
};

export const MAX_FONT_SCALE = 1.5;

export type TextVariant = keyof typeof VARIANT_CLASSES;

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName };

export function Text({
  variant = 'body',
  color = 'textPrimary',
  className,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[{ color: COLORS[color] }, style]}
      {...props}
    />
  );
}
