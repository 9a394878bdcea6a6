import type { ImageSource } from 'expo-image';
import { useStore } from 'zustand';
import { accountStore } from '@/api/current-account';
import type { ContentState } from '@/api/generated/client';
import { httpClient } from '@/api/http-client';

/** Returns a function that resolves a photo's relative URL. Only the photos of hidden content need the token. */
export function usePhotoSource(state: ContentState): (url: string) => ImageSource {
  const token = useStore(accountStore, (account) => account.token);
  const headers = state === 'hidden' ? { Authorization: `Bearer ${token}` } : undefined;
  return (url) => ({ uri: httpClient.getUri({ url, allowAbsoluteUrls: false }), headers });
}
