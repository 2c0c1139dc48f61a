import type { OwnerAlert } from '@race-story/core/api';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { showToast } from '../components/common';
import { ALERTS_POLL_MS } from '../constants/timing';
import { accountApi } from '../services/api/account';
import { notify, onNotificationTap } from '../services/notifications';
import { useAccount } from './queries/account';
import { momentsKey, raceKeys } from './queries/keys';

const alertsKey = ['alerts'] as const;

/** Collects the alerts that the server has stored while the app is open. A tap calls `openMoments`. */
export function useAlertInbox(openMoments: (raceId: string) => void): void {
  const client = useQueryClient();
  const enabled = useAccount().data?.notificationsEnabled === true;
  const shownIds = useRef(new Set<string>());

  async function show({ raceId, title, body }: OwnerAlert) {
    void client.invalidateQueries({ queryKey: momentsKey(raceId) });
    void client.invalidateQueries({ queryKey: raceKeys.all });
    if (await notify({ raceId, title, body })) return;
    showToast(title, { kind: 'alert', detail: body, onPress: () => openMoments(raceId) });
  }

  /** One race at a time, since a second toast would replace the first. A race's backlog becomes one alert. */
  async function collect() {
    const alerts = await accountApi.alerts();
    const ofRace = alerts.filter(({ raceId }) => raceId === alerts[0]?.raceId);
    const [first, ...more] = ofRace.filter(({ id }) => !shownIds.current.has(id));
    for (const { id } of ofRace) shownIds.current.add(id);

    if (first) await show(more.length > 0 ? { ...first, body: t('profile:alerts.backlog') } : first);
    await Promise.all(ofRace.map(({ id }) => accountApi.dismissAlert(id)));
    return null;
  }

  useQuery({ queryKey: alertsKey, queryFn: collect, enabled, refetchInterval: ALERTS_POLL_MS });
  useEffect(() => onNotificationTap(openMoments), [openMoments]);
}
