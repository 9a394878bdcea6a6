import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBanners } from './StatusBanners';
import { TopGlow } from './TopGlow';

type ScreenProps = { children: ReactNode; hasGlow?: boolean };

/** The root of every screen: safe areas, status banners and keyboard avoidance. */
export function Screen({ children, hasGlow = false }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      style={{ paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }}
    >
      {hasGlow && <TopGlow />}
      <StatusBanners />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1">{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}
