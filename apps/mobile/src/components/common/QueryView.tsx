import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../hooks/useOffline';
import { toFailure } from '../../services/api/failure';
import { LoadingView, StatusView } from './StatusView';

/** After one of these, what was cached is no longer the owner's to see. */
function isFinalRefusal(error: unknown): boolean {
  const { status } = toFailure(error);
  return status === 403 || status === 404;
}

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh, and otherwise why there is none. */
export function QueryView<Data>({ query, children }: Props<Data>) {
  const isOffline = useOffline();
  const { data, error, refetch } = query;
  if (data !== undefined && !(error && isFinalRefusal(error))) return children(data);
  if (error || isOffline) return <FailureView error={error} onRetry={() => void refetch()} />;
  return <LoadingView />;
}

/** With no error, the server simply has not answered. */
export function FailureView({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retry = { label: t('retry'), onPress: onRetry };
  const failure = error ? toFailure(error) : null;

  if (!failure || failure.code === 'unreachable') {
    return (
      <StatusView
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={t('offline.message')}
        action={retry}
      />
    );
  }
  if (!isFinalRefusal(failure)) {
    return (
      <StatusView danger icon="warning-outline" title={t('failure.title')} message={failure.message} action={retry} />
    );
  }
  const isForbidden = failure.status === 403;
  const leave = { label: t('backToRaces'), onPress: () => navigation.navigate('Races', undefined, { pop: true }) };
  return (
    <StatusView
      icon={isForbidden ? 'lock-closed-outline' : 'search-outline'}
      title={t(isForbidden ? 'failure.forbidden' : 'failure.notFound')}
      message={failure.message}
      action={navigation.canGoBack() ? leave : retry}
    />
  );
}
