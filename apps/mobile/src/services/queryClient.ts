import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { Image } from 'expo-image';
import { onSessionEnd } from '../store/session';

declare module '@tanstack/react-query' {
  interface Register {
    /** `offline` keeps a query's data on the device, to be shown when the server cannot be reached. */
    queryMeta: { offline?: boolean };
  }
}

/** Raise this when a cached reply changes shape. */
const CACHE_VERSION = '1';

// Requests are always tried: `useConnectionWatch` decides what offline means, and repeats failed reads.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always' },
  },
});

/** A failed refresh leaves good data beside an error. Only the data is worth keeping. */
function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'race-story.cache',
  serialize,
  throttleTime: 250,
  // When the device's store is full, routes and moments give way to the races themselves.
  retry: ({ persistedClient, errorCount }) => {
    if (errorCount > 1) return undefined;
    const queries = persistedClient.clientState.queries.filter(({ queryKey }) => queryKey[0] === 'races');
    return { ...persistedClient, clientState: { mutations: [], queries } };
  },
});

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister,
  buster: CACHE_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.offline === true && state.data !== undefined,
  },
};

onSessionEnd(() => {
  queryClient.clear();
  void persister.removeClient();
  void Image.clearDiskCache();
});
