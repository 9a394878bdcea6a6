/** The colours of a drawn reel; they are independent of the app's theme. */
export const REEL_COLORS = {
  black: '#17121D',
  gray: '#6B6475',
  white: '#FFFFFF',
  blue: '#2F6FE0',
  red: '#E5303A',
  green: '#35B86B',
};

export const REEL_GRADIENT = ['#8F869B', '#F3EEF6', '#F3EEF6', '#8F869B'] as const;
