import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** `contentHeight` is the height that a screen needs at a font scale of 1. */
export function useIsShortScreen(contentHeight: number): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / fontScale < contentHeight;
}
