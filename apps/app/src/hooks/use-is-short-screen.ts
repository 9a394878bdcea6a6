import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that the counter screen needs at a font scale of 1. */
const MIN_CONTENT_HEIGHT = 750;

export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / fontScale < MIN_CONTENT_HEIGHT;
}
