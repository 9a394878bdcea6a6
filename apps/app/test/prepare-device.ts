import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { queryClient } from '@/api/query-client';
import { requestFlush } from '@/storage/storage-writer';
import { STORES } from '@/stores/registry';
import { installFakeApi } from './fake-api';
import { createStorageEntries } from './storage-entries';
import { AUTH_TOKEN, buildUser } from './users';

export const ONBOARDED_DEVICE = {
  id: 'device',
  onboarded: true,
  startTab: 'estimate',
  uiLanguage: 'en',
  trackingAllowed: false,
};

/**
 * Prepares the phone of an onboarded guest who has consented to the AI.
 * `records` is passed to createStorageEntries and `api` to installFakeApi.
 * With `user`, which is passed to buildUser, the phone is signed in; that member's storage prefix is "<user id>/".
 */
export async function prepareDevice({ records = {}, api, user, adapters }) {
  const deviceValues = {
    'device/preferences': ONBOARDED_DEVICE,
    'device/ai-consent': { providerName: 'Sample AI' },
    'device/account': user && buildUser(user),
  };
  if (user) await adapters.secureStorage.setItem('auth-token', AUTH_TOKEN);
  await AsyncStorage.multiSet(createStorageEntries({ ...deviceValues, ...records }));
  // Opens each seeded store once, as an earlier launch would have, so that its page index is written.
  for (const store of STORES) {
    const key = Object.keys(records).find((recordKey) => recordKey.endsWith(`/${store.options.name}`));
    if (key) await store.open(key.split('/')[0], await AsyncStorage.getAllKeys());
  }
  await requestFlush();

  queryClient.clear();
  onlineManager.setOnline(true);
  installFakeApi(api);
}
