import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { APP_VERSION } from '@/constants/brand';

/** At up to 3 UTF-8 bytes per character, this stays below Android's 2 MB per AsyncStorage entry. */
const MAX_CACHE_LENGTH = 600_000;

/** Serialises the most recently updated queries that fit in MAX_CACHE_LENGTH. */
export function serializeBoundedCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = [...client.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'query-cache',
    serialize: serializeBoundedCache,
  }),
  maxAge: Infinity,
  // Response shapes may change between versions.
  buster: APP_VERSION,
  // The default persists only successful queries. One whose refetch failed still has data that is needed offline.
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isMemoryOnly,
  },
};
