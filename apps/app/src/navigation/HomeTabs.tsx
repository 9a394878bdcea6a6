import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maintainSocketConnection } from '@/api/socket';
import { Icon, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useSignOutCount } from '@/hooks/account/use-account';
import { useUnreadBadge } from '@/hooks/notifications/use-notifications';
import { usePushMessages } from '@/hooks/notifications/use-push-messages';
import { usePostReconciliation } from '@/hooks/posts/use-post-reconciliation';
import { CardsScreen } from '@/screens/cards/CardsScreen';
import { HallsScreen } from '@/screens/halls/HallsScreen';
import { PlaySessionListScreen } from '@/screens/play-sessions/PlaySessionListScreen';
import { FeedScreen } from '@/screens/posts/FeedScreen';
import { getDevice, type Device } from '@/stores/settings/device';
import { MoreStack, type MoreStackParams } from './MoreStack';

export type HomeTabParams = {
  Estimate: undefined;
  Feed: undefined;
  Halls: undefined;
  Cards: undefined;
  More: NavigatorScreenParams<MoreStackParams> | undefined;
};

type TabIcon = 'stats-chart' | 'chatbubbles' | 'location' | 'albums' | 'ellipsis-horizontal-circle';

const TAB_BAR_HEIGHT = 58;

/** Leaves room for a badge beside the icon. */
const ICON_STYLE = { width: 52 };

/** The border separates the badge from the selected tab's icon, which has the same colour. */
const BADGE_STYLE = {
  top: 0,
  end: 0,
  height: 20,
  minWidth: 20,
  borderRadius: 10,
  borderWidth: 2,
  borderColor: COLORS.surface,
  color: COLORS.onPrimary,
  fontSize: 12,
  fontWeight: 'bold',
  lineHeight: 16,
} as const;

const START_ROUTES: Record<Device['startTab'], keyof HomeTabParams> = {
  estimate: 'Estimate',
  feed: 'Feed',
  halls: 'Halls',
  guide: 'More',
};

/** `initial: false` keeps the More menu beneath the guide. */
const GUIDE_START_PARAMS = { screen: 'Guide', initial: false } as const;

const Tab = createBottomTabNavigator<HomeTabParams>();

function createTabOptions(title: string, icon: TabIcon): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primary' : 'textTertiary'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <Text variant="labelTiny" color={focused ? 'primary' : 'textTertiary'} allowFontScaling={false}>
        {title}
      </Text>
    ),
  };
}

/** `_props` is unused. React Navigation infers the type of this route's params from it. */
export function HomeTabs(
  _props: StaticScreenProps<NavigatorScreenParams<HomeTabParams> | undefined>,
): ReactElement {
  const { t } = useTranslation();
  const [{ startTab }] = useState(getDevice);
  const [moreTabParams, setMoreTabParams] = useState(startTab === 'guide' ? GUIDE_START_PARAMS : undefined);
  const insets = useSafeAreaInsets();
  const signOutCount = useSignOutCount();
  const badge = useUnreadBadge();
  const feedTitle = t('tabs.feed');

  // These app-wide hooks run here because the tabs stay mounted beneath every other screen.
  useEffect(maintainSocketConnection, []);
  usePushMessages();
  usePostReconciliation();

  return (
    <Tab.Navigator
      initialRouteName={START_ROUTES[startTab]}
      backBehavior="initialRoute"
      screenListeners={{ tabPress: () => void selectionAsync() }}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarIconStyle: ICON_STYLE,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Estimate"
        component={PlaySessionListScreen}
        options={createTabOptions(t('tabs.estimate'), 'stats-chart')}
      />
      {/* A new key unmounts these tabs until they are next opened, so they keep nothing of the previous member. */}
      <Tab.Group navigationKey={String(signOutCount)}>
        <Tab.Screen
          name="Feed"
          component={FeedScreen}
          options={{
            ...createTabOptions(feedTitle, 'chatbubbles'),
            tabBarBadge: badge,
            tabBarBadgeStyle: BADGE_STYLE,
            tabBarAccessibilityLabel: badge
              ? t('notifications.titleWithUnread', { title: feedTitle, badge })
              : feedTitle,
          }}
        />
        <Tab.Screen
          name="Halls"
          component={HallsScreen}
          options={createTabOptions(t('tabs.halls'), 'location')}
        />
        <Tab.Screen
          name="Cards"
          component={CardsScreen}
          options={createTabOptions(t('tabs.cards'), 'albums')}
        />
      </Tab.Group>
      <Tab.Screen
        name="More"
        component={MoreStack}
        options={createTabOptions(t('tabs.more'), 'ellipsis-horizontal-circle')}
        initialParams={moreTabParams}
        // The router applies initialParams on every press of the tab, which would reopen the guide.
        listeners={{ blur: () => setMoreTabParams(undefined) }}
      />
    </Tab.Navigator>
  );
}
