import {
  createStaticNavigation,
  DarkTheme,
  useNavigationContainerRef,
  type ParamListBase,
  type PathConfig,
  type StaticParamList,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DEEP_LINK_PREFIX } from '@rokuscope/shared';
import { useRef, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { COLORS } from '@/constants/theme';
import { trackScreenView } from '@/stores/settings/tracking';
import { HomeTabs, type HomeTabParams } from './HomeTabs';
import { accountRoutes } from './routes/account-routes';
import { balanceRoutes } from './routes/balance-routes';
import { calmChatRoutes } from './routes/calm-chat-routes';
import { cardRoutes } from './routes/cards-routes';
import { estimateRoutes } from './routes/estimates-routes';
import { guideRoutes } from './routes/guide-routes';
import { hallAnalysisRoutes } from './routes/hall-analysis-routes';
import { hallRoutes } from './routes/halls-routes';
import { modelRoutes } from './routes/models-routes';
import { notificationRoutes } from './routes/notifications-routes';
import { playSessionRoutes } from './routes/play-sessions-routes';
import { postRoutes } from './routes/posts-routes';

const HOME_LINKING: PathConfig<HomeTabParams> = {
  screens: {
    Estimate: 'sessions',
    Feed: 'feed',
    Halls: 'halls',
    Cards: 'cards',
    More: { initialRouteName: 'MoreMenu', screens: { MoreMenu: 'more', Guide: 'guide' } },
  },
};

const RootStack = createNativeStackNavigator({
  initialRouteName: 'Home',
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: HomeTabs, linking: HOME_LINKING as PathConfig<ParamListBase> },
    ...accountRoutes,
    ...balanceRoutes,
    ...calmChatRoutes,
    ...cardRoutes,
    ...playSessionRoutes,
    ...postRoutes,
    ...guideRoutes,
    ...hallRoutes,
    ...hallAnalysisRoutes,
    ...modelRoutes,
    ...notificationRoutes,
    ...estimateRoutes,
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

const Navigation = createStaticNavigation(RootStack);

// initialRouteName puts the tabs beneath a deep-linked screen, so that Back leads into the app.
const LINKING = {
  enabled: true,
  prefixes: [DEEP_LINK_PREFIX],
  config: { initialRouteName: 'Home' as const },
  // The default has a timeout of 150 ms, which drops the link on a slow cold start.
  getInitialURL: (): Promise<string | null> => Linking.getInitialURL(),
};

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: COLORS.primary,
    background: COLORS.background,
    card: COLORS.surface,
    text: COLORS.textPrimary,
    border: COLORS.border,
    notification: COLORS.primary,
  },
};

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const trackedRouteKey = useRef<string>(undefined);

  function trackCurrentRoute(): void {
    const route = navigationRef.getCurrentRoute();
    if (route && route.key !== trackedRouteKey.current) trackScreenView(route.name);
    trackedRouteKey.current = route?.key;
  }

  return (
    <Navigation
      ref={navigationRef}
      theme={THEME}
      linking={LINKING}
      onReady={trackCurrentRoute}
      onStateChange={trackCurrentRoute}
    />
  );
}
