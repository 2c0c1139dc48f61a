import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

declare module '@tanstack/react-query' {
  interface Register {
    /** `offline` keeps a query's data on the device, to be shown when the server cannot be reached. */
    queryMeta: { offline?: boolean };
  }
}

/** Raise this when a cached reply changes shape. */
const CACHE_VERSION = '1';
/** Android writes an entry of over 2 MB without complaint, and then cannot read it back. */
const MAX_LENGTH = 1_500_000;

/** A failed refresh leaves good data beside an error. Only the data is worth keeping. */
function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  const text = JSON.stringify({ ...client, clientState: { mutations: [], queries } });
  if (text.length > MAX_LENGTH) throw new RangeError('The offline cache is full');
  return text;
}

const store = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'race-story.cache',
  serialize,
  throttleTime: 250,
  // When the store is full, the route or moments that were read longest ago give way. The races themselves never do.
  retry: ({ persistedClient }) => {
    const { queries } = persistedClient.clientState;
    const [oldest] = queries
      .filter(({ queryKey }) => queryKey[0] === 'route' || queryKey[0] === 'moments')
      .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);
    const kept = queries.filter((query) => query !== oldest);
    return oldest && { ...persistedClient, clientState: { mutations: [], queries: kept } };
  },
});

let storedData: unknown[] = [];

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: {
    ...store,
    // Most polls bring nothing new, and writing hundreds of moments again would make a list stutter.
    persistClient(client) {
      const data = client.clientState.queries.map(({ state }) => state.data);
      if (data.length === storedData.length && data.every((one, index) => one === storedData[index])) return;
      storedData = data;
      return store.persistClient(client);
    },
  },
  buster: CACHE_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.offline === true && state.data !== undefined,
  },
};
