import type { User } from '@race-story/core/api';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Card, PermissionNote, showFailure, ToggleRow } from '../../components/common';
import { useChangeAccount } from '../../hooks/queries/account';
import { useOffline } from '../../hooks/useOffline';
import { makeDeviceToken } from '../../services/deviceToken';
import { askAlertPermission, readAlertPermission } from '../../services/notifications';

const alertPermissionKey = ['alert-permission'] as const;

export function AlertsSetting({ user }: { user: User }) {
  const { t } = useTranslation('profile', { keyPrefix: 'alerts' });
  const change = useChangeAccount();
  const isOffline = useOffline();
  // As a query, it is read again when the owner comes back from the system's settings.
  const permission = useQuery({ queryKey: alertPermissionKey, queryFn: readAlertPermission });
  const isOn = change.isPending ? !user.notificationsEnabled : user.notificationsEnabled;

  function turn(on: boolean) {
    change.mutate({ notificationsEnabled: on, pushToken: on ? makeDeviceToken() : null }, { onError: showFailure });
    if (on) askAlertPermission().then(() => permission.refetch(), showFailure);
  }

  return (
    <Card>
      <ToggleRow
        label={t('label')}
        description={t('description')}
        value={isOn}
        disabled={isOffline || change.isPending}
        onChange={turn}
      />
      {isOn && permission.data === 'denied' && <PermissionNote message={t('denied')} />}
    </Card>
  );
}
