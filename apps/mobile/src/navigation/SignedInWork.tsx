import type { NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useRestorePurchases } from '../hooks/queries/pro';
import { useAlertInbox } from '../hooks/useAlertInbox';
import { useOffline } from '../hooks/useOffline';
import { useUnloadGuard } from '../hooks/useUnloadGuard';
import { useOwnUploads } from '../store/ownUploads';
import type { RouteParams } from './routes';

/** What runs behind every screen while someone is signed in: alerts, uploads, and finishing interrupted payments. */
export function SignedInWork({ navigation }: { navigation: NavigationContainerRef<RouteParams> }) {
  const isOffline = useOffline();
  const { mutate: restorePurchases } = useRestorePurchases();

  useAlertInbox(
    useCallback((raceId) => navigation.navigate('RaceDetail', { raceId, tab: 'moments' }, { pop: true }), [navigation]),
  );

  useUnloadGuard(useOwnUploads(({ uploads }) => uploads.some(({ status }) => status !== 'refused')));

  useEffect(() => {
    if (!isOffline) restorePurchases();
  }, [isOffline, restorePurchases]);

  return null;
}
