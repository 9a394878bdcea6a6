import tokens from './design-tokens.json';

export const COLORS = tokens.colors;

/** Indexed by setting − 1. */
export const SETTING_COLORS = tokens.settingColors;

export type ColorName = keyof typeof COLORS;

export type Tone = 'neutral' | 'primary' | 'secondary' | 'success' | 'info' | 'warning' | 'error';

/** `content` has at least 4.5:1 contrast on `container`. */
export const TONES: Record<Tone, { accent: ColorName; container: ColorName; content: ColorName }> = {
  neutral: { accent: 'textTertiary', container: 'surfaceRaised', content: 'textSecondary' },
  primary: { accent: 'primary', container: 'primaryContainer', content: 'onPrimaryContainer' },
  secondary: { accent: 'secondary', container: 'secondaryContainer', content: 'onSecondaryContainer' },
  success: { accent: 'success', container: 'successContainer', content: 'success' },
  info: { accent: 'info', container: 'infoContainer', content: 'info' },
  warning: { accent: 'warning', container: 'warningContainer', content: 'warning' },
  error: { accent: 'error', container: 'errorContainer', content: 'error' },
};

/** Returns #RRGGBBAA for an `opacity` from 0 to 1. */
export function getTranslucentColor(color: ColorName, opacity: number): string {
  return (
    COLORS[color] +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Returns the colour of a gain, a loss or neither. */
export function getSignColor(value: number | null): ColorName {
  if (!value) return 'textSecondary';
  return value > 0 ? 'success' : 'error';
}

export const PRIMARY_GLOW_STYLE = { boxShadow: `0 4px 20px ${getTranslucentColor('primary', 0.3)}` };
