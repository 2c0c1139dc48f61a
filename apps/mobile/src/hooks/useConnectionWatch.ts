import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { RECONNECT_POLL_MS } from '../constants/timing';
import { probeServer } from '../services/api/client';
import { onNetworkChange } from '../services/network';
import { queryClient } from '../services/queryClient';
import { useOffline } from './useOffline';

/** Notices a lost connection, keeps trying the server while it is lost, and refreshes the screens once it is back. */
export function useConnectionWatch(): void {
  const isOffline = useOffline();

  useEffect(() => onNetworkChange(() => void probeServer()), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isOffline) return;
    const timer = setInterval(() => void probeServer(), RECONNECT_POLL_MS);
    return () => {
      clearInterval(timer);
      void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    };
  }, [isOffline]);
}
