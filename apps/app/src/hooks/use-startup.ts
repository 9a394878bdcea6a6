import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { i18n } from '@/i18n/i18n';
import { deviceCollection, getDevice } from '@/stores/device';
import { loadCollections } from '@/stores/storage/record-collection';

function applyDeviceLanguage(): void {
  const { uiLanguage } = getDevice();
  if (i18n.language !== uiLanguage) void i18n.changeLanguage(uiLanguage);
}

/** Loads device storage behind the splash screen. Throws a load failure to the error boundary. */
export function useStartup(): { isReady: boolean } {
  const [state, setState] = useState<{ isReady: boolean; error?: unknown }>({ isReady: false });

  useEffect(() => {
    void loadCollections(null)
      .then(
        () => setState({ isReady: true }),
        (error: unknown) => setState({ isReady: false, error }),
      )
      .finally(SplashScreen.hide);
    return deviceCollection.subscribe(applyDeviceLanguage);
  }, []);

  if (state.error) throw state.error;
  return state;
}
