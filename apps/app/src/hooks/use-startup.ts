import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { i18n } from '@/i18n/i18n';
import { setFileAdapter } from '@/storage/record-collection';
import { restoreAccount } from '@/stores/account/account-lifecycle';
import { deviceValue, getDevice } from '@/stores/settings/device';
import { useAdapters } from './use-adapters';

function applyDeviceLanguage(): void {
  const { uiLanguage } = getDevice();
  if (i18n.language !== uiLanguage) void i18n.changeLanguage(uiLanguage);
}

/** Loads device storage behind the splash screen. Throws a load failure to the error boundary. */
export function useStartup(): { isReady: boolean } {
  const { files, secureStorage } = useAdapters();
  const [state, setState] = useState<{ isReady: boolean; error?: unknown }>({ isReady: false });

  useEffect(() => {
    setFileAdapter(files);
    void restoreAccount(secureStorage)
      .then(
        () => setState({ isReady: true }),
        (error: unknown) => setState({ isReady: false, error }),
      )
      .finally(SplashScreen.hide);
    return deviceValue.subscribe(applyDeviceLanguage);
  }, [files, secureStorage]);

  if (state.error) throw state.error;
  return state;
}
