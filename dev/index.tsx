import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Adapters } from '@/adapters/adapters';
import { setApiUrl } from '@/api/http-client';
import { App } from '@/App';

declare global {
  /** Set by the end-to-end tests, which run their own API. */
  var previewApiUrl: string | undefined;
}

// require() evaluates only one side: the device adapters import modules that a browser lacks.
const adapters: Adapters =
  Platform.OS === 'web'
    ? require('./browser/browser-adapters').browserAdapters
    : require('@/adapters/device-adapters').deviceAdapters;

// The API runs on the same computer as Metro.
const metroHost = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
setApiUrl(globalThis.previewApiUrl ?? `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`);

registerRootComponent(() => <App adapters={adapters} />);
