import { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { onSessionEnd } from '../store/session';
import { persistOptions } from './offlineCache';

// Requests are always tried: `useConnectionWatch` decides what offline means, and repeats failed reads.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always' },
  },
});

onSessionEnd(() => {
  queryClient.clear();
  void persistOptions.persister.removeClient();
  void Image.clearDiskCache();
});
