import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Adapters } from '@/adapters/adapters';
import { devicePush } from '@/adapters/push';
import { setApiUrl } from '@/api/http-client';
import { App } from '@/App';
import { fakePush } from './push.fake';

declare global {
  /** Set by the end-to-end tests, which run their own API. */
  var previewApiUrl: string | undefined;
}

// require() loads only the current platform's adapters. The device adapters import native modules that a browser
// lacks.
const platformAdapters: Adapters =
  Platform.OS === 'web'
    ? require('./browser/browser-adapters').browserAdapters
    : require('@/adapters/device-adapters').deviceAdapters;

// The socket also works in a browser, so the fake replaces it only when a test has scripted messages.
const adapters: Adapters = { ...platformAdapters, push: globalThis.pushScript ? fakePush : devicePush };

// The API runs on the same computer as Metro.
const metroHost = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
setApiUrl(globalThis.previewApiUrl ?? `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`);

registerRootComponent(() => <App adapters={adapters} />);
