import * as Notifications from 'expo-notifications';

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export async function readAlertPermission(): Promise<AlertPermission> {
  return (await Notifications.getPermissionsAsync()).status;
}

export async function askAlertPermission(): Promise<AlertPermission> {
  return (await Notifications.requestPermissionsAsync()).status;
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Shows an alert as a system notification. False if it could not, and the app should show it itself. */
export async function notify(alert: { raceId: string; title: string; body: string }): Promise<boolean> {
  if ((await readAlertPermission()) !== 'granted') return false;
  const { raceId, title, body } = alert;
  await Notifications.scheduleNotificationAsync({ content: { title, body, data: { raceId } }, trigger: null });
  return true;
}

/** Calls back with the race of each tapped notification, also one that launched the app. */
export function onNotificationTap(listener: (raceId: string) => void): () => void {
  function receive(response: Notifications.NotificationResponse | null) {
    const raceId = response?.notification.request.content.data.raceId;
    if (typeof raceId !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(raceId);
  }
  receive(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(receive);
  return () => subscription.remove();
}
