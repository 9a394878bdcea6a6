import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { SheetProvider, ToastHost } from '@/components/ui';
import { AdaptersContext } from '@/hooks/use-adapters';
import { useStartup } from '@/hooks/use-startup';
import { createFakeAdapters } from './fake-adapters';
import { advanceTime } from './interactions';
import { prepareDevice } from './prepare-device';

const Stack = createNativeStackNavigator();

function SingleScreen({ component, params }) {
  if (!useStartup().isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <SheetProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Screen" component={component} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
      </SheetProvider>
      <ToastHost />
    </QueryClientProvider>
  );
}

/** Renders one screen, for a test that needs no navigation. The other options are those of prepareDevice. */
export async function renderScreen(component, { params, adapters = createFakeAdapters(), ...options } = {}) {
  await prepareDevice({ adapters, ...options });
  render(
    <AdaptersContext value={adapters}>
      <SingleScreen component={component} params={params} />
    </AdaptersContext>,
  );
  await advanceTime();
  await advanceTime();
  return { adapters };
}
