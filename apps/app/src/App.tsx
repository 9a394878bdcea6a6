import '../global.css';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from '@/adapters/adapters';
import { queryClient } from '@/api/query-client';
import { persistOptions } from '@/api/query-persistence';
import { AiConsentHost } from '@/components/ai/AiConsentHost';
import { BackgroundTasks } from '@/components/app/BackgroundTasks';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { SheetProvider, ToastHost } from '@/components/ui';
import { useDevice } from '@/hooks/settings/use-device';
import { AdaptersContext } from '@/hooks/use-adapters';
import { useStartup } from '@/hooks/use-startup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { OnboardingScreen } from '@/screens/settings/OnboardingScreen';

void SplashScreen.preventAutoHideAsync();

function AppContent(): ReactElement | null {
  const { isReady } = useStartup();
  const { onboarded } = useDevice();
  if (!isReady) return null;

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <BackgroundTasks />
      <SheetProvider>
        {onboarded ? <RootNavigator /> : <OnboardingScreen />}
        <AiConsentHost />
      </SheetProvider>
    </PersistQueryClientProvider>
  );
}

type AppProps = { adapters: Adapters };

export function App({ adapters }: AppProps): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <ErrorBoundary>
              <AppContent />
            </ErrorBoundary>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
