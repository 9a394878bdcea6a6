import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { GuideScreen } from '@/screens/guide/GuideScreen';
import { MoreScreen } from '@/screens/settings/MoreScreen';
import { renderGuideLayout } from './routes/guide-routes';

export type MoreStackParams = { MoreMenu: undefined; Guide: undefined };

const Stack = createNativeStackNavigator<MoreStackParams>();

export function MoreStack(): ReactElement {
  return (
    <Stack.Navigator initialRouteName="MoreMenu" screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MoreMenu" component={MoreScreen} />
      <Stack.Screen name="Guide" component={GuideScreen} layout={renderGuideLayout} />
    </Stack.Navigator>
  );
}
