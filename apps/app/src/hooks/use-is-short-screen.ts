import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns true when the safe area is shorter than `contentHeight`, in points, multiplied by the font scale. */
export function useIsShortScreen(contentHeight: number): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / fontScale < contentHeight;
}
